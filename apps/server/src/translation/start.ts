import type { Feature } from '../feature';

export const startTranslation: Feature = () => undefined;
