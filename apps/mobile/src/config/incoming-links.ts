import * as Linking from 'expo-linking';
import { parseSignInLink, type SignInLink } from './sign-in-link';

/** Reports the link that started the app, and later ones until the returned function is called. */
export function watchSignInLinks(onLink: (link: SignInLink) => void): () => void {
  const report = (url: string | null): void => {
    const link = parseSignInLink(url);
    if (link) onLink(link);
  };
  report(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
}

export function clearAddressBar(): void {
  // A phone has none.
}
