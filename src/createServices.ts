import type { Clients } from './clients';
import { createRepositories } from './infrastructures/sqlite/createRepositories';
import { prepareDatabase } from './infrastructures/sqlite/migrations';
import type { Services } from './usecases';
import { createAttendanceService } from './usecases/attendanceService';
import { createBackupService } from './usecases/backupService';
import { createChartService } from './usecases/chartService';
import { createCourseOverviewService } from './usecases/courseOverviewService';
import { createCourseService } from './usecases/courseService';
import { createExportService } from './usecases/exportService';
import { createHapticService } from './usecases/hapticService';
import { createLayoutService } from './usecases/layoutService';
import { createLockService } from './usecases/lockService';
import { createMailAccountService } from './usecases/mailAccountService';
import { createNoticeService } from './usecases/noticeService';
import { createRosterImportService } from './usecases/rosterImportService';
import { createRosterService } from './usecases/rosterService';
import { createSeatingService } from './usecases/seatingService';
import { createSessionService } from './usecases/sessionService';
import { createSettingsService } from './usecases/settingsService';
import { createStandingService } from './usecases/standingService';
import { createStudentHistoryService } from './usecases/studentHistoryService';
import { createTemplateService } from './usecases/templateService';

/** The composition root, shared by every entry point. Migrates the database first. */
export const createServices = async ({ sqlClient, ...clients }: Clients): Promise<Services> => {
  await prepareDatabase(sqlClient);
  const repositories = createRepositories(sqlClient);
  const settingsService = await createSettingsService(clients.settingsStore);
  const mailAccountService = createMailAccountService({ ...clients, settingsService });
  const chartService = createChartService(repositories);
  const standingService = createStandingService(repositories);
  const dependencies = {
    ...clients,
    ...repositories,
    chartService,
    mailAccountService,
    settingsService,
    standingService,
  };

  return {
    attendanceService: createAttendanceService(dependencies),
    backupService: createBackupService(dependencies),
    chartService,
    courseOverviewService: createCourseOverviewService(dependencies),
    courseService: createCourseService(dependencies),
    exportService: createExportService(dependencies),
    hapticService: createHapticService(dependencies),
    layoutService: createLayoutService(dependencies),
    lockService: await createLockService(dependencies),
    mailAccountService,
    noticeService: createNoticeService(dependencies),
    rosterImportService: createRosterImportService(dependencies),
    rosterService: createRosterService(dependencies),
    seatingService: createSeatingService(dependencies),
    sessionService: createSessionService(dependencies),
    settingsService,
    standingService,
    studentHistoryService: createStudentHistoryService(dependencies),
    templateService: createTemplateService(dependencies),
  };
};
