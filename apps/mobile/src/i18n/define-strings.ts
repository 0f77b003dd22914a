import type { Locale } from '@live-chat/protocol';

/** Chosen by the `count` value. */
interface Plural {
  one: string;
  other: string;
}

interface StringTable {
  [key: string]: string | StringTable;
}

/** The dotted path of every sentence in a table. */
export type KeyOf<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | Plural
    ? Key
    : `${Key}.${KeyOf<Table[Key]>}`;
}[keyof Table & string];

/** English sets the keys; a language that lacks one fails the type check. */
export function defineStrings<Table extends StringTable>(
  tables: { en: Table } & Record<Exclude<Locale, 'en'>, NoInfer<Table>>,
): Record<Locale, Table> {
  return tables;
}
