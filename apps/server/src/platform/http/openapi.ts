import {
  IDEMPOTENCY_HEADER,
  idempotencyKeyField,
  isSignedInJsonWrite,
  problemSchema,
  REPLAYED_HEADER,
  runsOncePerKey,
  type Route,
} from '@tendnest/shared';
import { camelCase } from 'change-case';
import { z } from 'zod';
import { isCompressible } from './shrink-replies';

const JSON_TYPE = 'application/json';

export type OpenApiDocument = { openapi: string } & Record<string, unknown>;

function wireSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input' });
  return described;
}

function content(schema: z.ZodType | undefined, mediaType = JSON_TYPE): object {
  return { content: { [mediaType]: schema ? { schema: wireSchema(schema) } : {} } };
}

function parameters(place: 'path' | 'query', schema: z.ZodType | undefined): object[] {
  const { properties = {}, required = [] } = schema ? wireSchema(schema) : {};
  return Object.entries(properties).map(([name, described]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: described,
  }));
}

function keyHeader(route: Route): object[] {
  if (!isSignedInJsonWrite(route)) return [];
  const description = route.repeatable
    ? 'Accepted, but not needed: this request is safe to repeat, and runs afresh each time.'
    : 'For a day, the same key and request are answered again without a second write. Another request with that key gets 409 `already_saved`, with what was saved in `saved`.';
  return [
    {
      name: IDEMPOTENCY_HEADER,
      in: 'header',
      required: false,
      description,
      schema: wireSchema(idempotencyKeyField),
    },
  ];
}

const isJsonRead = ({ method, response }: Route): boolean => method === 'GET' && !!response;

const IF_NONE_MATCH = {
  name: 'If-None-Match',
  in: 'header',
  required: false,
  description: 'The `ETag` of the answer that you hold. If that has not changed, you get 304.',
  schema: { type: 'string' },
};

const REPLY_HEADERS: [name: string, description: string, from: (route: Route) => boolean][] = [
  ['ETag', 'Names this answer, for `If-None-Match`', isJsonRead],
  ['Content-Encoding', '`gzip` for 1 KB or more, if `Accept-Encoding` allows it', isCompressible],
  [REPLAYED_HEADER, '`true` if an earlier request with this key did the write', runsOncePerKey],
];

function successes(route: Route): object {
  const headers = Object.fromEntries(
    REPLY_HEADERS.filter(([, , from]) => from(route)).map(([name]) => [
      name,
      { $ref: `#/components/headers/${name}` },
    ])
  );
  if (!route.response && !route.produces) return { 204: { description: 'Done', headers } };
  return {
    200: { description: 'Done', headers, ...content(route.response, route.produces) },
    ...(isJsonRead(route) && { 304: { description: 'The answer that you hold is unchanged' } }),
  };
}

/** Each refusal, with the routes that can give it. */
const PROBLEMS: [
  status: number,
  name: string,
  description: string,
  from: (route: Route) => unknown,
][] = [
  [
    400,
    'invalid',
    'The request is malformed; `fields` says where',
    (route) => route.params ?? route.query ?? route.method !== 'GET',
  ],
  [401, 'signedOut', 'The token is missing or has lapsed', (route) => route.access !== 'public'],
  [403, 'forbidden', "The caller's role may not do this", (route) => route.access !== 'public'],
  [404, 'notFound', "It does not exist, or is not the caller's", (route) => route.params],
  [409, 'conflict', 'The state of things does not allow it', (route) => route.method !== 'GET'],
  [413, 'tooLarge', 'The body is over its limit', (route) => route.body ?? route.consumes],
  [429, 'tooManyRequests', 'A rate limit was reached; see Retry-After', () => true],
  [503, 'unavailable', 'The database or another system cannot be reached', () => true],
];

const problemRef = (name: string): object => ({ $ref: `#/components/responses/${name}` });

/** Made from the address alone, so that generated clients keep their names from release to release. */
function operationId({ method, path }: Route): string {
  return camelCase(`${method} ${path.replaceAll(':', 'by ')}`);
}

function tagOf({ path }: Route): string {
  return path
    .split(/[/.]/)
    .slice(1, path.startsWith('/operator/') ? 3 : 2)
    .join('/');
}

function operation(route: Route): object {
  const problems = PROBLEMS.filter(([, , , from]) => from(route));
  return {
    operationId: operationId(route),
    summary: route.summary,
    tags: [tagOf(route)],
    security: route.access === 'public' ? [] : [{ bearer: route.access }],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...keyHeader(route),
      ...(isJsonRead(route) ? [IF_NONE_MATCH] : []),
    ],
    requestBody: route.body || route.consumes ? content(route.body, route.consumes) : undefined,
    responses: {
      ...successes(route),
      ...Object.fromEntries(problems.map(([status, name]) => [status, problemRef(name)])),
      default: problemRef('problem'),
    },
  };
}

export function describeApi(routes: Route[], serverUrl = '/'): OpenApiDocument {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  const problem = (description: string): object => ({
    description,
    content: { [JSON_TYPE]: { schema: { $ref: '#/components/schemas/Problem' } } },
  });
  return {
    openapi: '3.1.0',
    info: {
      title: 'Tendnest',
      version: '1',
      license: { name: 'Proprietary', identifier: 'LicenseRef-Proprietary' },
    },
    servers: [{ url: serverUrl }],
    tags: [...new Set(routes.map(tagOf))]
      .sort()
      .map((name) => ({ name, description: `Routes under /${name}` })),
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      headers: Object.fromEntries(
        REPLY_HEADERS.map(([name, description]) => [
          name,
          { description, schema: { type: 'string' } },
        ])
      ),
      schemas: { Problem: wireSchema(problemSchema) },
      responses: {
        ...Object.fromEntries(PROBLEMS.map(([, name, words]) => [name, problem(words)])),
        problem: problem('Refused or failed'),
      },
    },
  };
}
