import { ERROR_STATUS } from '@live-chat/protocol';
import type { App } from '../http/app';

/** The part of JSON Schema that the routes' schemas come to. */
export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  default?: unknown;
  maxLength?: number;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  additionalProperties?: JsonSchema | boolean;
}

export interface Body {
  content?: Record<string, { schema: JsonSchema }>;
}

export interface Operation {
  summary?: string;
  security?: Record<string, unknown>[];
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: Body;
  responses: Record<string, Body>;
}

export interface ApiDescription {
  paths: Record<string, Record<string, Operation>>;
  components: object;
}

const FAILURE_SCHEMA: JsonSchema = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: Object.keys(ERROR_STATUS) },
        message: { type: 'string' },
        retryAfterMs: { type: 'number' },
      },
    },
  },
};

/** The OpenAPI document that the routes' schemas give, with what all routes have in common. */
export function describeApi(app: App, publicUrl: string): ApiDescription {
  const generated = structuredClone(app.swagger()) as object as ApiDescription;
  const failure = { $ref: '#/components/responses/Failure' };
  for (const operation of Object.values(generated.paths).flatMap((path) => Object.values(path))) {
    Object.assign(operation.responses, { default: failure });
  }
  const content = { 'application/json': { schema: FAILURE_SCHEMA } };
  return Object.assign(generated, {
    servers: [{ url: publicUrl }],
    components: {
      ...generated.components,
      responses: { Failure: { description: 'The call was refused, or failed', content } },
    },
  });
}
