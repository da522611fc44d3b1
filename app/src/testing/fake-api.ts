// eslint-disable-next-line no-restricted-imports -- this stands in for the network behind the client
import { AxiosError } from "axios";

import {
  ApiError,
  type Route,
  type RouteOutput,
  type RouteRequest,
  invalidFields,
  unauthorized,
} from "@peer-rental/core/api";

import { replaceTransport } from "@/lib/api-client";

import { MARKETPLACE, clearRecords, records, withBlanks } from "./marketplace";

const handlers = new Map<Route, (request) => unknown>();
/** Each success, by its idempotency key. */
const answers = new Map<string, unknown>();
let losesNextAnswer = false;

/** The API in memory, behind the app's real client. Requests and answers are held to the server's contracts. */
export const fakeApi = {
  isReachable: true,
  calls: [] as { route: Route; headers; params; query; body }[],
  /** Answers a route in place of the fake marketplace, or one that it doesn't have. */
  on<R extends Route>(route: R, handle: (request: RouteRequest<R>) => RouteOutput<R> | Promise<RouteOutput<R>>) {
    handlers.set(route, handle);
  },
  callsTo: (route: Route) => fakeApi.calls.filter((call) => call.route === route),
  /** The next action takes effect, and the app doesn't hear of it. */
  loseNextAnswer: () => void (losesNextAnswer = true),
  reset() {
    clearRecords();
    answers.clear();
    handlers.clear();
    for (const { route, handle } of MARKETPLACE) {
      handlers.set(route, (request) => {
        const user = records.sessions.get(request.token);
        if (!user && route.access !== "public") throw unauthorized();
        return withBlanks(route.response, handle({ ...request, user }));
      });
    }
    losesNextAnswer = false;
    fakeApi.calls = [];
    fakeApi.isReachable = true;
  },
};

function validate(schema, value) {
  const result = schema?.safeParse(value ?? {});
  if (result?.error)
    throw invalidFields(result.error.issues.map(({ path, message }) => ({ path: path.join("."), message })));
  return result?.data;
}

async function answer({ method, url, params, data, headers }) {
  for (const [route, handle] of handlers) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(url);
    if (!match || route.method !== method.toUpperCase()) continue;
    const request = {
      params: validate(route.params, match.groups),
      query: validate(route.query, params),
      body: route.consumes ? data : validate(route.body, data && JSON.parse(data)),
    };
    fakeApi.calls.push({ route, headers, ...request });

    const [key, token] = [headers["Idempotency-Key"], headers.Authorization?.slice("Bearer ".length)];
    const output = answers.get(key) ?? route.response.parse(await handle({ ...request, token }));
    if (key) answers.set(key, output);
    return output;
  }
  throw new ApiError(404, "not_found", `The fake API has no ${method} ${url}.`);
}

replaceTransport(async (config) => {
  const noAnswer = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (!fakeApi.isReachable) throw noAnswer;
  const response = { status: 200, statusText: "", headers: {}, config };
  try {
    const output = await answer(config);
    const data = config.responseType === "arraybuffer" ? new TextEncoder().encode(output).buffer : output;
    if (!losesNextAnswer || config.method === "get") return { ...response, data };
    losesNextAnswer = false;
    throw noAnswer;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new AxiosError(error.message, undefined, config, undefined, {
      ...response,
      status: error.status,
      data: error.body,
    });
  }
});
