import type { Feature } from '../feature';

export const startEmailedReplies: Feature = () => undefined;
