export type StatsTables = object;
