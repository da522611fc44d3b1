import { useCallback } from "react";

import { useFocusEffect } from "@react-navigation/native";
import { create } from "zustand";

/** How many screens on show have asked for the whole window. While one screen gives way to another, it can be two. */
const useClaims = create(() => ({ count: 0 }));

const claim = (by: number) => useClaims.setState(({ count }) => ({ count: count + by }));

export const useIsWindowClaimed = (): boolean => useClaims(({ count }) => count > 0);

/** Lets the app spread beyond its usual column while this screen is on show. */
export function useWholeWindow(): void {
  useFocusEffect(
    useCallback(() => {
      claim(1);
      return () => claim(-1);
    }, []),
  );
}
