import {
  assignmentSchema,
  idSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenSchema,
  membershipSchema,
  onePage,
  pageSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { Feature } from '../feature';
import type { App } from '../http/app';
import { userOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { invitePageRoute } from './invite-page';
import { acceptInvite, createInvite, listInvites, previewInvite, revokeInvite } from './invites';
import { assignSites, listMemberships, removeMember } from './members';

const config = { callers: ['user'] } as const;
const limited = { ...config, rateLimit: RATE_LIMITS.invite };

export const teamRoutes: Feature = (app, context) => {
  memberRoutes(app, context);
  inviterRoutes(app, context);
  inviteeRoutes(app, context);
  invitePageRoute(app, context);
};

function memberRoutes(app: App, context: Context): void {
  const { db, now } = context;
  const params = z.object({ userId: idSchema });
  const response = { 200: pageSchema(membershipSchema) };

  app.get(
    '/members',
    { config, schema: { summary: "The team of the caller's own account", response } },
    async (request) =>
      onePage(await listMemberships(db, { ownerUserId: userOf(request).userId }, now())),
  );

  app.get(
    '/memberships',
    {
      config,
      schema: { summary: "The caller's place in each account that they are in", response },
    },
    async (request) =>
      onePage(await listMemberships(db, { userId: userOf(request).userId }, now())),
  );

  app.patch(
    '/members/:userId',
    {
      config,
      schema: {
        summary: 'Replace the sites that a member sees',
        params,
        body: assignmentSchema,
        response: { 200: membershipSchema },
      },
    },
    (request) => {
      const member = { ownerUserId: userOf(request).userId, ...request.params };
      return assignSites(context, member, request.body.siteIds);
    },
  );

  app.delete(
    '/members/:userId',
    { config, schema: { summary: 'Remove a member', params, response: noContent } },
    async (request, reply) => {
      await removeMember(context, { ownerUserId: userOf(request).userId, ...request.params });
      return reply.code(204).send();
    },
  );
}

function inviterRoutes(app: App, context: Context): void {
  app.get(
    '/invites',
    { config, schema: { summary: 'Pending invites', response: { 200: pageSchema(inviteSchema) } } },
    async (request) => onePage(await listInvites(context, userOf(request).userId)),
  );

  app.post(
    '/invites',
    {
      config: limited,
      schema: {
        summary: 'Create an invite link, good for 7 days and one use',
        body: assignmentSchema,
        response: { 200: inviteSchema },
      },
    },
    (request) => createInvite(context, userOf(request).userId, request.body.siteIds),
  );

  app.delete(
    '/invites/:inviteId',
    {
      config,
      schema: {
        summary: 'Revoke a pending invite',
        params: z.object({ inviteId: idSchema }),
        response: noContent,
      },
    },
    async (request, reply) => {
      await revokeInvite(context, userOf(request).userId, request.params.inviteId);
      return reply.code(204).send();
    },
  );
}

function inviteeRoutes(app: App, context: Context): void {
  app.post(
    '/invites/preview',
    {
      config: limited,
      schema: {
        summary: 'Whose invite this is, without using it',
        body: inviteTokenSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ body }) => previewInvite(context, body.token),
  );

  app.post(
    '/invites/accept',
    {
      config: limited,
      schema: {
        summary: 'Join the team that made an invite',
        body: inviteTokenSchema,
        response: { 200: membershipSchema },
      },
    },
    (request) => acceptInvite(context, userOf(request).userId, request.body.token),
  );
}
