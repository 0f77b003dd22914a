import * as Linking from 'expo-linking';
import { parseIncomingLink, type IncomingLink } from './incoming-link';

/** Reports the link that started the app, and later ones until the returned function is called. */
export function watchLinks(onLink: (link: IncomingLink) => void): () => void {
  const report = (url: string | null): void => {
    const link = parseIncomingLink(url);
    if (link) onLink(link);
  };
  report(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
}

export function clearAddressBar(): void {
  // A phone has none.
}
