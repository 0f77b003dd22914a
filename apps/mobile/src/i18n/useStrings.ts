import { nearestLocale, type Locale } from '@live-chat/protocol';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { translatorFor, type Translate } from './translator';

const deviceLocale = (): Locale => nearestLocale(getLocales()[0].languageTag);

const useDeviceLocale = create<Locale>(deviceLocale);

// Android keeps the app running while its language is changed in the system's settings.
AppState.addEventListener('change', () => useDeviceLocale.setState(deviceLocale()));

/** The device's language, or English if the app does not speak it. */
export function useLocale(): Locale {
  return useDeviceLocale();
}

export function useStrings(): Translate {
  return translatorFor(useLocale());
}
