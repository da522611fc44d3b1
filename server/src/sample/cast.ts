import type { Route, RouteInput, RouteOutput } from "@peer-rental/core/api";
import type { Category } from "@peer-rental/core/listings";
import { paymentRoutes } from "@peer-rental/core/payments";

import { updateUser } from "../modules/accounts/index.ts";
import { storePhoto } from "../modules/media/index.ts";
import { createSandboxUser } from "../modules/sandbox/index.ts";
import { type Subject, renderPicture } from "./pictures/render.ts";
import type { Stage } from "./stage.ts";

export interface Member {
  id: string;
  zip: string;
  cardId: string;
  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  upload(subject: Subject, paint: number, scene: number): Promise<string>;
}

async function join(stage: Stage, name: string, zip: string, { owner = false, admin = false } = {}): Promise<Member> {
  const { ctx } = stage.marketplace;
  const { token, user } = await createSandboxUser(ctx, { displayName: `Sample ${name}`, zip, owner, admin });
  await updateUser(ctx, user.id, { contact: `${name.replaceAll(" ", ".")}@example.com` });
  const call: Member["call"] = (route, input) => stage.call(token, route, input);
  const card = await call(paymentRoutes.addMethod, { body: { token: "card_ok" } });
  return {
    id: user.id,
    zip,
    cardId: card.id,
    call,
    upload: async (...picture) => storePhoto(ctx, user.id, await renderPicture(...picture)),
  };
}

/** The sample accounts, all round Austin. The first of each role is the one that Welcome offers. */
export async function gatherCast(stage: Stage) {
  const owner = (name: string, zip: string) => join(stage, name, zip, { owner: true });
  return {
    renter: await join(stage, "renter", "78704"),
    owner: await owner("owner", "78745"),
    admin: await join(stage, "admin", "78701", { admin: true }),
    renter2: await join(stage, "renter 2", "78702"),
    renter3: await join(stage, "renter 3", "78748"),
    specialists: {
      trailers: await owner("trailer yard", "78744"),
      tools: await owner("tool shed", "78757"),
      adventure: await owner("outfitter", "78746"),
      heavy: await owner("earthworks", "78724"),
      event: await owner("party supply", "78749"),
      cameras: await owner("camera locker", "78751"),
    } satisfies Record<Category, Member>,
  };
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>;
