import { createContext, useContext } from 'react';

import type { Services } from '../../usecases';

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (services === undefined) throw new Error('useServices was called outside ServicesContext');
  return services;
};
