import { z } from 'zod';
import { CONVERSATION_STATES, HANDOVER_REASONS } from '../conversation-state';
import { LIMITS } from '../limits';
import { productSchema } from './catalog';
import {
  counterSchema,
  idSchema,
  pageSchema,
  pageSizeSchema,
  textSchema,
  timestampSchema,
} from './common';

const pixelsSchema = z.int().min(1).max(100_000).optional();

export const attachmentSchema = z.object({
  key: z.string().regex(/^[\w-]{1,100}$/),
  mime: z.string(),
  size: counterSchema,
  name: z.string(),
  /** The sender measures a picture, so that lists can reserve its room before it loads. */
  width: pixelsSchema,
  height: pixelsSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

const productCardSchema = productSchema
  .pick({
    title: true,
    price: true,
    currency: true,
    stock: true,
    inStock: true,
    imageUrl: true,
    pageUrl: true,
  })
  .extend({
    type: z.literal('product'),
    /** The product's id in the site's catalog. */
    productId: z.string().optional(),
  });
export type ProductCard = z.infer<typeof productCardSchema>;

const cardSchema = z.discriminatedUnion('type', [
  productCardSchema,
  z.object({ type: z.literal('button'), label: z.string(), url: z.string() }),
  z.object({ type: z.literal('quick_replies'), options: z.array(z.string()) }),
]);
export type Card = z.infer<typeof cardSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The entry's place in its conversation: 1, 2, 3, without gaps. */
  seq: counterSchema,
  /** The conversation's `revision` when this entry was stored or last changed. */
  revision: counterSchema,
  clientId: idSchema,
  sender: z.enum(['visitor', 'agent', 'member', 'system']),
  /** Who wrote it or changed the state. Null in what visitors receive. */
  memberId: idSchema.nullable(),
  memberName: z.string().nullable(),
  text: z.string(),
  sourceLang: z.string(),
  /** By target language. Null where translation failed. */
  translations: z.record(z.string(), z.string().nullable()),
  /** The one translation meant for the other side, for programs that want no more. */
  textTranslated: z.string().nullable(),
  attachments: z.array(attachmentSchema),
  cards: z.array(cardSchema).nullable(),
  /** Set on `system` entries. */
  stateChange: z
    .object({
      from: z.enum(CONVERSATION_STATES).nullable(),
      to: z.enum(CONVERSATION_STATES),
      reason: z.enum(HANDOVER_REASONS).nullable(),
    })
    .nullable(),
  emailedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageInputSchema = z
  .object({
    clientId: idSchema,
    // Length is checked after the duplicate check, and refused as `text_too_long`.
    text: textSchema,
    attachments: z
      .array(attachmentSchema.pick({ key: true, width: true, height: true }))
      .max(LIMITS.attachmentsPerMessage)
      .optional(),
  })
  .refine(
    ({ text, attachments = [] }) => text.trim() !== '' || attachments.length > 0,
    'A message needs text or an attachment',
  );
export type MessageInput = z.infer<typeof messageInputSchema>;

const counterParameterSchema = z.coerce.number().pipe(counterSchema).optional();

/** With no bound, the newest page. */
export const messageQuerySchema = z
  .object({
    after: counterParameterSchema,
    before: counterParameterSchema,
    /** Entries stored or changed after this revision, in the order of their revisions. */
    changedAfter: counterParameterSchema,
    limit: pageSizeSchema,
  })
  .refine(
    ({ after, before, changedAfter }) =>
      [after, before, changedAfter].filter((bound) => bound !== undefined).length <= 1,
    'Give one of after, before and changedAfter',
  );
export type MessageQuery = Partial<z.infer<typeof messageQuerySchema>>;

/** `nextCursor` is the next value for the same bound; for the newest page, for `before`. */
export const messagePageSchema = pageSchema(messageSchema).extend({
  /** The conversation's revision, read before the items: they are at least this fresh. */
  revision: counterSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;
