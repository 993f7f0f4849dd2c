import { createContext, use } from 'react';
import type { Services } from '@/src/services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns a getter that creates one instance per Services object, on first use. */
export function memoizePerServices<T extends object>(
  createInstance: (services: Services) => T,
): (services: Services) => T {
  const instances = new WeakMap<Services, T>();
  return (services) => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}
