import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Row } from './rows';

/** VoiceOver and TalkBack read by position on screen, so only the website has work to do. */
export const useReadingOrder: (list: RefObject<FlashListRef<Row> | null>) => () => void = () =>
  doNothing;

const doNothing = (): void => undefined;
