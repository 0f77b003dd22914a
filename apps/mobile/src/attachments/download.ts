import { Linking } from 'react-native';

export type Download = (url: string, name: string) => Promise<unknown>;

/** The phone's browser previews the file, and offers to save or share it. */
export const download: Download = (url) => Linking.openURL(url);
