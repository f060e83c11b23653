import type { AttendanceService } from './attendanceService';
import type { ChartService } from './chartService';
import type { CourseOverviewService } from './courseOverviewService';
import type { CourseService } from './courseService';
import type { HapticService } from './hapticService';
import type { LayoutService } from './layoutService';
import type { RosterImportService } from './rosterImportService';
import type { RosterService } from './rosterService';
import type { SeatingService } from './seatingService';
import type { SessionService } from './sessionService';
import type { SettingsService } from './settingsService';
import type { StandingService } from './standingService';

export type Services = {
  attendanceService: AttendanceService;
  chartService: ChartService;
  courseOverviewService: CourseOverviewService;
  courseService: CourseService;
  hapticService: HapticService;
  layoutService: LayoutService;
  rosterImportService: RosterImportService;
  rosterService: RosterService;
  seatingService: SeatingService;
  sessionService: SessionService;
  settingsService: SettingsService;
  standingService: StandingService;
};
