import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";

import { ApiError, invalidFields } from "@peer-rental/core/api";

import { DatabaseUnavailable } from "../db/errors.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    movesMoney?: boolean;
  }
}

const RETRY_AFTER_SECONDS = 10;
const MAX_PROBLEMS_SHOWN = 50;
const REFUSALS: Record<number, ApiError> = {
  404: new ApiError(404, "not_found", "There is nothing at that address."),
  413: new ApiError(413, "too_large", "That is too large to send."),
};
const UNREADABLE = new ApiError(422, "unreadable", "We couldn't read that request.");
const UNEXPECTED = new ApiError(500, "unexpected", "Something went wrong on our side. Please try again.");

/** A connection can be lost after a commit and before its answer, so a write is reported as unconfirmed, never as failed. */
function describeOutage({ method, routeOptions }: FastifyRequest): string {
  if (routeOptions.config.movesMoney) {
    return "The service is unavailable, so this isn't confirmed. Try again in a minute: nobody is charged twice.";
  }
  return method === "GET"
    ? "The service is unavailable for now. Try again in a minute."
    : "The service is unavailable, so this isn't confirmed. Try again in a minute.";
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable) return new ApiError(503, "database_down", describeOutage(request));
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidFields(
      error.validation.slice(0, MAX_PROBLEMS_SHOWN).map(({ instancePath, message = "That isn't valid." }) => ({
        path: instancePath.slice(1).replaceAll("/", "."),
        message,
      })),
    );
  }
  const status = error.statusCode ?? 500;
  return REFUSALS[status] ?? (status < 500 ? UNREADABLE : UNEXPECTED);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error, request);
  if (error instanceof DatabaseUnavailable) void reply.header("retry-after", RETRY_AFTER_SECONDS);
  if (refusal === UNEXPECTED) request.log.error({ err: error }, "a request failed");
  void reply.status(refusal.status).type("application/json").header("cache-control", "no-store").send(refusal.body);
}
