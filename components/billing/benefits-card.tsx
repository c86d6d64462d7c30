import { RIDE_SOURCE_LABELS } from "@detent/domain/imports";
import { FREE_TUNES_PER_MONTH } from "@detent/domain/tune";
import Check from "lucide-react-native/icons/check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Footnote } from "@/components/ui/notice";
import { useImportSources } from "@/hooks/use-import-sources";

export function BenefitsCard() {
  const sourceLabels = useImportSources().map((source) => RIDE_SOURCE_LABELS[source]);
  return (
    <Card>
      <ListRow
        icon={SlidersHorizontal}
        iconColor="accent-text"
        title="Unlimited tunes"
        subtitle={`On every bike, instead of ${FREE_TUNES_PER_MONTH} a month`}
      />
      {sourceLabels.length > 0 && (
        <ListRow
          icon={RefreshCw}
          iconColor="accent-text"
          title="Automatic ride import"
          subtitle={`From ${sourceLabels.join(" or ")}, so service hours count themselves`}
        />
      )}
      <Footnote icon={Check} text="Baselines, ride logs and service reminders stay free." />
    </Card>
  );
}
