import type { Feature } from '../feature';

export const shopifyRoutes: Feature = () => undefined;
