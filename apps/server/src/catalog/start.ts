import type { Feature } from '../feature';

export const startCatalog: Feature = () => undefined;
