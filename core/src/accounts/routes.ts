import { defineRoute } from "../api/index.ts";
import { userSchema } from "./user.ts";

export const accountRoutes = {
  me: defineRoute({
    method: "GET",
    path: "/me",
    topic: "accounts",
    summary: "Read your account",
    response: userSchema,
  }),
};
