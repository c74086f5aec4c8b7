import {createContext, useContext} from 'react';
import type {Services} from './createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('ServicesContext has no provider');
  }
  return services;
}
