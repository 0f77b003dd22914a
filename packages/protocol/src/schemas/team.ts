import { z } from 'zod';
import { PLANS } from '../plans';
import { idSchema, textSchema, timestampSchema } from './common';

export const assignmentSchema = z.object({
  siteIds: z
    .array(idSchema)
    .max(PLANS.studio.sites)
    .overwrite((ids) => [...new Set(ids)]),
});

export const membershipSchema = z.object({
  accountId: idSchema,
  ownerEmail: z.string(),
  userId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['owner', 'member']),
  /** Empty for the owner, who sees every site. */
  siteIds: z.array(idSchema),
  /** Past the plan's seats: the member keeps their place and sites, and sees none of them. */
  suspended: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  token: z.string(),
  url: z.string(),
  siteIds: z.array(idSchema),
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteTokenSchema = z.object({ token: textSchema.min(1).max(200) });

/** What the holder of a link is told before they join. */
export const invitePreviewSchema = z.object({
  accountId: idSchema,
  ownerEmail: z.string(),
  siteNames: z.array(z.string()),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
