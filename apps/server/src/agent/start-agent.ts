import type { Context } from '../context';
import type { App } from '../http/app';
import type { Agent } from './agent';
import { BuiltInAgent } from './built-in-agent';
import { Retrieval } from './retrieval/retrieval';

/** The operator's language model if there is one, and otherwise the built-in engine. */
export function startAgent(app: App, context: Context): Agent {
  const retrieval = new Retrieval(context);
  app.addHook('onClose', () => retrieval.close());
  const { modelUrl: url, modelName: name = 'default', modelApiKey: apiKey } = context.settings;
  if (url === undefined) return new BuiltInAgent(retrieval);
  return {
    async answer(question, signal) {
      const { askModel } = await import('./model/ask-model');
      return askModel({ url, name, apiKey }, retrieval, question, signal);
    },
  };
}
