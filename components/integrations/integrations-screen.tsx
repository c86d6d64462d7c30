import { getIntegration } from "@detent/domain/imports";
import { hasActiveSubscription } from "@detent/domain/records";
import CopyCheck from "lucide-react-native/icons/copy-check";

import { StackHeader } from "@/components/ui/header";
import { Footnote, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useImportSources } from "@/hooks/use-import-sources";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

import { DefaultBikeCard } from "./default-bike-card";
import { HealthCard } from "./health-card";
import { StravaCard } from "./strava-card";
import { SubscriptionNotice } from "./subscription-notice";

export function IntegrationsScreen() {
  const account = useAccountRecords();
  const isSubscriber = hasActiveSubscription(account.user, useNow());
  const strava = getIntegration(account, "strava");
  const health = getIntegration(account, "health");
  const sources = useImportSources();
  const hasProvider = sources.length > 0;

  return (
    <Screen header={<StackHeader title="Integrations" subtitle="Automatic ride import" />}>
      {!hasProvider && (
        <Notice text="Ride import isn’t available right now. You can log rides yourself." />
      )}
      {hasProvider && !isSubscriber && (
        <SubscriptionNotice isPaused={strava.connected || health.connected} />
      )}
      {sources.includes("strava") && (
        <StravaCard integration={strava} isSubscriber={isSubscriber} />
      )}
      {sources.includes("health") && (
        <HealthCard integration={health} isSubscriber={isSubscriber} />
      )}
      <DefaultBikeCard />
      <Footnote
        icon={CopyCheck}
        text="A ride counts once, even if two devices recorded it or you also logged it yourself."
      />
    </Screen>
  );
}
