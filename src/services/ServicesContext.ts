import { createContext, use } from 'react';

import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a RuntimeProvider');
  return services;
}
