import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/app/useServices';
import type { AppServices } from '@/services/appServices';
import { queryClient } from '@/services/queryClient';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  useEffect(() => services.watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)), [services]);

  useEffect(() => {
    // iOS mounts the app in the background when a geofence launches it.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
