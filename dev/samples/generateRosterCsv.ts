import Papa from 'papaparse';

import { createSeededRandomSource } from '../standIns/createSeededRandomSource';
import { generateStudents } from './generateStudents';

/** Generates a gradebook export: name, ID, e-mail and section columns, then scores up to `columnCount`. */
export const generateRosterCsv = (rowCount: number, columnCount: number, seed: string): string => {
  const randomSource = createSeededRandomSource(seed);
  const detailHeaders = ['Name', 'Student ID', 'Email', 'Section'];
  const scoreHeaders = Array.from({ length: columnCount - detailHeaders.length }, (_, index) => `Quiz ${index + 1}`);
  const rows = generateStudents(rowCount, randomSource).map(({ fullName, studentNumber, email }) => [
    fullName,
    studentNumber,
    email,
    'Lecture 01',
    ...scoreHeaders.map(() => (randomSource.generateFraction() * 100).toFixed(2)),
  ]);
  return Papa.unparse([[...detailHeaders, ...scoreHeaders], ...rows]);
};
