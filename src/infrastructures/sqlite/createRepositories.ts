import type { SqlClient } from '../../clients/sqlClient';
import type { Repositories } from '../../repositories';
import { createBackupRepository } from './createBackupRepository';
import { createCourseRepository } from './createCourseRepository';
import { createDeviceSettingRepository } from './createDeviceSettingRepository';
import { createEmailLogRepository } from './createEmailLogRepository';
import { createEmailTemplateRepository } from './createEmailTemplateRepository';
import { createImportMappingRepository } from './createImportMappingRepository';
import { createLayoutRepository } from './createLayoutRepository';
import { createMarkEventRepository } from './createMarkEventRepository';
import { createMarkRepository } from './createMarkRepository';
import { createParticipantRepository } from './createParticipantRepository';
import { createSectionRepository } from './createSectionRepository';
import { createSessionRepository } from './createSessionRepository';
import { createStudentRepository } from './createStudentRepository';
import { createWriteQueue } from './createWriteQueue';

export const createRepositories = (sqlClient: SqlClient): Repositories => ({
  backupRepository: createBackupRepository(sqlClient),
  courseRepository: createCourseRepository(sqlClient),
  deviceSettingRepository: createDeviceSettingRepository(sqlClient),
  emailLogRepository: createEmailLogRepository(sqlClient),
  emailTemplateRepository: createEmailTemplateRepository(sqlClient),
  importMappingRepository: createImportMappingRepository(sqlClient),
  layoutRepository: createLayoutRepository(sqlClient),
  markEventRepository: createMarkEventRepository(sqlClient),
  markRepository: createMarkRepository(sqlClient),
  participantRepository: createParticipantRepository(sqlClient),
  sectionRepository: createSectionRepository(sqlClient),
  sessionRepository: createSessionRepository(sqlClient),
  studentRepository: createStudentRepository(sqlClient),
  writeQueue: createWriteQueue(sqlClient),
});
