import Heart from "lucide-react-native/icons/heart";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { startHealthImport, stopHealthImport } from "@/data/actions/import-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";

import { getImportErrorMessage } from "./import-messages";
import {
  ImportStats,
  ProviderButtons,
  ProviderHeader,
  type ProviderCardProps,
} from "./provider-card";
import { openImportPaywall } from "./subscription-notice";
import { useImportAction } from "./use-import-action";

/** The errors that the user can resolve in the system settings. */
const ACCESS_ERROR_CODES = ["health_unreadable", "health_empty"];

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
      <ProviderHeader integration={integration} isSubscriber={isSubscriber} />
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
          {ACCESS_ERROR_CODES.includes(errorCode) && (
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
        <ProviderButtons
          integration={integration}
          sync={{ isLoading: importAction.isPending, onPress: startImport }}
          disconnect={{ onPress: stopAction.mutate }}
        />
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
