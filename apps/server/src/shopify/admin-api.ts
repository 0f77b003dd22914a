import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { fetchPatiently, parseAnswer } from '../catalog/readers/shop-requests';
import { SourceError } from '../catalog/source-error';
import type { Settings } from '../settings';
import { MINUTE_MS, SECOND_MS } from '../time';

const API_VERSION = '2026-07';
const MAX_ATTEMPTS = 10;
const UNAUTHORIZED = 401;

/** A GraphQL document, with the part of its answer that we rely on. */
export interface Operation<Data> {
  query: string;
  data: z.ZodType<Data>;
}

export type AdminApi = <Data>(operation: Operation<Data>, variables?: object) => Promise<Data>;

export interface ShopAccess {
  origin: string;
  /** Given a token that Shopify has just refused, it gives another if it can. */
  token: (refused?: string) => Promise<string>;
}

const costSchema = z.object({
  requestedQueryCost: z.number(),
  throttleStatus: z.object({ currentlyAvailable: z.number(), restoreRate: z.number().positive() }),
});

const envelopeSchema = z.object({
  data: z.unknown().optional(),
  errors: z
    .array(z.object({ extensions: z.object({ code: z.string().optional() }).optional() }))
    .default([]),
  extensions: z.object({ cost: costSchema.optional() }).optional(),
});

/** How long the shop's allowance takes to cover the query. */
function refillMs(cost: z.infer<typeof costSchema> | undefined): number {
  if (!cost) return SECOND_MS;
  const { currentlyAvailable, restoreRate } = cost.throttleStatus;
  const missing = Math.max(0, cost.requestedQueryCost - currentlyAvailable);
  return Math.min((missing / restoreRate) * SECOND_MS, MINUTE_MS);
}

/** Waits out throttling. Fails with a `SourceError` or an `OutboundError`, never with half an answer. */
export function adminApi(settings: Settings, shop: ShopAccess, signal?: AbortSignal): AdminApi {
  const address = new URL(`/admin/api/${API_VERSION}/graphql.json`, shop.origin);

  async function post(body: string): Promise<z.infer<typeof envelopeSchema>> {
    const send = (token: string): ReturnType<typeof fetchPatiently> => {
      const headers = { 'content-type': 'application/json', 'x-shopify-access-token': token };
      return fetchPatiently(settings, () => address, { method: 'POST', headers, body, signal });
    };
    const token = await shop.token();
    let response = await send(token);
    if (response.status === UNAUTHORIZED) response = await send(await shop.token(token));
    return parseAnswer(response, envelopeSchema);
  }

  return async (operation, variables) => {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
      const answer = await post(JSON.stringify({ query: operation.query, variables }));
      const codes = answer.errors.map(({ extensions }) => extensions?.code);
      if (codes.includes('THROTTLED')) {
        await sleep(refillMs(answer.extensions?.cost), undefined, { signal });
        continue;
      }
      if (codes.includes('ACCESS_DENIED')) throw new SourceError('access_denied');
      if (codes.length > 0) throw new SourceError('incomplete');
      const { success, data } = operation.data.safeParse(answer.data);
      if (!success) throw new SourceError('not_a_catalog');
      return data;
    }
    throw new SourceError('timeout');
  };
}
