import path from "node:path";

import { z } from "zod";

import { MAX_MODEL_SECONDS } from "@peer-rental/core/assistant";
import type { Mode } from "@peer-rental/core/system";

import { StartupError } from "./startup-error.ts";

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}` }).optional();
const count = (fallback: number) => z.coerce.number("must be a whole number").int().min(0).default(fallback);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional(),
  PUBLIC_URL: address(/^https?$/, "https://rent.example.com"),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).optional(),
  TRUST_PROXY: z.string().optional(),
  REQUESTS_PER_MINUTE: count(1200),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.string().default("Peer Peer Equipment Rental <no-reply@localhost>"),
  SMS_GATEWAY_URL: address(/^https?$/, "https://sms.example.com/send"),
  AI_BASE_URL: address(/^https?$/, "https://models.example.com/v1"),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce.number("must be a number of seconds").min(1).max(MAX_MODEL_SECONDS).default(20),
  AI_DAILY_ALLOWANCE: count(100),
  TRACKING_PARTNER_KEY: z.string().min(24, "must be at least 24 characters long").optional(),
});

export interface Settings extends z.output<typeof environmentSchema> {
  mode: Mode;
  dataDir: string;
  /** The exported web app. */
  webDir: string;
}

export function readSettings(
  options: Pick<Settings, "mode" | "dataDir" | "webDir">,
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new StartupError(parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"));
  }
  return { ...parsed.data, ...options, dataDir: path.resolve(options.dataDir) };
}
