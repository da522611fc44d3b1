const METHODS = ["get", "post", "put", "patch", "delete"] as const;

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<any>;
type Verbs = Record<(typeof METHODS)[number], Send>;

/**
 * Calls the API over HTTP as one user. `client.post(…)` gives the body and throws on a refusal;
 * `client.try.post(…)` gives `{ status, body, headers }` whatever happens.
 */
export function createClient(baseUrl: () => string, token?: string, usualHeaders = {}) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson =
      body !== undefined && typeof body !== "string" && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(baseUrl() + path, {
      method: method.toUpperCase(),
      redirect: "manual",
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...usualHeaders,
        ...headers,
      },
    });
    const type = response.headers.get("content-type") ?? "";
    const content = type.includes("json")
      ? await response.json()
      : /^image\/|pdf$/.test(type)
        ? Buffer.from(await response.arrayBuffer())
        : await response.text();
    return { status: response.status, body: content, headers: response.headers };
  }

  async function succeed(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const response = await send(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path} gave ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  const verbs = (call: typeof send) =>
    Object.fromEntries(METHODS.map((method) => [method, call.bind(null, method)])) as Verbs;
  return { token, ...verbs(succeed), try: verbs(send) };
}

export type Client = ReturnType<typeof createClient>;
