import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ALERT_SWITCHES = ['visitors', 'channels', 'previews'] as const;

type AlertSwitches = Record<(typeof ALERT_SWITCHES)[number], boolean>;

/** Kept on the device, so that a phone can ring while a desktop stays quiet. */
export const useAlertSwitches = create<AlertSwitches>()(
  persist((): AlertSwitches => ({ visitors: true, channels: true, previews: true }), {
    name: 'alert-switches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Read anew each time, since another tab may have changed them. */
export async function readAlertSwitches(): Promise<AlertSwitches> {
  await useAlertSwitches.persist.rehydrate();
  return useAlertSwitches.getState();
}
