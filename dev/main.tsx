import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import type { Clients } from '../src/clients';
import { createServices } from '../src/createServices';
import { createRandomSource } from '../src/infrastructures/system/createRandomSource';
import { createSystemClock } from '../src/infrastructures/system/createSystemClock';
import type { Services } from '../src/usecases';
import { getSample } from './samples/samples';
import { writeSample } from './samples/writeSample';
import * as browserDevice from './standIns/browserDevice';
import * as browserFiles from './standIns/browserFiles';
import { mailSenderFactory } from './standIns/browserMail';
import * as browserStorage from './standIns/browserStorage';
import { openBrowserDatabase } from './standIns/openBrowserDatabase';
import { suppressGhostClicks } from './suppressGhostClicks';

const openServices = async (): Promise<Services> => {
  const clients: Clients = {
    ...browserDevice,
    ...browserFiles,
    ...browserStorage,
    mailSenderFactory,
    clock: createSystemClock(),
    randomSource: createRandomSource(),
    sqlClient: await openBrowserDatabase(),
  };
  const sampleName = new URLSearchParams(location.search).get('sample');
  if (sampleName) await writeSample(clients, getSample(sampleName));
  return createServices(clients);
};

const container = document.getElementById('app');
if (!container) throw new Error('index.html has no element with id "app"');
suppressGhostClicks();
createRoot(container).render(<App openServices={openServices} />);
