import { useEffect, useState } from "react";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { type ListingSummary, listingSummarySchema } from "@peer-rental/core/listings";

const KEY = "explore:last-results";
const MAX_SAVED = 60;

/** Keeps the latest results on the device, and gives them back while `isNeeded`. */
export function useLastResults(fresh: ListingSummary[] | undefined, isNeeded: boolean): ListingSummary[] | undefined {
  const [saved, setSaved] = useState<ListingSummary[]>();

  useEffect(() => {
    if (fresh?.length) void AsyncStorage.setItem(KEY, JSON.stringify(fresh.slice(0, MAX_SAVED)));
  }, [fresh]);

  useEffect(() => {
    if (!isNeeded) return;
    // What an older version of the app saved may no longer fit.
    void AsyncStorage.getItem(KEY).then((text) =>
      setSaved(z.array(listingSummarySchema).safeParse(JSON.parse(text ?? "null")).data),
    );
  }, [isNeeded]);

  return isNeeded ? saved : undefined;
}
