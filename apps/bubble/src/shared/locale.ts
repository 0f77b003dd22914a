import { nearestLocale } from '@live-chat/protocol';

export const locale = nearestLocale(navigator.language);
