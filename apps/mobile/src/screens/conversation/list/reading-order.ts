import type { FlashListRef } from '@shopify/flash-list';
import type { Row } from './rows';

/** VoiceOver and TalkBack read by position on screen, so only the website has work to do. */
export const restoreReadingOrder: (list: FlashListRef<Row>) => void = () => undefined;
