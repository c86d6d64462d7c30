import { RefreshControl, type RefreshControlProps } from "react-native";

import { useManualSync } from "@/hooks/use-sync";
import { useThemeColors } from "@/hooks/use-theme";

/** Pull to sync. On Android the scroll view passes its own content and style through `props`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>) {
  const colors = useThemeColors();
  const { isSyncing, startSync } = useManualSync();
  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.muted}
      colors={[colors["accent-text"]]}
      progressBackgroundColor={colors.raised}
    />
  );
}
