import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/tokens";

/** The narrowest window that fits two columns at a font scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 280;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when text needs the window's whole width, so columns stack and decorative icons are omitted. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}
