import type { Feature } from '../feature';
import { queuePosts } from './follow-up';
import { inboundRoute } from './inbound';
import { Poster } from './poster';
import { channelRoutes } from './routes';

export const startChannels: Feature = async (app, context, writer) => {
  writer.addBatchFollowUp(queuePosts(new Poster(context)));
  channelRoutes(app, context);
  await inboundRoute(app, context);
};
