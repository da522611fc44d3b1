import type { Route } from "playwright-core";

import type { TestServer } from "../../server/test/support/server.ts";

/** What the app needs before it can show any screen. */
const ALWAYS_ANSWERED = /^\/(me|health|app\/.*)$/;
const FAILURE = JSON.stringify({ code: "internal", message: "Something went wrong on our side.", errors: [] });

/** For `page.route`, to fail a call that the gate lets through. */
export const failCall = (call: Route) => call.fulfill({ status: 500, contentType: "application/json", body: FAILURE });

/** Stands in front of the API, to hold its calls or fail them. `page.route` would turn off the browser's cache. */
export function gateApi({ marketplace: { http } }: TestServer) {
  const [serve] = http.server.listeners("request");
  let verdict = Promise.resolve("answer");
  let decide = (_: string) => {};
  let running = 0;

  http.server.off("request", serve).on("request", async (request, response) => {
    running++;
    response.on("close", () => running--);
    if (ALWAYS_ANSWERED.test(request.url) || (await verdict) === "answer") serve(request, response);
    else response.writeHead(500, { "content-type": "application/json" }).end(FAILURE);
  });

  function settle(outcome: string) {
    decide(outcome);
    verdict = Promise.resolve(outcome);
  }
  return {
    hold: () => void (verdict = new Promise((resolve) => (decide = resolve))),
    fail: () => settle("fail"),
    answer: () => settle("answer"),
    running: () => running,
  };
}
