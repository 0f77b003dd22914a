import type { Feature } from '../feature';

export const prestashopRoutes: Feature = () => undefined;
