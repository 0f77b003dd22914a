import type { Feature } from '../feature';

export const visitorApiRoutes: Feature = () => undefined;
