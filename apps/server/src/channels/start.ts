import type { Feature } from '../feature';

export const startChannels: Feature = () => undefined;
