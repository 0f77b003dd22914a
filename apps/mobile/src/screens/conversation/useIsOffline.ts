import { useStore } from 'zustand';
import { useTeamClient } from '../../hooks/useTeamClient';

/** Follows the banner, so that nothing flashes for a blip. */
export function useIsOffline(): boolean {
  return useStore(useTeamClient().link.store, ({ showOffline }) => showOffline);
}
