import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";

import { ApiError, invalidFields } from "@peer-rental/core/api";

const MAX_PROBLEMS_SHOWN = 50;
const REFUSALS: Record<number, ApiError> = {
  404: new ApiError(404, "not_found", "There is nothing at that address."),
  413: new ApiError(413, "too_large", "That is too large to send."),
};
const UNREADABLE = new ApiError(422, "unreadable", "We couldn't read that request.");
const UNEXPECTED = new ApiError(500, "unexpected", "Something went wrong on our side. Please try again.");

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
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
  const refusal = toApiError(error);
  if (refusal === UNEXPECTED) request.log.error({ err: error }, "a request failed");
  void reply.status(refusal.status).type("application/json").header("cache-control", "no-store").send(refusal.body);
}
