export * from './account';
export * from './auth';
export * from './common';
export * from './conversation';
export * from './message';
export * from './site';
export * from './visitor';
