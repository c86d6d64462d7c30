import { getIntegration } from "@detent/domain/imports";
import { hasActiveSubscription } from "@detent/domain/records";
import CopyCheck from "lucide-react-native/icons/copy-check";

import { StackHeader } from "@/components/ui/header";
import { Footnote, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAdapters } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";
import { useServerConfig } from "@/hooks/use-server-config";

import { DefaultBikeCard } from "./default-bike-card";
import { HealthCard } from "./health-card";
import { StravaCard } from "./strava-card";
import { SubscriptionNotice } from "./subscription-notice";

export function IntegrationsScreen() {
  const account = useAccountRecords();
  const isSubscriber = hasActiveSubscription(account.user, useNow());
  const strava = getIntegration(account, "strava");
  const health = getIntegration(account, "health");
  // Offline, the configuration is unknown and the card shows that it needs a connection.
  const hasStrava = useServerConfig().data?.hasStrava !== false || strava.connected;
  const hasHealth = useAdapters().health !== null;
  const hasProvider = hasStrava || hasHealth;

  return (
    <Screen header={<StackHeader title="Integrations" subtitle="Automatic ride import" />}>
      {!hasProvider && (
        <Notice text="Ride import isn’t available right now. You can log rides yourself." />
      )}
      {hasProvider && !isSubscriber && (
        <SubscriptionNotice isPaused={strava.connected || health.connected} />
      )}
      {hasStrava && <StravaCard integration={strava} isSubscriber={isSubscriber} />}
      {hasHealth && <HealthCard integration={health} isSubscriber={isSubscriber} />}
      <DefaultBikeCard />
      <Footnote
        icon={CopyCheck}
        text="A ride counts once, even if two devices recorded it or you also logged it yourself."
      />
    </Screen>
  );
}
