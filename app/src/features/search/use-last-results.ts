import { useEffect, useState } from "react";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { type SearchResult, searchResultSchema } from "@peer-rental/core/search";

const KEY = "explore:last-results";
const MAX_SAVED = 60;

/** Keeps the latest results on the device, and gives them back while `isNeeded`. */
export function useLastResults(fresh: SearchResult[] | undefined, isNeeded: boolean): SearchResult[] | undefined {
  const [saved, setSaved] = useState<SearchResult[]>();

  useEffect(() => {
    if (fresh?.length) void AsyncStorage.setItem(KEY, JSON.stringify(fresh.slice(0, MAX_SAVED)));
  }, [fresh]);

  useEffect(() => {
    if (!isNeeded) return;
    // What an older version of the app saved may no longer fit.
    void AsyncStorage.getItem(KEY).then((text) =>
      setSaved(z.array(searchResultSchema).safeParse(JSON.parse(text ?? "null")).data),
    );
  }, [isNeeded]);

  return isNeeded ? saved : undefined;
}
