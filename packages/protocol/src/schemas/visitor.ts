import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  nameSchema,
  publicKeySchema,
  timestampSchema,
  webAddressSchema,
} from './common';

export const visitorSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  email: z.string().nullable(),
  language: z.string(),
  currentPageUrl: z.string(),
  lastSeenAt: timestampSchema,
  online: z.boolean(),
});
export type Visitor = z.infer<typeof visitorSchema>;

export const newVisitorSchema = z.object({
  publicKey: publicKeySchema,
  pageUrl: webAddressSchema,
  language: z.string().regex(/^[a-zA-Z]{2,3}([-_][\w-]{1,32})?$/),
  /** Stands in for a listed domain on the sample shop page. */
  trialToken: z.string().max(1000).optional(),
});
export type NewVisitor = z.input<typeof newVisitorSchema>;

/** `token` is from the link in an emailed reply. */
export const resumeSchema = newVisitorSchema
  .pick({ publicKey: true })
  .extend({ token: z.string().max(1000) });

export const visitorChangesSchema = z
  .object({ name: nameSchema.nullable(), email: emailSchema.nullable(), pageUrl: webAddressSchema })
  .partial();
export type VisitorChanges = z.input<typeof visitorChangesSchema>;
