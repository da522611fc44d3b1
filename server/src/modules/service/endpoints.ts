import { serviceRoutes } from "@peer-rental/core/service";

import { endpoint } from "../../http/endpoint.ts";
import { listServiceRecords, readServiceRecord } from "./reads.ts";
import { changeServiceRecord, finishService, removeServiceRecord, scheduleService } from "./records.ts";

export const serviceEndpoints = [
  endpoint(serviceRoutes.list, (ctx, { user, query }) => listServiceRecords(ctx, user.id, query)),
  endpoint(serviceRoutes.read, (ctx, { user, params }) => readServiceRecord(ctx, user.id, params.id)),
  endpoint(serviceRoutes.schedule, (ctx, { user, params, body }) => scheduleService(ctx, user.id, params.id, body)),
  endpoint(serviceRoutes.change, (ctx, { user, params, body }) => changeServiceRecord(ctx, user.id, params.id, body)),
  endpoint(serviceRoutes.finish, (ctx, { user, params }) => finishService(ctx, user.id, params.id)),
  endpoint(serviceRoutes.remove, async (ctx, { user, params }) => {
    await removeServiceRecord(ctx, user.id, params.id);
    return {};
  }),
];
