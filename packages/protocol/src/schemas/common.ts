import { z } from 'zod';
import { LIMITS } from '../limits';

export const idSchema = z.uuid().toLowerCase();
export const publicKeySchema = z.string().regex(/^[\w-]{1,100}$/);
export const timestampSchema = z.iso.datetime();

/** Counters are 32-bit integers in the database. */
export const counterSchema = z.int32().nonnegative();

/** PostgreSQL cannot store NUL, and neither database keeps half a surrogate pair. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains a character that is not text');

export const nameSchema = textSchema.trim().min(1).max(LIMITS.name);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const webAddressSchema = textSchema.max(LIMITS.url).pipe(z.url({ protocol: /^https?$/ }));

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(LIMITS.maxPageSize)
  .default(LIMITS.defaultPageSize);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that is always given whole. */
export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
