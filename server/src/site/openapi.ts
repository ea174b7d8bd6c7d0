import { Documentation } from 'express-zod-api';
import { z } from 'zod';
import { version } from '../../../package.json';
import { routing } from './routing';

export type OpenApiDocument = ReturnType<Documentation['getSpec']>;

/** The library describes an upload's bytes, but not the fields that `fileBody` takes from the query. */
function describeUploadQueries({ paths = {} }: OpenApiDocument): void {
  for (const [path, { post }] of Object.entries(paths)) {
    const { inputSchema } = (routing[`post ${path.replace(/{(\w+)}/g, ':$1')}`] ?? {}) as {
      inputSchema?: z.ZodType;
    };
    if (!post || !(inputSchema instanceof z.ZodObject) || !inputSchema.shape.raw) continue;
    const fields = z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' });
    post.parameters = Object.entries(fields.properties ?? {})
      .filter(([name]) => name !== 'raw')
      .map(([name, schema]) => {
        const required = fields.required?.includes(name);
        const place = path.includes(`{${name}}`) ? 'path' : 'query';
        return { name, in: place, required, schema: schema as Record<string, unknown> };
      });
  }
}

export function openApiDocument(): OpenApiDocument {
  const document = new Documentation({
    routing,
    config: { cors: false },
    title: 'Autocross Results Tracker',
    version,
    serverUrl: '/api',
    hasHeadMethod: false,
    tags: {
      guest: 'Anyone may call these.',
      user: 'These need a session token.',
      operator:
        "These need an owner's token, unless they say that a club's operator may call them.",
    },
  }).getSpec();
  describeUploadQueries(document);
  return document;
}
