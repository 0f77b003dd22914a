import { counterSchema, idSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';

export const addressSchema = z.object({ conversationId: idSchema });
export const typingSchema = z.object({ active: z.boolean() });
export const seenSchema = z.object({ seq: counterSchema });
