import { ApiError } from '@live-chat/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ZodError } from 'zod';
import { readPayload } from '../../src/channels/read-payload';
import type { ApiDescription } from '../../src/pages/api-description';
import type { TestServer } from '../support/test-server';
import { EDGE_VALUES, junk, SEED, spoilersOf } from './junk';
import type { Outcome } from './rules';
import { routeOf, startServerWithAllRoutes, TABLE } from './table';
import { buildWorld, PERSONAS } from './world';

const RANDOM_CALLS = 30;

let server: TestServer;
let api: ApiDescription;
beforeAll(async () => {
  server = await startServerWithAllRoutes();
  api = await server.call('GET', '/openapi.json');
});
afterAll(() => server.close());

const isAdmitted = (outcome: Outcome) => outcome === 'sees' || outcome < 400;

describe.each(Object.entries(TABLE))('junk in a call of %s', (_feature, rules) => {
  // OPTIONS reaches no handler.
  const calls = Object.entries(rules).filter(([name]) => !name.startsWith('OPTIONS'));

  it.for(calls)('%s never fails the server', async ([name, [outcomes, prepare]]) => {
    const world = await buildWorld(server);
    const route = routeOf(name);
    const [method = '', pattern = ''] = route.split(' ');
    const token =
      world.tokens[PERSONAS.find((persona) => isAdmitted(outcomes[persona])) ?? 'nobody'];
    const valid = { path: pattern, ...(await prepare?.(world)) };

    const spoilers = new Map(spoilersOf(route, valid, api));
    const places = [...spoilers.keys()];
    const edits = fc.array(fc.tuple(fc.constantFrom(...places), junk), {
      minLength: 1,
      maxLength: 3,
    });
    const examples = places.flatMap((place) =>
      EDGE_VALUES.map((value) => [[[place, value]]] as [[string, unknown][]]),
    );

    await fc.assert(
      fc.asyncProperty(edits, async (chosen) => {
        const { path, body, headers } = chosen.reduce(
          (call, [place, value]) => spoilers.get(place)?.(call, value) ?? call,
          valid,
        );
        const { status } = await server.request(method, path, { token, body, headers });
        expect(status).toBeLessThan(500);
      }),
      { seed: SEED, examples, numRuns: examples.length + RANDOM_CALLS },
    );
  });
});

it('reads any Slack-style payload as text that can be stored, or refuses it', () => {
  const field = fc.constantFrom(
    'text',
    'blocks',
    'attachments',
    'elements',
    'fields',
    'type',
    'fallback',
  );
  const markup = fc
    .array(fc.constantFrom('<', '>', '|', '!', '@', 'https:', '&amp;', 'a'))
    .map((parts) => parts.join(''));
  const { node } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 6 },
      junk,
      markup,
      fc.array(tie('value'), { maxLength: 3 }),
      tie('node'),
    ),
    node: fc.dictionary(field, tie('value'), { maxKeys: 3 }),
  }));

  fc.assert(
    fc.property(node, (payload) => {
      try {
        expect(readPayload(JSON.stringify(payload))).toMatch(/^[^\0\p{Surrogate}]+$/u);
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof ZodError)) throw error;
      }
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
