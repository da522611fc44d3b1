import { useWindowDimensions } from "react-native";

import { useWholeWindow } from "./use-whole-window";

const NARROWEST_LISTING_CARD = 300;
const NARROWEST_TEXT_CARD = 380;

/** How many cards fit side by side on a screen that has the whole window. */
export const useCardColumns = (narrowest = NARROWEST_LISTING_CARD): number =>
  Math.max(1, Math.floor(useWindowDimensions().width / narrowest));

/** Takes the whole window for a grid of cards that hold text, and gives the number of its columns. */
export function useWideGrid(): number {
  useWholeWindow();
  return useCardColumns(NARROWEST_TEXT_CARD);
}
