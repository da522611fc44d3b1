import { type AxiosAdapter, create, isAxiosError } from "axios";

import {
  ApiError,
  REPLAYED_HEADER,
  type Route,
  type RouteInput,
  type RouteOutput,
  errorBodySchema,
  fillPath,
  takesRequestKey,
} from "@peer-rental/core/api";

import { withRequestKey } from "./request-keys";
import { SERVER_URL } from "./server-address";
import { switchSession, useSession } from "./session";
import { showToast } from "./toast";

const TIMEOUT_MS = 15_000;
const UNREACHABLE = "unreachable";

const http = create({ baseURL: SERVER_URL });

/** Lets tests answer in place of the network. */
export function replaceTransport(adapter: AxiosAdapter): void {
  http.defaults.adapter = adapter;
}

export interface CallOptions {
  /** Set for a POST that only asks a question, so that it never gets an earlier answer. */
  isRead?: boolean;
  /** A session to use in place of the current one. */
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The body of a route that takes a file. */
  form?: FormData;
  /** Gives the answer as an `ArrayBuffer`. */
  asBytes?: boolean;
  onProgress?: (fraction: number) => void;
}

/**
 * Calls one route. Every failure is an `ApiError` whose message can be shown. An action takes effect once, however often
 * it is tapped or retried before the server's answer arrives.
 */
export function callApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteOutput<R>> {
  // A file is too large to name a key by. A second copy replaces the first, or is attached to nothing and pruned.
  if (!takesRequestKey(route) || route.consumes || options.isRead) return send(route, input, options);
  return withRequestKey([route.path, input], (key) => send(route, input, options, key), isUndecided);
}

async function send<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions,
  requestKey?: string,
): Promise<RouteOutput<R>> {
  const { params, query, body } = input as { params?: Record<string, unknown>; query?: unknown; body?: unknown };
  const token = options.token ?? useSession.getState().token;
  try {
    const response = await http.request<RouteOutput<R>>({
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data: options.form ?? body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Content-Type": route.consumes ?? (body === undefined ? false : "application/json"),
        "Idempotency-Key": requestKey,
      },
      responseType: options.asBytes ? "arraybuffer" : undefined,
      signal: options.signal,
      timeout: options.timeoutMs ?? TIMEOUT_MS,
      onUploadProgress: options.onProgress && (({ progress = 0 }) => options.onProgress?.(progress)),
    });
    if (response.headers[REPLAYED_HEADER]) showToast("Your earlier try had gone through, so it wasn’t done twice.");
    return response.data;
  } catch (failure) {
    const error = toApiError(failure);
    const isCurrentSession = token && token === useSession.getState().token;
    if (error.status === 401 && route.access !== "public" && isCurrentSession) {
      showToast("You were signed out. Sign in to continue.");
      await switchSession(null);
    }
    throw error;
  }
}

/** A refusal is JSON even where the answer was asked for as bytes. */
function decoded(body: unknown): unknown {
  try {
    return body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
  } catch {
    return undefined;
  }
}

function toApiError(failure: unknown): ApiError {
  if (!isAxiosError(failure)) throw failure;
  const refusal = errorBodySchema.safeParse(decoded(failure.response?.data));
  if (failure.response && refusal.success) {
    return new ApiError(failure.response.status, refusal.data.code, refusal.data.message, refusal.data.errors);
  }
  const isSlow = failure.code === "ECONNABORTED" || failure.code === "ETIMEDOUT";
  return new ApiError(
    0,
    UNREACHABLE,
    isSlow ? "The server is taking too long." : "We can't reach the server. Check your connection.",
  );
}

export const isUnreachable = (error: unknown): boolean => error instanceof ApiError && error.code === UNREACHABLE;

/** True where the request may or may not have taken effect, so that a retry must carry the same key. */
export const isOutcomeUnknown = (error: unknown): boolean =>
  isUnreachable(error) || (error instanceof ApiError && error.status >= 500);

/** A rate limit refuses a retry before the server has looked at what became of the first try. */
const isUndecided = (error: unknown): boolean =>
  isOutcomeUnknown(error) || (error instanceof ApiError && error.status === 429);

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : "Something went wrong. Please try again.";
