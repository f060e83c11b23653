import type { RandomSource } from '../../src/clients/randomSource';
import { shuffleItems } from '../../src/entities/collections';
import type { StudentInput } from '../../src/entities/student';

const GIVEN_NAMES =
  'Amara Ben Chloé Dev Elif Femi Grace Hugo Inés Jun Kofi Lena Mateo Nia Omar Priya Quinn Rosa Sami Tara Uma Victor Wei Ximena Yara Zane Anders Bilal Carmen Dmitri Esther Farah Gustavo Hana Ibrahim Josephine'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Okafor Adler Martin Rao Demir Bello Kim Silva Ruiz Sato Mensah Vogel Cruz Brooks Haddad Nair Doyle Conti Aalto Singh Iyer Popov Zhang Soto Aziz Reid Nowak Lindqvist Fernández O’Neill Tanaka Moreau'.split(
    ' ',
  );

const MIDDLE_INITIALS = ['', 'A. ', 'J. '];

/** Generates invented students with unique names and numbers. Every twelfth has no e-mail address. */
export const generateStudents = (count: number, randomSource: RandomSource): StudentInput[] => {
  const names = MIDDLE_INITIALS.flatMap((initial) =>
    shuffleItems(
      GIVEN_NAMES.flatMap((given) => FAMILY_NAMES.map((family) => `${given} ${initial}${family}`)),
      randomSource.generateFraction,
    ),
  );
  if (count > names.length) throw new Error(`count ${count} exceeds the ${names.length} available names`);
  return names.slice(0, count).map((fullName, index) => {
    const studentNumber = String(481_207 + index * 37).padStart(8, '0');
    return { fullName, studentNumber, email: index % 12 === 11 ? '' : `s${studentNumber}@example.edu` };
  });
};
