import type { SectionId, StudentId } from '../entities/ids';
import type { RowFixes } from '../entities/rosterImport/checkRows';
import { decodeRosterFile } from '../entities/rosterImport/decodeRosterFile';
import { assertFileSize, findRowCountProblem, HEADER_SEARCH_ROW_COUNT } from '../entities/rosterImport/limits';
import { getHeaderSignature, type MappedRoster } from '../entities/rosterImport/mapping';
import { filterEntries, type ImportEntry, type ImportPlan, planImport } from '../entities/rosterImport/planImport';
import { readRosterText } from '../entities/rosterImport/readRosterText';
import type { Student } from '../entities/student';
import { createUserError } from '../entities/userError';
import type { Dependencies } from './dependencies';
import { createEnrollmentWriter, type EnrollmentWriterDependencies } from './shared/enrollmentWriter';
import { createSectionWriter, type SectionWriterDependencies } from './shared/sectionWriter';

export type RosterFile = {
  name: string;
  roster: MappedRoster;
  isMappingRemembered: boolean;
  /** The section's students, removed ones included, to pass to `planImport` for the preview. */
  students: Student[];
};

export type ImportRequest = {
  sectionId: SectionId;
  roster: MappedRoster;
  fixes: RowFixes;
  excusePastSessions: boolean;
};

export type RosterImportService = {
  /** Resolves to null if the user cancels, and rejects with a user error if the file is refused. Writes nothing. */
  pickRosterFile: (sectionId: SectionId) => Promise<RosterFile | null>;
  /** Stores the students and the mapping in one transaction. */
  commitImport: (request: ImportRequest) => Promise<ImportPlan>;
};

export const createRosterImportService = (
  dependencies: SectionWriterDependencies &
    EnrollmentWriterDependencies &
    Dependencies<'filePicker' | 'importMappingRepository'>,
): RosterImportService => {
  const { filePicker, importMappingRepository, randomSource, studentRepository } = dependencies;
  const { enqueueSectionWrite } = createSectionWriter(dependencies);
  const { enrollStudents } = createEnrollmentWriter(dependencies);

  // The detected header is tried first. The other rows cover a header row that the user chose last time.
  const findRememberedMapping = async ({ rows, headerIndex }: MappedRoster): Promise<MappedRoster | null> => {
    const mappings = await importMappingRepository.listMappings();
    const mappingsByRow = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => mappings.get(getHeaderSignature(row)));
    const index = mappingsByRow[headerIndex] ? headerIndex : mappingsByRow.findIndex(Boolean);
    const columns = mappingsByRow[index];
    return columns ? { rows, headerIndex: index, columns } : null;
  };

  return {
    pickRosterFile: async (sectionId) => {
      const file = await filePicker.pickFile();
      if (!file) return null;
      assertFileSize(file.sizeBytes);
      const suggested = readRosterText(decodeRosterFile(await file.readBytes()));
      const remembered = await findRememberedMapping(suggested);
      const students = await studentRepository.listStudents(sectionId);
      return { name: file.name, roster: remembered ?? suggested, isMappingRemembered: remembered !== null, students };
    },

    commitImport: ({ sectionId, roster, fixes, excusePastSessions }) =>
      enqueueSectionWrite(sectionId, async (batch, pastSessions) => {
        const plan = planImport(roster, fixes, await studentRepository.listStudents(sectionId));
        const rowCountProblem = findRowCountProblem(plan.rows.length);
        if (rowCountProblem) throw createUserError(rowCountProblem);

        const toStudent = ({ details, existing }: ImportEntry): Student => ({
          id: existing?.id ?? randomSource.generateId<StudentId>(),
          sectionId,
          seatNo: existing?.seatNo ?? null,
          isRemoved: false,
          ...details,
        });
        for (const entry of filterEntries(plan, 'updated')) studentRepository.updateStudent(batch, toStudent(entry));
        await enrollStudents(batch, {
          sectionId,
          newStudents: filterEntries(plan, 'new').map(toStudent),
          returningStudents: filterEntries(plan, 'returning').map(toStudent),
          sessionsToExcuse: excusePastSessions ? pastSessions : [],
        });

        const header = roster.rows[roster.headerIndex];
        if (header) importMappingRepository.saveMapping(batch, getHeaderSignature(header), roster.columns);
        return plan;
      }),
  };
};
