import { defineRoute, idParams, pageOf, pageQuery } from "../api/index.ts";
import { quoteOfferSchema, quoteRequestSchema, quoteSchema, quoteSummarySchema } from "./quote.ts";

const topic = "quotes";

export const quoteRoutes = {
  request: defineRoute({
    method: "POST",
    path: "/quotes",
    topic,
    summary: "Describe a project to an owner and ask for a quote",
    body: quoteRequestSchema,
    response: quoteSchema,
  }),
  list: defineRoute({
    method: "GET",
    path: "/quotes",
    topic,
    summary: "List the quotes that you asked for or were asked for, newest first",
    query: pageQuery,
    response: pageOf(quoteSummarySchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/quotes/:id",
    topic,
    summary: "Get a quote",
    params: idParams,
    response: quoteSchema,
  }),
  send: defineRoute({
    method: "POST",
    path: "/quotes/:id/send",
    topic,
    summary: "Answer a request with items, dates and prices. It reserves no dates",
    params: idParams,
    body: quoteOfferSchema,
    response: quoteSchema,
  }),
  accept: defineRoute({
    method: "POST",
    path: "/quotes/:id/accept",
    topic,
    summary: "Accept a quote, which fills a new project at its prices",
    params: idParams,
    response: quoteSchema,
  }),
  decline: defineRoute({
    method: "POST",
    path: "/quotes/:id/decline",
    topic,
    summary: "Decline or withdraw an open quote, from either side",
    params: idParams,
    response: quoteSchema,
  }),
};
