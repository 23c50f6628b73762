/** Calls a server over real HTTP. `send` gives any answer; the named methods give the body, and throw on a refusal. */
export function createClient(baseUrl: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl() + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = response.headers.get('content-type')?.startsWith('application/json') && bytes.length > 0;
    return { status: response.status, headers: response.headers, body: answeredJson ? JSON.parse(`${bytes}`) : bytes };
  }

  const expecting =
    (method: string, defaultBody?: object) =>
    async (path: string, body: unknown = defaultBody, headers?: Record<string, string>) => {
      const answer = await send(method, path, body, headers);
      if (answer.status < 400) return answer.body;
      const error = new Error(`${method} ${path}: ${answer.status} ${answer.body.code}: ${answer.body.message}`);
      throw Object.assign(error, { ...answer.body, message: error.message, status: answer.status });
    };

  return {
    token,
    send,
    get: expecting('GET'),
    post: expecting('POST', {}),
    put: expecting('PUT'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
  };
}

export type Client = ReturnType<typeof createClient>;

/** A multipart body with one file. */
export function fileForm(content: Uint8Array | string, filename = 'upload') {
  const form = new FormData();
  form.set('file', new Blob([content]), filename);
  return form;
}
