import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

interface JoiDescription {
  flags?: { presence?: string };
  keys?: Record<string, JoiDescription>;
  items?: JoiDescription[];
  matches?: { schema?: JoiDescription }[];
}

/** Fields here are required by default, a preference that joi's JSON Schema output ignores. */
function markRequiredFields(
  jsonSchema: JsonSchema | undefined,
  description: JoiDescription | undefined,
): void {
  if (!jsonSchema || !description) return;
  const fields = Object.entries(description.keys ?? {});
  if (jsonSchema.properties) {
    jsonSchema.required = fields
      .filter(([, field]) => field.flags?.presence !== 'optional')
      .map(([name]) => name);
  }
  for (const [name, field] of fields) markRequiredFields(jsonSchema.properties?.[name], field);
  markRequiredFields(jsonSchema.items, description.items?.[0]);
  description.matches?.forEach((match, index) => markRequiredFields(jsonSchema.anyOf?.[index], match.schema));
}

function toJsonSchema(schema: Joi.Schema): JsonSchema {
  const jsonSchema = schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  markRequiredFields(jsonSchema, schema.describe());
  return jsonSchema;
}

declare module 'fastify' {
  interface FastifySchema {
    /** Describes the body in place of `body`, for a route whose handler validates part of it. */
    documentedBody?: Joi.Schema;
  }
}

/** Serves `/openapi.json`, made from the joi schemas of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Technician Inventory', version: '1' },
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          apiKey: { type: 'http', scheme: 'bearer', description: 'A key from `POST /api/keys`' },
        },
      },
    },
    transform({ schema: { documentedBody, ...schema } = {}, url }) {
      const parts = Object.entries<unknown>({ ...schema, ...(documentedBody && { body: documentedBody }) });
      return {
        url,
        schema: Object.fromEntries(
          parts.map(([name, part]) => [name, Joi.isSchema(part) ? toJsonSchema(part) : part]),
        ),
      };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
