import { transact } from '../db/transaction';
import type { Feature } from '../feature';
import type { Enqueue } from '../jobs/job-queue';
import { mailReplies } from './mail-replies';
import { resumeRoute } from './resume';
import { GATHER_MS } from './timing';
import { unsubscribeRoutes } from './unsubscribe';

export const startEmailedReplies: Feature = async (app, context, writer) => {
  const enqueue: Enqueue<string> = context.jobs.define<string>(
    'mail-replies',
    async (id, { signal }) => {
      const delayMs = await mailReplies(context, writer, id, signal);
      if (delayMs === undefined) return;
      await transact(context.db, (tx) => enqueue(tx, id, { dedupeKey: id, delayMs }));
    },
  );

  writer.addFollowUp(async (tx, { id, visitor, added }) => {
    if (visitor.details.email && added.some(({ sender }) => sender === 'member')) {
      await enqueue(tx, id, { dedupeKey: id, delayMs: GATHER_MS });
    }
  });

  resumeRoute(app, context);
  await unsubscribeRoutes(app, context);
};
