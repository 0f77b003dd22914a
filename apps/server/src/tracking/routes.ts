import type { Feature } from '../feature';

export const trackingRoutes: Feature = () => undefined;
