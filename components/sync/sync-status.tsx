import { formatCount } from "@detent/domain/units";
import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useState } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/tokens";
import { useIsSyncDelayed } from "@/hooks/use-is-sync-delayed";
import { useObservable } from "@/hooks/use-observable";
import { useSession } from "@/hooks/use-session";
import { useIsConnected } from "@/hooks/use-sync";

import { SyncSheet } from "./sync-sheet";

/** Leaves room for the title of the header that holds the indicator. */
const MAX_FONT_SCALE = 1.2;

interface SyncIndicator {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  accessibilityLabel: string;
}

function useSyncIndicator(): SyncIndicator | null {
  const { pendingMutations, rejectedMutations } = useObservable(useSession().store.outbox.state);
  const isConnected = useIsConnected();
  const isDelayed = useIsSyncDelayed();
  const pendingCount = pendingMutations.length;

  if (rejectedMutations.length > 0) {
    const accessibilityLabel = `${formatCount(rejectedMutations.length, "change")} not saved`;
    return { icon: CloudAlert, color: "danger", label: "Not saved", accessibilityLabel };
  }
  if (isConnected && !isDelayed) return null;
  if (pendingCount === 0)
    return { icon: CloudOff, color: "muted", label: "Offline", accessibilityLabel: "Offline" };
  return {
    icon: isConnected ? CloudUpload : CloudOff,
    color: "muted",
    label: `${pendingCount} waiting`,
    accessibilityLabel: `${isConnected ? "Syncing" : "Offline"}, ${formatCount(pendingCount, "change")} waiting`,
  };
}

/** A header control for offline, delayed and rejected changes. It shows nothing while sync keeps up. */
export function SyncStatus() {
  const indicator = useSyncIndicator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {indicator && (
        <Pressable
          role="button"
          aria-label={indicator.accessibilityLabel}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
        >
          <Icon icon={indicator.icon} color={indicator.color} size={18} />
          <Text variant="caption" color={indicator.color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {indicator.label}
          </Text>
        </Pressable>
      )}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
