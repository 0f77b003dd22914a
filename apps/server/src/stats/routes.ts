import type { Feature } from '../feature';

export const statsRoutes: Feature = () => undefined;
