import { useSyncExternalStore } from 'react';
import { openRouteParam } from './actions';
import { navigationRef } from './routes';

function subscribe(onChange: () => void): () => void {
  const stops = [
    navigationRef.addListener('ready', onChange),
    navigationRef.addListener('state', onChange),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useOpenRouteParam(name: Parameters<typeof openRouteParam>[0]): string | null {
  return useSyncExternalStore(subscribe, () => openRouteParam(name));
}
