import Heart from "lucide-react-native/icons/heart";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { startHealthImport, stopHealthImport } from "@/data/actions/import-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";

import { getImportErrorMessage } from "./import-messages";
import { ImportStats, SyncButton, type ProviderCardProps } from "./provider-card";
import { openImportPaywall } from "./subscription-notice";
import { useImportAction } from "./use-import-action";

/** iOS does not reveal whether reading is allowed, so the card says "Import on" and never "Connected". */
export function HealthCard({ integration, isSubscriber }: ProviderCardProps) {
  const session = useSession();
  const adapters = useAdapters();
  const importAction = useImportAction(() => startHealthImport(session, adapters));
  const stopAction = useAction(() => stopHealthImport(session.store).then(importAction.reset));
  const startImport = isSubscriber ? importAction.mutate : openImportPaywall;
  const { connected } = integration;
  // A failed authorization stores nothing, so its error exists only in the action's result.
  const errorCode = connected ? integration.lastErrorCode : importAction.data?.errorCode;

  return (
    <Card>
      <CardHeader title="Apple Health">
        {connected &&
          (isSubscriber ? <Badge label="Import on" tone="success" /> : <Badge label="Paused" />)}
      </CardHeader>
      {connected ? (
        <ImportStats integration={integration} />
      ) : (
        <Text color="muted">
          Adds the start, duration and distance of your outdoor cycling workouts to your Detent
          account.
        </Text>
      )}
      {errorCode ? (
        <Notice tone="warning" {...getImportErrorMessage(errorCode)}>
          {errorCode !== "no_bike" && (
            <Button
              label="Open Settings"
              variant="secondary"
              size="compact"
              onPress={() => void adapters.health?.openSettings()}
            />
          )}
        </Notice>
      ) : null}
      {connected ? (
        <View className="flex-row flex-wrap gap-2">
          <SyncButton
            providerName="Apple Health"
            isLoading={importAction.isPending}
            onPress={startImport}
          />
          <Button
            label="Disconnect"
            accessibilityLabel="Disconnect Apple Health"
            variant="outline"
            size="compact"
            className="grow"
            onPress={stopAction.mutate}
          />
        </View>
      ) : (
        <Button
          label="Connect Apple Health"
          icon={Heart}
          variant="secondary"
          isLoading={importAction.isPending}
          onPress={startImport}
        />
      )}
    </Card>
  );
}
