import { defineRoute, doneSchema, idParams, pageOf, pageQuery } from "../api/index.ts";
import { personSchema } from "./user.ts";

const block = { path: "/users/:id/block", topic: "accounts", params: idParams, response: doneSchema } as const;

export const blockingRoutes = {
  block: defineRoute({
    ...block,
    method: "POST",
    summary: "Block a person: no messages, requests, purchases or quotes either way. Bookings under way go on",
  }),
  unblock: defineRoute({ ...block, method: "DELETE", summary: "Lift your block on a person" }),
  list: defineRoute({
    method: "GET",
    path: "/me/blocked",
    topic: "accounts",
    summary: "List the people whom you have blocked",
    query: pageQuery,
    response: pageOf(personSchema),
  }),
};
