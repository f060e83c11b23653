import { foldText } from '../text';
import { HEADER_WORDS, type HeaderRole, QUALIFIER_WORDS, UNRELATED_WORDS } from './headerWords';

export type HeaderClass = HeaderRole | 'unrelated' | 'unknown';

const MAX_HEADER_LENGTH = 80;
/** White space, ASCII punctuation, typographic dashes and quotes, and the Japanese middle dot. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u200b-\u201f・]+/;
const ARABIC_DIACRITICS = /[\u064b-\u065f]/g;

const splitWords = (text: string): string[] =>
  foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2').replace('°', 'o'))
    .replace(ARABIC_DIACRITICS, '')
    .split(WORD_SEPARATORS);

const parseWordList = (list: string): string[] => list.split(/[,\n]/).map((entry) => splitWords(entry).join(''));

const ROLES_BY_KEY = new Map(
  Object.entries(HEADER_WORDS).flatMap(([role, list]) =>
    parseWordList(list).map((key) => [key, role as HeaderRole] as const),
  ),
);
const QUALIFIERS = new Set(parseWordList(QUALIFIER_WORDS));
const UNRELATED_PATTERN = new RegExp(parseWordList(UNRELATED_WORDS).join('|'));

const findRole = (words: string[]): HeaderRole | undefined =>
  ROLES_BY_KEY.get(words.join('')) ?? ROLES_BY_KEY.get(words.filter((word) => !QUALIFIERS.has(word)).join(''));

export const classifyHeader = (header: string): HeaderClass => {
  if (header.length > MAX_HEADER_LENGTH) return 'unknown';
  const words = splitWords(header);
  // "Student #" is a number, although "Student" is a name.
  const role = (header.trimEnd().endsWith('#') ? findRole([...words, 'number']) : undefined) ?? findRole(words);
  if (role) return role;
  if (UNRELATED_PATTERN.test(words.join(''))) return 'unrelated';

  // An annotated or bilingual header, such as "Name (as registered)" or "学号 / Student ID".
  const parts = header.split(/[()[\]（）/|\n]/);
  return (parts.length > 1 ? parts.map(splitWords).map(findRole).find(Boolean) : undefined) ?? 'unknown';
};

const FIELD_ROLES: HeaderClass[][] = [
  ['fullName', 'plainName', 'givenName', 'familyName'],
  ['studentNumber', 'sisId', 'studentId', 'plainId', 'login'],
  ['email'],
];

/** Counts how many of the three fields (name, ID, e-mail) have a header word in `cells`. */
export const countLabelledFields = (cells: string[]): number => {
  const classes = cells.map(classifyHeader);
  return FIELD_ROLES.filter((roles) => roles.some((role) => classes.includes(role))).length;
};
