import type { Marketplace } from "../compose.ts";

export const loadSampleData = (_marketplace: Marketplace): Promise<void> => Promise.resolve();
