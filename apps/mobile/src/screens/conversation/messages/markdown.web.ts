import { lazy, type ComponentType } from 'react';
import { PlainText } from './PlainText';

/** Fetched when first needed. If that fails, as it does offline, the words still show. */
export const MarkdownText = lazy<ComponentType<{ text: string }>>(() =>
  import('./MarkdownText').then(
    (loaded) => ({ default: loaded.MarkdownText }),
    () => ({ default: PlainText }),
  ),
);
