import { searchStudents } from './student';

const students = [
  { fullName: 'Ruiz, Inés', studentNumber: 'S001' },
  { fullName: 'Ben Adler', studentNumber: 'S002' },
];

test.each(['ines', 'INÉS ruiz', 'ruiz, in', 's001'])('the search "%s" finds Inés Ruiz only', (query) => {
  expect(searchStudents(students, query)).toEqual([students[0]]);
});
