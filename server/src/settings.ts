import fs from "node:fs";
import path from "node:path";

import { z } from "zod";

import { MAX_MODEL_SECONDS } from "@peer-rental/core/assistant";
import { DEFAULT_MARKETPLACE_NAME, type Mode } from "@peer-rental/core/system";

import { StartupError } from "./startup-error.ts";

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}`, abort: true }).optional();
const WHOLE_NUMBER = "must be a whole number, 0 or more";
const count = (fallback: number) =>
  z.coerce.number(WHOLE_NUMBER).int(WHOLE_NUMBER).min(0, WHOLE_NUMBER).default(fallback);
const secret = z
  .string()
  .regex(/^\S{24,}$/, "must be at least 24 characters long, with no spaces")
  .optional();
const line = (maxLength: number) =>
  z
    .string()
    .max(maxLength, `must be at most ${maxLength} characters long`)
    .regex(/^\P{Control}+$/u, "must be one line of text");
const SECONDS = `must be a number of seconds from 1 to ${MAX_MODEL_SECONDS}`;

// Trusting every sender, or a count of hops, would let a caller who reaches the port choose their own address.
const proxySchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const listsProxies = (text: string) =>
  text.split(",").every((proxy) => proxySchema.safeParse(proxy.trim()).success && !proxy.trim().endsWith("/0"));

const environmentSchema = z
  .object({
    MARKETPLACE_NAME: line(60).default(DEFAULT_MARKETPLACE_NAME),
    SUPPORT_CONTACT: line(200).optional(),
    PAGES_DIR: z
      .string()
      .refine((folder) => fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory(), "must be a folder that exists")
      .optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
      .optional(),
    DATABASE_TIMEOUT_SECONDS: count(10).pipe(z.number().max(3600, "must be at most 3600")),
    PUBLIC_URL: address(/^https?$/, "https://rent.example.com").refine(
      (url) => !url || /^\w+:\/\/[^/?#]+\/?$/.test(url),
      "must have no path, as the server needs a host name to itself",
    ),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(["silent", "error", "warn", "info", "debug"], "must be silent, error, warn, info or debug"))
      .optional(),
    TRUST_PROXY: z
      .string()
      .refine(listsProxies, "must list the proxies' addresses, like loopback or 10.0.0.5,10.1.0.0/16")
      .optional(),
    REQUESTS_PER_MINUTE: count(1200),
    METRICS_TOKEN: secret,
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com, with the password percent-encoded"),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]+@[^\r\n]+$/, "must look like Rentals <no-reply@example.com>")
      .optional(),
    SMS_GATEWAY_URL: address(/^https?$/, "https://sms.example.com/send"),
    AI_BASE_URL: address(/^https?$/, "https://models.example.com/v1"),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TIMEOUT_SECONDS: z.coerce.number(SECONDS).min(1, SECONDS).max(MAX_MODEL_SECONDS, SECONDS).default(20),
    AI_DAILY_ALLOWANCE: count(100),
    PAYMENTS_ADAPTER: z.string().optional(),
    TRACKING_PARTNER_KEY: secret,
    APP_ID: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must look like com.example.rentals")
      .default("org.peerrental.app"),
    APPLE_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z\d]{10}$/, "must be the 10 letters and digits of your Apple team")
      .optional(),
    ANDROID_CERTIFICATES: z
      .string()
      .transform((list) => list.toUpperCase().split(/[\s,]+/))
      .refine(
        (list) => list.every((fingerprint) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(fingerprint)),
        "must list SHA-256 fingerprints, like 14:6D:E9:…, with commas between them",
      )
      .optional(),
  })
  .refine(({ AI_BASE_URL, AI_MODEL }) => !AI_BASE_URL || AI_MODEL, {
    path: ["AI_MODEL"],
    error: "must be set when AI_BASE_URL is",
  });

export interface Settings extends z.output<typeof environmentSchema> {
  mode: Mode;
  dataDir: string;
  /** The exported web app. */
  webDir: string;
  /** The server's own address, once it listens. Links in notices use it where `PUBLIC_URL` is not set. */
  listeningAt?: string;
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
