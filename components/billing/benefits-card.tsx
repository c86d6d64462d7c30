import { FREE_TUNES_PER_MONTH } from "@detent/domain/tune";
import Check from "lucide-react-native/icons/check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Footnote } from "@/components/ui/notice";
import { useAdapters } from "@/hooks/use-app";
import { useServerConfig } from "@/hooks/use-server-config";

/** Promises only the import sources that this device and this server have. */
export function BenefitsCard() {
  const { health } = useAdapters();
  const hasStrava = useServerConfig().data?.hasStrava;
  const importSources = [hasStrava && "Strava", health && "Apple Health"].filter(Boolean);
  return (
    <Card>
      <ListRow
        icon={SlidersHorizontal}
        iconColor="accent-text"
        title="Unlimited tunes"
        subtitle={`On every bike, instead of ${FREE_TUNES_PER_MONTH} a month`}
      />
      {importSources.length > 0 && (
        <ListRow
          icon={RefreshCw}
          iconColor="accent-text"
          title="Automatic ride import"
          subtitle={`From ${importSources.join(" or ")}, so service hours count themselves`}
        />
      )}
      <Footnote icon={Check} text="Baselines, ride logs and service reminders stay free." />
    </Card>
  );
}
