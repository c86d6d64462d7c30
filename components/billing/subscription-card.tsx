import {
  countRemainingTunes,
  formatTuneResetDate,
  FREE_TUNES_PER_MONTH,
} from "@detent/domain/tune";
import { formatDate } from "@detent/domain/units";
import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useImportSources } from "@/hooks/use-import-sources";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";

import { ManageSubscriptionRow } from "./manage-subscription-row";
import { useIsStoreConfigured } from "./use-is-store-configured";

export function SubscriptionCard() {
  const user = useUser();
  const now = useNow();
  const isStoreConfigured = useIsStoreConfigured();
  const hasImportSource = useImportSources().length > 0;
  const remainingCount = countRemainingTunes(user, now);
  // A former subscriber keeps the link, because a failed payment is fixed in the store.
  const manageRow = user.subscriptionStore && (
    <ManageSubscriptionRow storeName={user.subscriptionStore} />
  );

  if (remainingCount !== null) {
    return (
      <Card>
        <CardHeader title="Free plan" />
        <ListRow
          icon={SlidersHorizontal}
          title={`${remainingCount} of ${FREE_TUNES_PER_MONTH} tunes left`}
          subtitle={`Resets on ${formatTuneResetDate(now)}`}
        />
        {manageRow}
        {isStoreConfigured !== false && (
          <Button label="Get Detent Pro" size="compact" onPress={() => router.push("/paywall")} />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title="Detent Pro">
        <Badge label="Active" tone="success" />
      </CardHeader>
      {user.subscriptionExpiresAt && (
        <ListRow
          icon={SlidersHorizontal}
          iconColor="accent-text"
          title={hasImportSource ? "Unlimited tunes and import" : "Unlimited tunes"}
          subtitle={`This period runs to ${formatDate(user.subscriptionExpiresAt, now)}`}
        />
      )}
      {manageRow}
    </Card>
  );
}
