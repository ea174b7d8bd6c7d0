import { Documentation } from 'express-zod-api';
import { version } from '../../../package.json';
import { routing } from './routing';

export type OpenApiDocument = ReturnType<Documentation['getSpec']>;

export function openApiDocument(): OpenApiDocument {
  return new Documentation({
    routing,
    config: { cors: false },
    title: 'Autocross Results Tracker',
    version,
    serverUrl: '/api',
    hasHeadMethod: false,
    tags: {
      guest: 'Anyone may call these.',
      user: 'These need a session token.',
      operator: 'These need the operator token.',
    },
  }).getSpec();
}
