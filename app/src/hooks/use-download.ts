import { useMutation } from "@tanstack/react-query";

import type { Route, RouteInput } from "@peer-rental/core/api";

import { callApi, messageOf } from "@/lib/api-client";
import { saveFile } from "@/lib/save-file";
import { showToast } from "@/lib/toast";

/** Fetches a route's file and hands it over, byte for byte: through the share sheet, or as a download on the web. */
export const useDownload = <R extends Route & { produces: string }>(
  route: R,
  nameOf: (input: RouteInput<R>) => string,
) =>
  useMutation({
    async mutationFn(input: RouteInput<R>) {
      const content = (await callApi(route, input, { asBytes: true })) as ArrayBuffer;
      await saveFile({ name: nameOf(input), mimeType: route.produces, bytes: new Uint8Array(content) });
    },
    onError: (error) => showToast(messageOf(error)),
  });
