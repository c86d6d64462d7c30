import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext, useToast, type Toast } from "@/hooks/use-toast";

import { Icon } from "./icon";
import { Text } from "./text";

const TOAST_DURATIONS_MS = { success: 2500, danger: 6000 };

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

/** Shows the current toast. A modal window covers the root's, so each sheet has its own. */
export function ToastOutlet() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View
      className="absolute left-5 right-5 flex-row items-center gap-2.5 rounded-xl border border-border bg-raised p-4"
      style={{ top: insets.top + 8, pointerEvents: "none" }}
    >
      <Icon icon={toast.tone === "success" ? CircleCheck : CircleAlert} color={toast.tone} />
      <Text variant="strong" className="flex-1">
        {toast.text}
      </Text>
    </View>
  );
}
