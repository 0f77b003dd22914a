import type { ColumnDefinitionBuilder, Expression, Kysely } from 'kysely';

/** A text column that sorts byte by byte on both databases. */
export type TextType = Expression<unknown>;

export type Migration = (db: Kysely<unknown>, text: TextType) => Promise<void>;

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = (column) => column.notNull();
export const primaryKey: Constraint = (column) => column.notNull().primaryKey();
export const unique: Constraint = (column) => column.notNull().unique();

/** A required reference, whose row is deleted with its parent. */
export function belongsTo(parentColumn: string): Constraint {
  return (column) => column.notNull().references(parentColumn).onDelete('cascade');
}
