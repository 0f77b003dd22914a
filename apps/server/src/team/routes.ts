import type { Feature } from '../feature';

export const teamRoutes: Feature = () => undefined;
