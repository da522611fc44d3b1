import { z } from "zod";

export const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });
export type FieldProblem = z.infer<typeof fieldErrorSchema>;

export const errorBodySchema = z.object({ code: z.string(), message: z.string(), errors: z.array(fieldErrorSchema) });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal whose message is fit to show. The server throws it; the app's client rebuilds it from the response. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors: FieldProblem[] = [],
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, errors: this.errors };
  }
}

export const unauthorized = (message = "Sign in to continue.") => new ApiError(401, "unauthorized", message);
export const forbidden = (message: string, code = "forbidden") => new ApiError(403, code, message);
export const notFound = (noun: string) => new ApiError(404, "not_found", `We couldn't find that ${noun}.`);
export const conflict = (message: string, code = "wrong_state") => new ApiError(409, code, message);
export const invalid = (path: string, message: string, code = "invalid") =>
  new ApiError(422, code, message, [{ path, message }]);

export const invalidFields = (errors: FieldProblem[], code = "invalid") =>
  new ApiError(422, code, errors[0]?.message ?? "Check what you entered.", errors);
