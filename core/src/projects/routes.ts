import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, pageOf, pageQuery } from "../api/index.ts";
import {
  MAX_PROJECT_ITEMS,
  itemChoiceSchema,
  itemQuantitySchema,
  listingPriceSchema,
  newItemSchema,
  projectNameSchema,
  projectSchema,
  projectSummarySchema,
} from "./project.ts";

const itemParams = idParams.extend({ itemId: idSchema });

export const projectRoutes = {
  price: defineRoute({
    method: "GET",
    path: "/listings/:id/price",
    topic: "projects",
    summary: "Price a listing for some dates",
    access: "public",
    params: idParams,
    query: itemChoiceSchema,
    response: listingPriceSchema,
  }),
  list: defineRoute({
    method: "GET",
    path: "/projects",
    topic: "projects",
    summary: "List your projects",
    query: pageQuery,
    response: pageOf(projectSummarySchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/projects",
    topic: "projects",
    summary: "Start a project, empty or with its first items",
    body: projectNameSchema.extend({ items: z.array(newItemSchema).max(MAX_PROJECT_ITEMS).optional() }),
    response: projectSchema,
  }),
  get: defineRoute({
    method: "GET",
    path: "/projects/:id",
    topic: "projects",
    summary: "Get a project's cart, priced, with whatever stops a line from being booked",
    params: idParams,
    response: projectSchema,
  }),
  rename: defineRoute({
    method: "PATCH",
    path: "/projects/:id",
    topic: "projects",
    summary: "Rename a project",
    params: idParams,
    body: projectNameSchema,
    response: projectSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/projects/:id",
    topic: "projects",
    summary: "Delete a project and its cart. Its bookings stand",
    params: idParams,
    response: doneSchema,
  }),
  addItem: defineRoute({
    method: "POST",
    path: "/projects/:id/items",
    topic: "projects",
    summary: "Add an item, even one that can't be booked as it stands",
    params: idParams,
    body: newItemSchema.safeExtend({ quantity: itemQuantitySchema.optional() }),
    response: projectSchema,
  }),
  changeItem: defineRoute({
    method: "PUT",
    path: "/projects/:id/items/:itemId",
    topic: "projects",
    summary: "Change an item's dates, times or delivery. New dates end its whole quote's prices",
    params: itemParams,
    body: itemChoiceSchema,
    response: projectSchema,
  }),
  removeItem: defineRoute({
    method: "DELETE",
    path: "/projects/:id/items/:itemId",
    topic: "projects",
    summary: "Take an item out of a project. Taking a quoted one ends its whole quote's prices",
    params: itemParams,
    response: projectSchema,
  }),
};
