import type { UserChanges } from '@live-chat/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { savePreferences } from '../api/preferences';
import { useDeviceLocale } from '../i18n/useStrings';
import { useIsForeground } from './useIsForeground';
import { useSignedInUser } from './useSignedInUser';
import { useTeamClient } from './useTeamClient';

export function useSavePreferences(): UseMutationResult<void, Error, UserChanges> {
  const deviceLocale = useDeviceLocale();
  return useMutation({
    mutationFn: (changes) => savePreferences({ ...changes, deviceLocale }),
    // One at a time, so that the last tap wins.
    scope: { id: 'preferences' },
  });
}

/**
 * Translations and emails use the language that the server holds. Until the user chooses one, that
 * is the language of the device on which they last opened the app.
 */
export function useDeviceLocaleReport(): void {
  const deviceLocale = useDeviceLocale();
  const isOnline = useStore(useTeamClient().link.store, ({ online }) => online);
  const isInUse = useIsForeground() && isOnline;
  const followsDevice = !useSignedInUser().chosenLocale;
  useEffect(() => {
    // A report that fails is made again when the app is next opened or reconnects.
    if (isInUse && followsDevice) savePreferences({ deviceLocale }).catch(() => undefined);
  }, [deviceLocale, followsDevice, isInUse]);
}
