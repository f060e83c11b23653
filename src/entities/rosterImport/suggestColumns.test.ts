import { readRoster } from '../../../test/support/readRoster';

const STUDENTS = [
  {
    given: 'Ann',
    family: 'Lee',
    name: 'Ann Lee',
    id: '0048121',
    email: 'ann@example.edu',
    login: 'alee1',
    key: '90311',
    index: '1',
  },
  {
    given: 'Ben',
    family: 'Adler',
    name: 'Ben Adler',
    id: '0048355',
    email: 'ben@example.edu',
    login: 'badler2',
    key: '90347',
    index: '2',
  },
];

/** Each `$field` of `rowPattern` takes the student's value. */
const readExport = (header, rowPattern) =>
  readRoster(
    [header, ...STUDENTS.map((student) => rowPattern.replace(/\$(\w+)/g, (_, field) => student[field]))].join('\n'),
  );

test.each([
  ['Sakai', 'Student ID,Name,# Student Number,Email', '$login,$name,$id,$email'],
  [
    'OneRoster',
    'sourcedId,role,username,givenName,familyName,middleName,identifier,email',
    '$key,student,$login,$given,$family,Q,$id,$email',
  ],
  [
    'Microsoft SDS',
    'SIS ID,School SIS ID,First Name,Last Name,Username,Secondary Email,Student Number',
    '$key,10001,$given,$family,$login,$email,$id',
  ],
  [
    'Workday',
    'Student Course Registration,Student,Student ID,Email Address,Academic Level',
    '$name - BIO,$name,$id,$email,Undergraduate',
  ],
  ['ILIAS', 'Benutzername;Vorname;Nachname;E-Mail;Matrikelnummer', '$login;$given;$family;$email;$id'],
  ['German Name beside Vorname', 'Nr.;Name;Vorname;Matr.-Nr.;E-Mail-Adresse', '$index;$family;$given;$id;$email'],
  ['French', 'N° étudiant;NOM;Prénom;Courriel', '$id;$family;$given;$email'],
  ['Spanish', 'Nombre del alumno;Número de cuenta;Correo institucional', '$name;$id;$email'],
  ['Portuguese', 'Nº;Matrícula;Nome;Sobrenome;Endereço de email', '$index;$id;$given;$family;$email'],
  ['Japanese', 'No.,学籍番号,氏名（カナ）,氏名,メールアドレス', '$index,$id,アン,$name,$email'],
  ['Arabic', 'م,الرقم الجامعي,اسم الطالب,البريد الالكتروني', '$index,$id,$name,$email'],
  ['snake_case', 'STUDENT_ID,first_name,last_name,email_address', '$id,$given,$family,$email'],
  ['bilingual headers', '学号 / Student ID,姓名 / Name,Email (university)', '$id,$name,$email'],
  [
    'qualified headers',
    'Student #,Student Legal First Name,Student Legal Last Name,Student’s e-mail',
    '$id,$given,$family,$email',
  ],
  [
    'advisor columns first',
    'Advisor Name,Advisor ID,Advisor Email,Name,ID,Email',
    'Dr $login,$key,$login@example.edu,$name,$id,$email',
  ],
  ['course columns first', 'Course ID,Course Name,ID,Name,Email', '20871,Cell Biology,$id,$name,$email'],
  ['a running number called ID', 'ID,Name,Exam No,Email', '$index,$name,$id,$email'],
  ['an empty preferred column', 'Name,Student Number,ID,Email', '$name,,$id,$email'],
  ['a whole name beside a given name', 'Name,First name,ID,Email', '$name,$given,$id,$email'],
  ['a preferred name beside a family name', 'Preferred First Name,Last Name,ID,Email', '$given,$family,$id,$email'],
  ['a preferred name beside a whole name', 'Preferred Name,Name,ID,Email', 'Kit,$name,$id,$email'],
  ['numbered week columns', 'Name,ID,Email,1,2,W3', '$name,$id,$email,x,,x'],
  ['unknown header words', 'Nimi,Tunnus,Sähköposti', '$name,$id,$email'],
  ['unknown header words under a title', 'Kurssi 2027\nNimi,Tunnus,Posti,Rooli', '$name,$id,$email,Student'],
  ['a title row that uses header words', 'Name:,Dr Sato,ID:,4471\nName,ID,Email', '$name,$id,$email'],
])('finds the columns of %s', (_, header, rowPattern) => {
  const expected = STUDENTS.map(({ name, id, email }) => ({ fullName: name, studentId: id, email }));
  expect(readExport(header, rowPattern)).toEqual({ students: expected, rejectedRows: [], warnings: [] });
});

test('never suggests another person’s e-mail column', () => {
  expect(readExport('Name,ID,Parent Email', '$name,$id,$email').students[0].email).toBeNull();
});

test.each([
  ['a running number', 'No.,Name', '$index,$name'],
  ['a phone number', 'Name,Phone', '$name,$id'],
  ['two unlabelled numbers', 'Name,Foo,Bar', '$name,$id,$key'],
])('asks for the ID column instead of guessing %s', (_, header, rowPattern) => {
  expect(readExport(header, rowPattern).refused).toMatch(/No student ID column/);
});
