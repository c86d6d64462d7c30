import { hasActiveSubscription } from "@detent/domain/records";
import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { ListRow } from "@/components/ui/list-row";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

import { summarizeIntegrations } from "./import-messages";

/** Opens Integrations. Its subtitle tells the user when imports have stopped. */
export function IntegrationsRow() {
  const { user, integrations } = useAccountRecords();
  const isSubscriber = hasActiveSubscription(user, useNow());
  return (
    <ListRow
      icon={RefreshCw}
      title="Integrations"
      subtitle={summarizeIntegrations(integrations, isSubscriber)}
      onPress={() => router.push("/integrations")}
    />
  );
}
