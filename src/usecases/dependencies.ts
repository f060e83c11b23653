import type { Clients } from '../clients';
import type { Repositories } from '../repositories';
import type { ChartService } from './chartService';
import type { MailAccountService } from './mailAccountService';
import type { SettingsService } from './settingsService';
import type { StandingService } from './standingService';

type AvailableDependencies = Omit<Clients, 'sqlClient'> &
  Repositories & {
    chartService: ChartService;
    mailAccountService: MailAccountService;
    settingsService: SettingsService;
    standingService: StandingService;
  };

/** The parameter of a service factory: the named clients, repositories and shared services. */
export type Dependencies<Name extends keyof AvailableDependencies> = Pick<AvailableDependencies, Name>;
