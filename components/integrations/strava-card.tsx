import { FIRST_IMPORT_DAYS } from "@detent/domain/imports";
import { useMutation } from "@tanstack/react-query";

import { Card } from "@/components/ui/card";
import { ConnectionNotice } from "@/components/ui/connection-notice";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import {
  connectStrava,
  importStravaRides,
  loadStravaRemovalPreview,
} from "@/data/actions/import-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useIsConnected } from "@/hooks/use-sync";

import { DisconnectStravaSheet } from "./disconnect-strava-sheet";
import { GearMappingList } from "./gear-mapping-list";
import { getImportErrorMessage } from "./import-messages";
import {
  ImportStats,
  ProviderButtons,
  ProviderHeader,
  type ProviderCardProps,
} from "./provider-card";
import { StravaConnectButton } from "./strava-connect-button";
import { openImportPaywall } from "./subscription-notice";
import { useImportAction } from "./use-import-action";

export function StravaCard({ integration, isSubscriber }: ProviderCardProps) {
  const session = useSession();
  const { authBrowser } = useAdapters();
  const isOffline = !useIsConnected();
  const previewAction = useAction(() => loadStravaRemovalPreview(session));
  const importAction = useImportAction(() => importStravaRides(session));
  const connectAction = useMutation({
    mutationFn: () => connectStrava(session, authBrowser),
    onSuccess: (connection) => {
      if (connection) importAction.mutate();
    },
  });
  const { connected, lastErrorCode, gearMappings } = integration;
  // Strava's rides stay after a revocation on its site, until the user reconnects or disconnects.
  const hasStravaData = connected || lastErrorCode === "access_revoked";

  return (
    <Card>
      <ProviderHeader integration={integration} isSubscriber={isSubscriber} />
      {hasStravaData ? (
        <ImportStats integration={integration} />
      ) : (
        <Text color="muted">
          Starts with your last {FIRST_IMPORT_DAYS} days of outdoor rides. New ones arrive as you
          upload them.
        </Text>
      )}
      {lastErrorCode !== null && (
        <Notice tone="warning" {...getImportErrorMessage(lastErrorCode)} />
      )}
      {connected && connectAction.data?.includesPrivateRides === false && (
        <Notice text="You didn’t share private activities, so rides set to “Only You” won’t import." />
      )}
      {isOffline && <ConnectionNotice text="You can connect or sync when you’re back online." />}
      {!connected && (
        <StravaConnectButton
          isLoading={connectAction.isPending}
          isDisabled={isOffline}
          error={connectAction.error}
          onPress={isSubscriber ? connectAction.mutate : openImportPaywall}
        />
      )}
      {hasStravaData && (
        <ProviderButtons
          integration={integration}
          isDisabled={isOffline}
          sync={{
            isLoading: importAction.isPending,
            onPress: isSubscriber ? importAction.mutate : openImportPaywall,
          }}
          disconnect={{ isLoading: previewAction.isPending, onPress: previewAction.mutate }}
        />
      )}
      {gearMappings.length > 0 && <GearMappingList mappings={gearMappings} />}
      <Text variant="caption">Powered by Strava</Text>
      {previewAction.data && (
        <DisconnectStravaSheet preview={previewAction.data} onClose={previewAction.reset} />
      )}
    </Card>
  );
}
