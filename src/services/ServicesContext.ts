import { createContext, use } from 'react';
import type { AppServices } from './appServices';
import { deviceServices } from './deviceServices';

export const ServicesContext = createContext<AppServices>(deviceServices);

export function useServices(): AppServices {
  return use(ServicesContext);
}
