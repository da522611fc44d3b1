import type { FastifyInstance } from "fastify";

import { PATHS_OPENED_BY_APP } from "@peer-rental/core/links";

import type { Settings } from "../settings.ts";

const UNLISTED = { schema: { hide: true } };

/** The files in which this site tells iOS and Android that the operator's app may open its links. */
export function serveAppLinks(http: FastifyInstance, { APP_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATES }: Settings): void {
  if (APPLE_TEAM_ID) {
    const components = PATHS_OPENED_BY_APP.map((start) => ({ "/": `${start}*` }));
    http.get("/.well-known/apple-app-site-association", UNLISTED, () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (ANDROID_CERTIFICATES) {
    http.get("/.well-known/assetlinks.json", UNLISTED, () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: { namespace: "android_app", package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERTIFICATES },
      },
    ]);
  }
}
