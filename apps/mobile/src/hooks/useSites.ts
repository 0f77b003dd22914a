import type { NewSite, Site, SiteChanges } from '@live-chat/protocol';
import type { FetchedListState } from '@live-chat/sync';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import {
  changeSite,
  createSite,
  createTrialLink,
  deleteSite,
  prestashopModuleUrl,
} from '../api/sites';
import { useTeamClient } from './useTeamClient';

export function useSites(): FetchedListState<Site> {
  return useStore(useTeamClient().sites.store);
}

/** A write that counts as done once the list of sites shows it. */
function useSiteWrite<Input, Result>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { sites } = useTeamClient();
  return useMutation({ mutationFn: write, onSuccess: () => sites.refresh() });
}

export function useCreateSite(): UseMutationResult<Site, Error, NewSite> {
  return useSiteWrite(createSite);
}

export function useChangeSite(siteId: string): UseMutationResult<Site, Error, SiteChanges> {
  return useSiteWrite((changes: SiteChanges) => changeSite(siteId, changes));
}

/** `leave` is called before the list loses the site, and with it the site's screen. */
export function useDeleteSite(leave: () => void): UseMutationResult<void, Error, string> {
  return useSiteWrite((siteId: string) => deleteSite(siteId).then(leave));
}

export function usePrestashopDownload(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => Linking.openURL(prestashopModuleUrl()) });
}

/** Opens the sample shop page in the browser. */
export function useTryBubble(siteId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await Linking.openURL((await createTrialLink(siteId)).url);
    },
  });
}
