import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { categorySchema } from "@peer-rental/core/listings";
import { placeSchema } from "@peer-rental/core/places";

import { onSessionEnd } from "@/lib/session";

import { NO_REFINEMENTS, refinementsSchema } from "./filters";

const searchSchema = z.object({
  text: z.string(),
  category: categorySchema.optional(),
  refinements: refinementsSchema,
  asMap: z.boolean(),
  /** Distances are from the profile's ZIP code, even if the device's position is known. */
  prefersHome: z.boolean(),
  /** Another ZIP code to search from, which comes before both. */
  elsewhere: placeSchema.optional(),
});
export type KeptSearch = z.output<typeof searchSchema>;

const FRESH: KeptSearch = { text: "", refinements: NO_REFINEMENTS, asMap: false, prefersHome: false };

/** False until the device's storage has been read, or has failed to be. */
export const useIsSearchRestored = create(() => false);

/** What Explore is set to. It is kept on the device, so it outlasts a reload or a restart. */
export const useKeptSearch = create<KeptSearch>()(
  persist(() => FRESH, {
    name: "explore:search",
    storage: createJSONStorage(() => AsyncStorage),
    // What an older version of the app saved may no longer fit.
    merge: (saved) => searchSchema.catch(FRESH).parse(saved),
    onRehydrateStorage: () => () => useIsSearchRestored.setState(true),
  }),
);

onSessionEnd(() => void useKeptSearch.setState(FRESH, true));
