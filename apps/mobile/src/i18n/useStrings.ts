import { nearestLocale, type Locale } from '@live-chat/protocol';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create, useStore } from 'zustand';
import { sessionKeeper } from '../api/http';
import { translatorFor, type Translate } from './translator';

const deviceLocale = (): Locale => nearestLocale(getLocales()[0].languageTag);

/** The device's language, or English if the app does not speak it. */
export const useDeviceLocale = create<Locale>(deviceLocale);

// Android keeps the app running while its language is changed in the system's settings.
AppState.addEventListener('change', () => useDeviceLocale.setState(deviceLocale()));

/** The language chosen in Settings, or else the device's. */
export function useLocale(): Locale {
  const chosen = useStore(sessionKeeper.store, ({ session }) => session?.me.user.chosenLocale);
  const ofDevice = useDeviceLocale();
  return chosen ?? ofDevice;
}

export function useStrings(): Translate {
  return translatorFor(useLocale());
}
