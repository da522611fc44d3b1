import { useWindowDimensions } from "react-native";

const NARROWEST_CARD = 300;

/** How many listing cards fit side by side on a screen that has the whole window. */
export const useCardColumns = (): number => Math.max(1, Math.floor(useWindowDimensions().width / NARROWEST_CARD));
