import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext, useToast, type Toast } from "@/hooks/use-toast";

import { Icon } from "./icon";
import { Text } from "./text";

const TOAST_DURATIONS_MS = { success: 2500, danger: 6000 };
const TOAST_STYLES = {
  success: { icon: CircleCheck, className: "bg-foreground" },
  danger: { icon: CircleAlert, className: "bg-danger" },
};
const TOP_OFFSET = 8;
/** Clears the tab bar and a screen's main action. */
const BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, showToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(() => showToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const state = useMemo(() => ({ toast, showToast }), [toast]);
  return <ToastContext value={state}>{children}</ToastContext>;
}

/** Shows the current toast. A modal window covers the root's, so each sheet has its own at the top. */
export function ToastOutlet({ edge }: { edge: "top" | "bottom" }) {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  if (!toast) return null;

  const { icon, className } = TOAST_STYLES[toast.tone];
  const position =
    edge === "top"
      ? { top: insets.top + TOP_OFFSET }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };
  return (
    <View
      className="absolute left-5 right-5 items-center"
      style={{ ...position, pointerEvents: "none" }}
    >
      <View
        className={`max-w-full flex-row items-center gap-2.5 rounded-3xl px-4 py-3 ${className}`}
      >
        <Icon icon={icon} color="background" />
        <Text variant="strong" color="background" className="shrink">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
