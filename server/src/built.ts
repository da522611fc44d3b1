import { fileURLToPath } from "node:url";

// Both this file and its bundle sit two folders below the package's root.
const inPackage = (name: string) => fileURLToPath(new URL(`../../${name}`, import.meta.url));
const built = (name: string) => inPackage(`dist/${name}`);

export const WEB_APP_FOLDER = built("web");
export const BLANK_DATABASE = built("database");
export const CALENDAR_WORKER = built("server/calendar-worker.js");
export const SHIPPED_PAGES = inPackage("pages");
