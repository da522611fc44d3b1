import http from "node:http";
import { json } from "node:stream/consumers";

import { afterAll, beforeAll, beforeEach } from "vitest";

/** What newer OpenAI models and llama.cpp refuse. */
function complaintAbout(body): string | undefined {
  if ("max_tokens" in body) return "max_tokens is not supported with this model. Use max_completion_tokens.";
  if (/"maxLength":\d{4}/.test(JSON.stringify(body.tools ?? []))) return "failed to parse grammar";
}

/** A stand-in for an OpenAI-compatible server, on loopback. Call it before `serverForSuite`, and pass `environment`. */
export function modelForSuite() {
  let respond: (response: http.ServerResponse) => void;
  const complete = (message) => (response) =>
    response
      .setHeader("content-type", "application/json")
      .end(
        JSON.stringify({ choices: [{ index: 0, finish_reason: "stop", message: { role: "assistant", ...message } }] }),
      );

  const model = {
    environment: {
      AI_BASE_URL: "",
      AI_MODEL: "sample-model",
      AI_API_KEY: "sample-key",
      AI_TIMEOUT_SECONDS: "3",
    } as Record<string, string>,
    requests: [] as { url: string; headers; body }[],
    says(content: string, calls: [name: string, input: unknown][] = []) {
      const toolCalls = calls.map(([name, input], position) => ({
        id: `call-${position}`,
        type: "function",
        function: { name, arguments: JSON.stringify(input) },
      }));
      respond = complete({ content, tool_calls: toolCalls });
    },
    stalls: () => void (respond = () => undefined),
    fails: () => void (respond = (response) => response.writeHead(500).end("overloaded")),
    refuses: (message: string) =>
      void (respond = (response) => response.writeHead(401).end(JSON.stringify({ error: { message } }))),
    hangsUp: () => void (respond = (response) => response.destroy()),
    babbles: () => void (respond = (response) => response.end("<html>It works!</html>")),
  };

  const server = http.createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push({ url: request.url, headers: request.headers, body });
    const complaint = complaintAbout(body);
    if (complaint) response.writeHead(400).end(JSON.stringify({ error: { message: complaint } }));
    else respond(response);
  });
  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    model.environment.AI_BASE_URL = `http://127.0.0.1:${server.address().port}/v1`;
  });
  beforeEach(() => {
    model.requests = [];
    model.says("Sample answer.");
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return model;
}
