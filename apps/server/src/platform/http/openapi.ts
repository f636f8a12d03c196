import { problemSchema, type Route } from '@tendnest/shared';
import { z } from 'zod';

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

function operation(route: Route): object {
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ bearer: route.access }],
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: route.body || route.consumes ? content(route.body, route.consumes) : undefined,
    responses: {
      ...(route.response || route.produces
        ? { 200: { description: 'Done', ...content(route.response, route.produces) } }
        : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/problem' },
    },
  };
}

export function describeApi(routes: Route[]): OpenApiDocument {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tendnest', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { problem: { description: 'Refused or failed', ...content(problemSchema) } },
    },
  };
}
