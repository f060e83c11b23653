import type { BackupRepository } from './backupRepository';
import type { CourseRepository } from './courseRepository';
import type { ImportMappingRepository } from './importMappingRepository';
import type { LayoutRepository } from './layoutRepository';
import type { MarkEventRepository } from './markEventRepository';
import type { MarkRepository } from './markRepository';
import type { ParticipantRepository } from './participantRepository';
import type { SectionRepository } from './sectionRepository';
import type { SessionRepository } from './sessionRepository';
import type { StudentRepository } from './studentRepository';
import type { WriteQueue } from './writeQueue';

export type Repositories = {
  backupRepository: BackupRepository;
  courseRepository: CourseRepository;
  importMappingRepository: ImportMappingRepository;
  layoutRepository: LayoutRepository;
  markEventRepository: MarkEventRepository;
  markRepository: MarkRepository;
  participantRepository: ParticipantRepository;
  sectionRepository: SectionRepository;
  sessionRepository: SessionRepository;
  studentRepository: StudentRepository;
  writeQueue: WriteQueue;
};
