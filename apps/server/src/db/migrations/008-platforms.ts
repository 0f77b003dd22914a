import type { Migration } from './migration';

export const platforms: Migration = () => Promise.resolve();
