import type { NewSite, Site } from '@live-chat/protocol';
import type { FetchedListState } from '@live-chat/sync';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { changeSite, createSite, createTrialLink } from '../api/sites';
import { useTeamClient } from './useTeamClient';

export function useSites(): FetchedListState<Site> {
  return useStore(useTeamClient().sites.store);
}

/** A write that counts as done once the list of sites shows it. */
function useSiteWrite<Input>(
  write: (input: Input) => Promise<Site>,
): UseMutationResult<Site, Error, Input> {
  const { sites } = useTeamClient();
  return useMutation({ mutationFn: write, onSuccess: () => sites.refresh() });
}

export function useCreateSite(): UseMutationResult<Site, Error, NewSite> {
  return useSiteWrite(createSite);
}

export function useSaveDomains(siteId: string): UseMutationResult<Site, Error, string[]> {
  return useSiteWrite((domains: string[]) => changeSite(siteId, { domains }));
}

/** Opens the sample shop page in the browser. */
export function useTryBubble(siteId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await Linking.openURL((await createTrialLink(siteId)).url);
    },
  });
}
