import WifiOff from "lucide-react-native/icons/wifi-off";

import { useManualSync } from "@/hooks/use-sync";

import { Button } from "./button";
import { Notice } from "./notice";

/** Shown beside a control that is disabled while `useIsConnected` is false. */
export function ConnectionNotice({ text }: { text: string }) {
  const { isSyncing, startSync } = useManualSync();
  return (
    <Notice icon={WifiOff} title="Needs a connection" text={text}>
      <Button
        label="Check again"
        variant="secondary"
        size="compact"
        isLoading={isSyncing}
        onPress={startSync}
      />
    </Notice>
  );
}
