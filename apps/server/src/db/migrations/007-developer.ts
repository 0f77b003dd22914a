import type { Migration } from './migration';

export const developer: Migration = () => Promise.resolve();
