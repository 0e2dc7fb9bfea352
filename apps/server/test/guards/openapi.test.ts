import { expect, test } from 'vitest';
import { z } from 'zod';
import { useServer } from '../support';
import { allRoutes } from '../support/requests';

const server = useServer();

// The parts of OpenAPI 3.0 that the document uses. Anything else, such as a keyword of 3.1, is refused.
const counts = ['minLength', 'maxLength', 'minItems', 'maxItems', 'minimum', 'maximum'];
const flags = ['nullable', 'exclusiveMinimum', 'exclusiveMaximum'];
const schema = z.lazy(() =>
  z
    .strictObject({
      ...Object.fromEntries(counts.map((name) => [name, z.number()])),
      ...Object.fromEntries(flags.map((name) => [name, z.boolean()])),
      type: z.enum(['array', 'boolean', 'integer', 'number', 'object', 'string']),
      description: z.string(),
      format: z.string(),
      pattern: z.string(),
      default: z.unknown(),
      enum: z.array(z.unknown()).min(1),
      required: z.array(z.string()).min(1),
      properties: z.record(z.string(), schema),
      additionalProperties: z.union([z.boolean(), schema]),
      items: schema,
      anyOf: z.array(schema),
      allOf: z.array(schema),
      oneOf: z.array(schema),
    })
    .partial()
    .refine(({ type, items }) => type !== 'array' || items),
);
const content = z.record(z.string(), z.strictObject({ schema }));
const operation = z.strictObject({
  summary: z.string().optional(),
  parameters: z
    .array(z.strictObject({ name: z.string(), in: z.enum(['path', 'query']), required: z.boolean(), schema }))
    .optional(),
  requestBody: z.strictObject({ required: z.boolean().optional(), content }).optional(),
  responses: z.record(
    z.string().regex(/^(\d{3}|default)$/),
    z.strictObject({ description: z.string(), content: content.optional() }),
  ),
  security: z.array(z.strictObject({ bearer: z.tuple([]) })).optional(),
});
const documentSchema = z.object({
  openapi: z.string().regex(/^3\.0\.\d$/),
  info: z.object({ title: z.string(), version: z.string() }),
  components: z.object({ securitySchemes: z.object({ bearer: z.object({ type: z.literal('http') }) }) }),
  paths: z.record(z.string(), z.partialRecord(z.enum(['get', 'post', 'put', 'patch', 'delete']), operation)),
});

test('/openapi.json is valid, and lists every route with its fields and its need of a token', async () => {
  const { paths } = documentSchema.parse(await server.caller().get('/openapi.json'));
  const listed = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security, parameters = [], requestBody }]) => [
      `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      [Boolean(security), Boolean(requestBody), parameters.map(({ name }) => name).sort()],
    ]),
  );
  const served = allRoutes(server.app)
    .filter(({ method, url }) => method !== 'HEAD' && !/^\/(app(\/\*)?|openapi\.json)?$/.test(url))
    .map(({ name, access, takesBody, fields }) => {
      const parameters = fields.filter(({ part }) => part !== 'body').map(({ name }) => name);
      return [name, [access !== 'public', takesBody, parameters.sort()]];
    });
  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(served));
});
