import type { Feature } from '../feature';
import { catalogRoutes } from './routes';
import { refreshQueue, syncQueue } from './sync';

export const startCatalog: Feature = (app, context) => {
  // Defined now, so that the jobs that were stored before this start are run.
  syncQueue(context);
  refreshQueue(context);
  catalogRoutes(app, context);
};
