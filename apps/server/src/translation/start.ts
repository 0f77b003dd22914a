import { afterCommit } from '../db/transaction';
import type { Feature } from '../feature';
import { Translator } from './translator';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by a route that shows someone a page of a thread, which may lack translations. */
    threadRead?: { conversationId: string; before?: number };
  }
}

export const startTranslation: Feature = (app, context, writer) => {
  const translator = new Translator(context, writer);

  writer.addFollowUp((tx, { added, visitor }) => {
    const audience = { siteId: visitor.siteId, language: visitor.details.language };
    for (const message of added) {
      if (message.text === '') continue;
      // After the acknowledgements have gone out.
      afterCommit(tx, () => setImmediate(() => translator.written(message, audience)));
    }
    return Promise.resolve();
  });

  app.decorateRequest('threadRead');
  app.addHook('onResponse', ({ threadRead }, _reply, done) => {
    if (threadRead) translator.read(threadRead.conversationId, threadRead.before);
    done();
  });

  app.addHook('onClose', () => translator.stop());
};
