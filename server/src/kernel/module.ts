import type { Endpoint } from "../http/endpoint.ts";
import type { Job } from "../jobs/job.ts";
import type { FrameHandler } from "../realtime/frames.ts";
import type { Listener } from "./hooks.ts";

/** What one feature adds to the server. */
export interface Module {
  endpoints?: Endpoint[];
  /** Served by `demo` only. */
  sandboxEndpoints?: Endpoint[];
  jobs?: Job[];
  listeners?: Listener[];
  frames?: FrameHandler[];
}
