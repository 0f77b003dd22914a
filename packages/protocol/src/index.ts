// Validation lives behind the `/schemas` entry, so that the bubble ships without zod.
export type * from './schemas/index';

export * from './bubble-styles';
export * from './conversation-state';
export * from './domains';
export * from './errors';
export type * from './events';
export * from './inbox-order';
export * from './install-guide';
export * from './limits';
export * from './locales';
export * from './plans';
