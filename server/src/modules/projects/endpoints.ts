import { projectRoutes } from "@peer-rental/core/projects";

import { endpoint } from "../../http/endpoint.ts";
import { addItem, changeItem, removeItem, startProject } from "./items.ts";
import { deleteProject, readProject, renameProject } from "./projects.ts";
import { listProjects, priceListing, showProject } from "./views.ts";

export const projectEndpoints = [
  endpoint(projectRoutes.price, async (ctx, { identify, params, query }) =>
    priceListing(ctx, (await identify())?.id, params.id, query),
  ),
  endpoint(projectRoutes.list, (ctx, { user, query }) => listProjects(ctx, user.id, query)),
  endpoint(projectRoutes.create, async (ctx, { user, body }) =>
    showProject(ctx, await startProject(ctx, user.id, body.name, body.items)),
  ),
  endpoint(projectRoutes.get, async (ctx, { user, params }) =>
    showProject(ctx, await readProject(ctx, user.id, params.id)),
  ),
  endpoint(projectRoutes.rename, async (ctx, { user, params, body }) =>
    showProject(ctx, await renameProject(ctx, user.id, params.id, body.name)),
  ),
  endpoint(projectRoutes.remove, async (ctx, { user, params }) => {
    await deleteProject(ctx, user.id, params.id);
    return {};
  }),
  endpoint(projectRoutes.addItem, async (ctx, { user, params, body }) =>
    showProject(ctx, await addItem(ctx, user.id, params.id, body)),
  ),
  endpoint(projectRoutes.changeItem, async (ctx, { user, params, body }) =>
    showProject(ctx, await changeItem(ctx, user.id, params, body)),
  ),
  endpoint(projectRoutes.removeItem, async (ctx, { user, params }) =>
    showProject(ctx, await removeItem(ctx, user.id, params)),
  ),
];
