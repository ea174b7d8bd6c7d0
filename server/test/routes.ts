import { openApiDocument } from '../src/site/openapi';

/* eslint-disable @typescript-eslint/no-explicit-any -- JSON Schema, walked freely */
export type Schema = Record<string, any>;

const document = openApiDocument() as Record<string, any>;

export function resolved(schema: Schema): Schema {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').pop()] : schema;
}

/** Every operation in the OpenAPI document. */
export const routes = Object.entries<Schema>(document.paths).flatMap(([path, operations]) =>
  Object.entries<Schema>(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    tags: (operation.tags ?? []) as string[],
    secured: Boolean(operation.security?.length),
    openToClubs: /A club's operator may/.test(operation.description ?? ''),
    parameters: (operation.parameters ?? []) as { name: string; in: string; schema: Schema }[],
    body: operation.requestBody?.content['application/json']?.schema as Schema | undefined,
    takesFile: Boolean(operation.requestBody?.content['application/octet-stream']),
  })),
);

export type Route = (typeof routes)[number];
