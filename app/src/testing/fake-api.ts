// eslint-disable-next-line no-restricted-imports -- this stands in for the network behind the client
import { AxiosError } from "axios";

import { ApiError, type Route, type RouteOutput, type RouteRequest, invalidFields } from "@peer-rental/core/api";

import { replaceTransport } from "@/lib/api-client";

const handlers = new Map<Route, (request) => unknown>();

/** The API in memory, behind the app's real client. Requests and answers are held to the server's contracts. */
export const fakeApi = {
  isReachable: true,
  calls: [] as { route: Route; headers; params; query; body }[],
  on<R extends Route>(route: R, handle: (request: RouteRequest<R>) => RouteOutput<R> | Promise<RouteOutput<R>>) {
    handlers.set(route, handle);
  },
  callsTo: (route: Route) => fakeApi.calls.filter((call) => call.route === route),
  reset() {
    handlers.clear();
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
    return route.response.parse(await handle(request));
  }
  throw new ApiError(404, "not_found", `The fake API has no ${method} ${url}.`);
}

replaceTransport(async (config) => {
  if (!fakeApi.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  const response = { status: 200, statusText: "", headers: {}, config };
  try {
    const data = await answer(config);
    return { ...response, data: config.responseType === "arraybuffer" ? new TextEncoder().encode(data).buffer : data };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new AxiosError(error.message, undefined, config, undefined, {
      ...response,
      status: error.status,
      data: error.body,
    });
  }
});
