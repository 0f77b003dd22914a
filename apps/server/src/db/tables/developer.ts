export type DeveloperTables = object;
