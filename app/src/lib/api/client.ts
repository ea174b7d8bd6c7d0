import createFetchClient from 'openapi-fetch';
import createQueryClient from 'openapi-react-query';
import { SERVER_URL } from './address';
import type { paths } from './schema';
import { send } from './transport';

/** Plain calls: `const { data } = await client.GET(…)`. A failure throws an `ApiError`. */
export const client = createFetchClient<paths>({ baseUrl: `${SERVER_URL}/api`, fetch: send });

/** Query hooks, keyed `[method, path, init]`. */
export const api = createQueryClient(client);
