import type { Client } from "./client.ts";
import type { TestServer } from "./server.ts";

export async function addMethod(user: Client, token = "card_ok"): Promise<string> {
  return (await user.post("/payment-methods", { token })).id;
}

/** `held`, `captured`, `refunded` and `paidOut`, from the provider's own books. */
export const providerTotals = (server: TestServer, user: { id: string }) =>
  server.stranger.get(`/sandbox/provider/${user.id}`);
