import type { Migration } from './migration';

export const team: Migration = () => Promise.resolve();
