import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConnectionNotice } from "@/components/ui/connection-notice";
import { LoadingState } from "@/components/ui/loading-state";
import { Notice } from "@/components/ui/notice";

interface PricesPlaceholderProps {
  isConnected: boolean;
  isLoading: boolean;
  onRetry: () => void;
}

/** Replaces the plans while the store's prices are unknown. */
export function PricesPlaceholder({ isConnected, isLoading, onRetry }: PricesPlaceholderProps) {
  if (!isConnected) return <ConnectionNotice text="Prices appear when you’re back online." />;
  if (isLoading) {
    return (
      <View className="min-h-28">
        <LoadingState text="Getting prices" />
      </View>
    );
  }
  return (
    <Notice tone="danger" title="Prices didn’t load" text="The store isn’t available right now.">
      <Button label="Try again" variant="secondary" size="compact" onPress={onRetry} />
    </Notice>
  );
}
