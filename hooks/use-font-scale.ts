import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/tokens";

/** The narrowest window that fits two columns at a font scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** For sizing a layout. It is at least 1, so that small text does not shrink a touch target. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** True when text needs the window's whole width, so columns stack and decorative icons are omitted. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}
