import type { Feature } from '../feature';

export const billingRoutes: Feature = () => undefined;
