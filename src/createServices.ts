import type { Clients } from './clients';
import { createRepositories } from './infrastructures/sqlite/createRepositories';
import { prepareDatabase } from './infrastructures/sqlite/migrations';
import type { Services } from './usecases';
import { createAttendanceService } from './usecases/attendanceService';
import { createChartService } from './usecases/chartService';
import { createCourseOverviewService } from './usecases/courseOverviewService';
import { createCourseService } from './usecases/courseService';
import { createHapticService } from './usecases/hapticService';
import { createLayoutService } from './usecases/layoutService';
import { createRosterImportService } from './usecases/rosterImportService';
import { createRosterService } from './usecases/rosterService';
import { createSeatingService } from './usecases/seatingService';
import { createSessionService } from './usecases/sessionService';
import { createSettingsService } from './usecases/settingsService';
import { createStandingService } from './usecases/standingService';

/** The composition root, shared by the phone entry, the dev entry and the tests. Migrates the database first. */
export const createServices = async ({ sqlClient, ...clients }: Clients): Promise<Services> => {
  await prepareDatabase(sqlClient);
  const repositories = createRepositories(sqlClient);
  const settingsService = await createSettingsService(clients.settingsStore);
  const standingService = createStandingService(repositories);
  const dependencies = { ...clients, ...repositories, settingsService, standingService };

  return {
    attendanceService: createAttendanceService(dependencies),
    chartService: createChartService(dependencies),
    courseOverviewService: createCourseOverviewService(dependencies),
    courseService: createCourseService(dependencies),
    hapticService: createHapticService(dependencies),
    layoutService: createLayoutService(dependencies),
    rosterImportService: createRosterImportService(dependencies),
    rosterService: createRosterService(dependencies),
    seatingService: createSeatingService(dependencies),
    sessionService: createSessionService(dependencies),
    settingsService,
    standingService,
  };
};
