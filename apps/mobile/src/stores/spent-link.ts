import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'spent-link';

/** If this is not saved, a repeated link is only reported as used. */
export async function noteSpentLink(token: string): Promise<void> {
  await AsyncStorage.setItem(KEY, token).catch(() => undefined);
}

/** Android delivers the link that started the app again when it is reopened from the recent apps. */
export async function wasSpentHere(token: string): Promise<boolean> {
  return token === (await AsyncStorage.getItem(KEY).catch(() => null));
}
