/**
 * Header words by the role of their column, separated by commas or line breaks. Matching ignores case, accents,
 * spacing and punctuation, so one entry covers "Student ID", "studentId" and "STUDENT_ID".
 */
export const HEADER_WORDS = {
  fullName: `full name, student, display name, sortable name, participant, learner, last first, last name first name
    name last first, first and last name, name and surname, surname and name, name surname, surname forename
    vollständiger name, name vorname, nachname vorname, vor und nachname, teilnehmer, studierende, studierender
    nom complet, nom prénom, nom et prénom, nom et prénoms, prénom nom, prénom et nom, étudiant
    nombre completo, apellidos y nombre, apellidos y nombres, apellidos nombre, apellido y nombre, nombre y apellido
    nombre y apellidos, nombres y apellidos, alumno, estudiante, nome completo, aluno, estudante, discente
    성명, 학생명, 학생 이름, 학생 성명, 한글 성명, 氏名, 学生氏名, 学生名, 漢字氏名, 姓名, 学生姓名, 學生姓名
    الاسم الكامل, اسم الطالب, اسم الطالبة, الاسم الرباعي, الاسم الثلاثي, الاسم واللقب`,

  /** A whole name on its own, or the missing half beside a given-name or family-name column. */
  plainName: 'name, names, nom, nombre, nombres, nome, 이름, 名前, 名字, الاسم',

  givenName: `first name, first names, first, given name, given names, given, forename, forenames, fname
    vorname, vornamen, prénom, prénoms, nombre de pila, primer nombre, primeiro nome, nome próprio, prenome
    名, الاسم الأول, الاسم الشخصي`,

  /** Used only beside a family-name column that has no other counterpart. */
  preferredName: 'preferred name, preferred first name, preferred first, chosen name, chosen first name, rufname',

  familyName: `last name, last, family name, family, surname, lname, nachname, familienname, zuname
    nom de famille, nom d’usage, nom usuel, nom patronymique, apellido, apellidos, primer apellido, apellido paterno
    apellido 1, sobrenome, apelido, último nome, 성, 성씨, 姓, 姓氏, 苗字, اسم العائلة, الاسم الأخير, الاسم العائلي, اللقب`,

  email: `email, email address, emails, mail, email id, email addr, e-mail-adresse, mailadresse
    courriel, adresse e-mail, adresse mail, adresse de courriel, adresse électronique, mél
    correo, correo electrónico, dirección de correo, correio eletrónico, endereço de email
    이메일, 이메일 주소, 전자우편, 메일, メール, メールアドレス, Eメール, 邮箱, 电子邮箱, 电子邮件, 電子郵件, 電郵, 信箱
    البريد الإلكتروني, البريد`,

  /** The institution's own number. */
  studentNumber: `student number, student no, student nr, student num, student nbr, student id number, student id no
    matriculation number, matriculation, matric number, matric no, registration number, registration no, reg no
    enrolment number, enrollment number, enrollment no, org defined id, emplid, banner id, spriden id
    matrikelnummer, matrikelnr, matrikel, matr nr, mtknr, immatrikulationsnummer
    numéro étudiant, numéro d’étudiant, no étudiant, no d’étudiant, num étudiant, code étudiant, matricule
    matrícula, número de matrícula, no de matrícula, no matrícula, número de estudiante, número de alumno
    código de estudiante, código de alumno, número de cuenta, número de control, legajo, carné, carnet, nia, niu
    número de aluno, número do aluno, no de aluno, no aluno, número de estudante, registro acadêmico, número usp
    학번, 학생 번호, 学籍番号, 学生番号, 学生証番号, 学号, 學號, 学生编号, الرقم الجامعي, رقم الطالب, رقم القيد, الرقم الأكاديمي`,

  /** Canvas's name for the institution's number. Microsoft SDS has it beside a "Student Number". */
  sisId: 'sis user id, student sis id, sis id',

  /** Usually the institution's number, but Canvas's own key or a Sakai login beside one of the above. */
  studentId: `student id, id number, id no, sid, university id, institution id, institutional id, campus id, college id
    roll number, roll no, uin, id-nummer, studierenden id, studenten id, identifiant étudiant, id étudiant
    numéro d’identification, número de id, número de identificación, id estudiante, id de estudiante, id alumno
    número de identificação, dni, ra, 학생 id, 学生 id, رقم التسجيل`,

  plainId: 'id, identifier, uid, identifiant, identificador, kennung, código',

  login: `user id, sourced id, canvas user id, lms id, internal id, sis login id, login, login id, username, net id
    benutzername, nutzername, nutzernamen, anmeldename, nom d’utilisateur, usuario, nombre de usuario, nome de usuário
    아이디, ユーザー名, ユーザー id, 用户名, اسم المستخدم`,
};

export type HeaderRole = keyof typeof HEADER_WORDS;

/** Words that leave a header's role unchanged, as in "Student legal first name". */
export const QUALIFIER_WORDS = `student, students, s, legal, official, primary, university, campus, institutional, school
  of, the, de, del, do, da, des, l, étudiant, alumno, estudiante, aluno, estudante, institucional, studierenden`;

/** A header that contains one of these describes another person, the course, or a detail that is never imported. */
export const UNRELATED_WORDS = `advisor, adviser, instructor, teacher, professor, lecturer, tutor, supervisor, mentor
  parent, guardian, emergency, course, section, class, program, major, department, group, assignment, middle, nickname
  phone, mobile, birth, postal, zipcode, passport, dozent, betreuer, kurs, veranstaltung, studiengang, telefon, geburt
  enseignant, tuteur, cours, naissance, profesor, docente, asesor, curso, asignatura, grupo, celular, nacimiento
  orientador, disciplina, turma, nascimento, 교수, 과목, 학과, 전화, 연락처, 생년월일, 教員, 教师, 导师, 科目, 课程, 電話
  电话, 手机, 生年月日, カナ, かな, フリガナ, المرشد, المشرف, المقرر, الهاتف, الجوال`;
