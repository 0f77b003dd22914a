import { Linking } from 'react-native';

/** Visitors, catalogs and models supply addresses, and other schemes can run code or dial. */
export function isWebAddress(url: string | null | undefined): url is string {
  return /^https?:\/\/\S/i.test(url ?? '');
}

export function openWebAddress(url: string): void {
  void Linking.openURL(url);
}
