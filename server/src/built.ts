import { fileURLToPath } from "node:url";

// Both this file and its bundle sit two folders below the package's root.
const built = (name: string) => fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));

export const WEB_APP_FOLDER = built("web");
export const BLANK_DATABASE = built("database");
export const CALENDAR_WORKER = built("server/calendar-worker.js");
