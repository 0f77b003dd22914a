import type { Migration } from './migration';

export const stats: Migration = () => Promise.resolve();
