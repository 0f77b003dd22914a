import { createKey } from '../../support/api-keys';
import { everyone, keys, ownerAlone, pathOf, type Outcome, type Rule, type Rules } from '../rules';
import { addChannel } from '../world';

const onChannel = (outcome: Outcome, rest = '', body?: object): Rule => [
  ownerAlone(outcome),
  async (world) => ({ path: `/channels/${(await addChannel(world)).id}${rest}`, body }),
];

export const DEVELOPER_RULES: Rules = {
  'GET /api-keys': [ownerAlone('sees', 200), ({ key }) => ({ secret: key.prefix })],
  'POST /api-keys': [
    ownerAlone('sees', 200),
    ({ owner }) => ({ body: { name: 'Another' }, secret: owner.accountId }),
  ],
  'DELETE /api-keys/:id': [
    ownerAlone(204),
    async ({ server, owner }) => ({ path: `/api-keys/${(await createKey(server, owner)).id}` }),
  ],

  'GET /channels': [
    ownerAlone('sees', 200),
    async (world) => ({ secret: (await addChannel(world)).id }),
  ],
  'POST /channels': [
    ownerAlone('sees', 200),
    ({ owner }) => ({ body: {}, secret: owner.accountId }),
  ],
  'PATCH /channels/:channelId': onChannel(200, '', { name: 'Renamed' }),
  'DELETE /channels/:channelId': onChannel(204),
  'POST /channels/:channelId/test': onChannel(200, '/test'),
  'GET /channels/:channelId/entries': onChannel(200, '/entries'),
  'POST /hooks/:channelId/:secret': [
    everyone(404),
    async (world) => ({
      path: `/hooks/${(await addChannel(world)).id}/wrong`,
      body: { text: 'Hi' },
    }),
  ],
  'POST /hooks/:channelId/:secret?with its secret': [
    everyone(200),
    async (world) => ({ path: pathOf((await addChannel(world)).inboundUrl), body: { text: 'Hi' } }),
  ],
  "POST /hooks/:channelId/:secret?with another channel's": [
    everyone(404),
    async (world) => {
      const one = await addChannel(world);
      await world.asOwner('DELETE', `/channels/${one.id}`);
      const other = await addChannel(world);
      return { path: pathOf(one.inboundUrl).replace(one.id, other.id), body: { text: 'Hi' } };
    },
  ],

  'POST /mcp': [
    { ...keys(200), key: 'sees' },
    ({ site }) => ({
      headers: { accept: 'application/json, text/event-stream' },
      body: {
        jsonrpc: '2.0',
        id: 1,
        method: 'tools/call',
        params: { name: 'list_sites', arguments: {} },
      },
      secret: site.id,
    }),
  ],
  'GET /mcp': [keys(405)],
  'DELETE /mcp': [keys(405)],
};
