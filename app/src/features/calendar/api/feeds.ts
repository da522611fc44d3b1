import { Platform } from "react-native";

import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";

import { invalid } from "@peer-rental/core/api";
import { MAX_FEED_BYTES, feedRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

import { readPickedFile } from "./read-picked-file";

export const useFeedAddresses = (id: string) => useApiQuery(feedRoutes.addresses, { params: { id } });

export const useReplaceFeedAddress = () => useApiMutation(feedRoutes.replaceAddress);

export const useCalendarSources = (id: string) => useApiQuery(feedRoutes.sources, { params: { id } });

export const useLinkCalendar = () => useApiMutation(feedRoutes.link, { quiet: true, timeoutMs: 45_000 });

export const useRefreshSource = () => useApiMutation(feedRoutes.refresh, { timeoutMs: 45_000 });

export const useConfirmEmptySource = () => useApiMutation(feedRoutes.confirmEmpty);

export const useUnlinkSource = () => useApiMutation(feedRoutes.unlink);

/** Asks for a file and imports it. Any type can be picked, as phones seldom know an `.ics` file for a calendar. */
export function useUploadCalendar(id: string) {
  const upload = useApiMutation(feedRoutes.upload, { quiet: true, timeoutMs: 90_000 });
  const { mutate, error } = useMutation({
    async mutationFn() {
      // Android copies the file to a folder that Expo Go may not read. The original can be read where it is.
      const copyToCacheDirectory = Platform.OS !== "android";
      const [file] = (await getDocumentAsync({ base64: false, copyToCacheDirectory })).assets ?? [];
      if (!file) return;
      if ((file.size ?? 0) > MAX_FEED_BYTES) {
        throw invalid("file", `${file.name} is over ${MAX_FEED_BYTES / 2 ** 20} MB. Export fewer years and try again.`);
      }
      await upload.mutateAsync({ params: { id }, body: await readPickedFile(file) });
    },
  });
  return { pick: () => mutate(), error, isUploading: upload.isPending };
}
