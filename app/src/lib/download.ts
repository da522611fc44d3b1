import type { Route, RouteInput } from "@peer-rental/core/api";

import { callApi } from "./api-client";
import { saveFile } from "./save-file";

const BYTE_ORDER_MARK = "\uFEFF";

/** Fetches a route's file and hands it over: through the share sheet, or as a download on the web. */
export async function downloadFile<R extends Route & { produces: string }>(
  route: R,
  input: RouteInput<R>,
  name: string,
): Promise<void> {
  const text = (await callApi(route, input)) as string;
  // Decoding may drop the mark, and without it a spreadsheet garbles accents.
  await saveFile({ name, mimeType: route.produces, text: BYTE_ORDER_MARK + text.trimStart() });
}
