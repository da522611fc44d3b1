import { createHash, randomBytes } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** For secrets too long to guess, where a fast hash is enough. */
export const hashSecret = (secret: string): string => createHash("sha256").update(secret).digest("base64url");
