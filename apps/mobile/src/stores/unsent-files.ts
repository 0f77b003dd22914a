import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'unsent-files|';

/** The names of a tray's files. Their bytes do not outlive the app, so the next run asks for them. */
export interface UnsentFiles {
  read(): Promise<string[]>;
  write(names: readonly string[]): Promise<void>;
}

export function unsentFilesOf(userId: string, conversationId: string): UnsentFiles {
  const key = `${PREFIX}${userId}|${conversationId}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as string[],
    write: (names) =>
      names.length > 0
        ? AsyncStorage.setItem(key, JSON.stringify(names))
        : AsyncStorage.removeItem(key),
  };
}

export async function forgetUnsentFiles(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
