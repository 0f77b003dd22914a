import type { Feature } from '../feature';

export const mcpRoutes: Feature = () => undefined;
