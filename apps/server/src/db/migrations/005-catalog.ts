import type { Migration } from './migration';

export const catalog: Migration = () => Promise.resolve();
