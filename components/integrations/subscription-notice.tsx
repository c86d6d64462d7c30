import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

export function openImportPaywall(): void {
  router.push("/paywall?reason=import");
}

/** `isPaused` is true when a provider is connected and the subscription has lapsed. */
export function SubscriptionNotice({ isPaused }: { isPaused: boolean }) {
  return (
    <Notice
      icon={Lock}
      title={isPaused ? "Imports are paused" : "Part of Detent Pro"}
      text={
        isPaused
          ? "Your subscription has ended. Your rides stay, and imports catch up when you renew."
          : "Rides log themselves, so your service hours stay right without any typing."
      }
    >
      <Button label="See Detent Pro" size="compact" onPress={openImportPaywall} />
    </Notice>
  );
}
