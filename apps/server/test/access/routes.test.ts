import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TestServer } from '../support/test-server';
import type { Outcome } from './rules';
import { routeOf, startServerWithAllRoutes, TABLE } from './table';
import { buildWorld, PERSONAS } from './world';

const served = new Set<string>();
let server: TestServer;
beforeAll(async () => {
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify gives each GET a HEAD with the same guard and handler.
      for (const name of [method].flat()) served.add(`${name === 'HEAD' ? 'GET' : name} ${url}`);
    });
  });
  server = await startServerWithAllRoutes();
});
afterAll(() => server.close());

it('has a rule for every route that the server serves', () => {
  const ruled = new Set(Object.values(TABLE).flatMap(Object.keys).map(routeOf));

  expect([...ruled].sort()).toEqual([...served].sort());
});

describe.each(Object.entries(TABLE))('%s', (_feature, rules) => {
  it.for(Object.entries(rules))('%s', async ([name, [expected, prepare]]) => {
    const world = await buildWorld(server);
    const [method = '', pattern = ''] = routeOf(name).split(' ');
    const outcomes: Record<string, Outcome> = {};
    for (const persona of PERSONAS) {
      const { path = pattern, secret, ...options } = (await prepare?.(world)) ?? {};
      const token = world.tokens[persona];
      const { status, body } = await server.request(method, path, { ...options, token });
      outcomes[persona] = secret && JSON.stringify(body).includes(secret) ? 'sees' : status;
    }

    expect(outcomes).toEqual(expected);
  });
});
