import type { Feature } from '../feature';

export const apiKeyRoutes: Feature = () => undefined;
