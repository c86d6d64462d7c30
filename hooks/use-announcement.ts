import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes the screen reader speak `text` when it appears or changes. iOS ignores `role="alert"` and `aria-live`. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
