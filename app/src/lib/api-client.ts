import { type AxiosAdapter, create, isAxiosError } from "axios";

import {
  ApiError,
  type Route,
  type RouteInput,
  type RouteOutput,
  errorBodySchema,
  fillPath,
} from "@peer-rental/core/api";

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
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The body of a route that takes a file. */
  form?: FormData;
  onProgress?: (fraction: number) => void;
}

/** Calls one route. Every failure is an `ApiError` whose message can be shown. */
export async function callApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteOutput<R>> {
  const { params, query, body } = input as { params?: Record<string, unknown>; query?: unknown; body?: unknown };
  const { token } = useSession.getState();
  try {
    const response = await http.request<RouteOutput<R>>({
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data: options.form ?? body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Content-Type": route.consumes ?? (body === undefined ? false : "application/json"),
        "Idempotency-Key": options.idempotencyKey,
      },
      signal: options.signal,
      timeout: options.timeoutMs ?? TIMEOUT_MS,
      onUploadProgress: options.onProgress && (({ progress = 0 }) => options.onProgress?.(progress)),
    });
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

function toApiError(failure: unknown): ApiError {
  if (!isAxiosError(failure)) throw failure;
  const refusal = errorBodySchema.safeParse(failure.response?.data);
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

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : "Something went wrong. Please try again.";
