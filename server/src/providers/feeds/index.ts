import axios, { type AxiosError } from "axios";
import {
  type RequestFilteringAgentOptions,
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from "request-filtering-agent";

import { MAX_FEED_BYTES } from "@peer-rental/core/calendar";

const TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 5;
/** Microsoft 365 refuses a published calendar to any client whose name doesn't start like a browser's. */
const USER_AGENT = "Mozilla/5.0 (X11; Linux x86_64) Chrome/139.0.0.0 peer-rental";

export interface FeedFetcher {
  /** The text at an address that a user gave. Throws `FeedUnavailable`. */
  fetch(url: string): Promise<string>;
}

/** Why an address gave no calendar, in words for the owner who linked it. */
export class FeedUnavailable extends Error {}

/**
 * The agents check the address that each connection is really made to, after DNS and after every redirect, and by
 * default allow only public ones.
 */
export function createFeedFetcher(filtering: RequestFilteringAgentOptions = {}, timeoutMs = TIMEOUT_MS): FeedFetcher {
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(filtering),
    httpsAgent: new RequestFilteringHttpsAgent(filtering),
    // Through a proxy from the environment, the agents would see only the proxy's address.
    proxy: false,
    maxRedirects: MAX_REDIRECTS,
    maxContentLength: MAX_FEED_BYTES,
    responseType: "arraybuffer",
    headers: { Accept: "text/calendar, */*", "User-Agent": USER_AGENT },
  });

  return {
    async fetch(url) {
      try {
        const { data } = await client.get<Buffer>(url, { signal: AbortSignal.timeout(timeoutMs) });
        return new TextDecoder().decode(data);
      } catch (error) {
        throw new FeedUnavailable(explain(error as AxiosError));
      }
    },
  };
}

function explain({ code, message, response }: AxiosError): string {
  if (code === "ERR_CANCELED") return "That calendar took too long to answer.";
  if (message.includes("maxContentLength")) return `That calendar is larger than ${MAX_FEED_BYTES / 1024 ** 2} MB.`;
  if (response && response.status >= 400) return `That address answered with an error (${response.status}).`;
  // A private address reads like one that doesn't exist, so that no one can map our network from here.
  return "We couldn't reach that address. It must be open to the public internet.";
}
