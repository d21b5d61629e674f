import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { PlatformServices } from '../services/platformServices';

const PlatformContext = createContext<PlatformServices | null>(null);

interface PlatformProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function PlatformProvider({ services, children }: PlatformProviderProps): ReactElement {
  return <PlatformContext value={services}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (services === null) {
    throw new Error('usePlatform must be called inside PlatformProvider');
  }
  return services;
}
