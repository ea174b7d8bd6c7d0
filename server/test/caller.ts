export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on its shape
  body: any;
}

/** Calls the API with one token, or none. Paths leave out `/api`. Bytes are sent as a file. */
export function caller(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
      headers: {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    token,
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body: unknown = {}) => call('POST', path, body),
    put: (path: string, body: unknown) => call('PUT', path, body),
    patch: (path: string, body: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

export type Caller = ReturnType<typeof caller>;
