import type { User } from '@live-chat/protocol';
import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';
import { sessionKeeper } from '../api/http';

export type Scheme = Exclude<User['theme'], 'system'>;

let choice: User['theme'] = 'system';

function currentScheme(): Scheme {
  if (choice !== 'system') return choice;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** So that what the platform draws matches: the status bar, pickers and scroll bars. */
function tellPlatform(): void {
  if (Platform.OS !== 'web')
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  else document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
}

/** The theme chosen in Settings, or else the system's. */
export const useScheme = create(currentScheme);

// One listener for the app: on the web, `useColorScheme` subscribes anew after every render.
Appearance.addChangeListener(() => useScheme.setState(currentScheme()));

sessionKeeper.store.subscribe(({ session }) => {
  const chosen = session?.me.user.theme ?? 'system';
  if (chosen === choice) return;
  choice = chosen;
  tellPlatform();
  useScheme.setState(currentScheme());
});
