import { statsQuerySchema, statsSchema } from '@live-chat/protocol/schemas';
import type { Feature } from '../feature';
import { actorOf, USER_OR_KEY } from '../http/guard';
import { readStats } from './read-stats';
import { recordActivity } from './record-activity';

export const statsRoutes: Feature = (app, context, writer) => {
  writer.addBatchFollowUp(recordActivity);

  app.get(
    '/stats',
    {
      config: { callers: USER_OR_KEY },
      schema: {
        summary: 'Conversations, messages, agent replies and handovers, by day',
        querystring: statsQuerySchema,
        response: { 200: statsSchema },
      },
    },
    (request) => readStats(context, actorOf(request), request.query),
  );
};
