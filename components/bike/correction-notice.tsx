import { formatAdjusterTitle, lowercaseFirstWord } from "@detent/domain/adjusters";
import {
  formatAdjusterRange,
  listDiscardedRanges,
  type ComponentFields,
} from "@detent/domain/bikes";
import type { Adjuster, Component } from "@detent/domain/records";
import type { AdjusterSetting } from "@detent/domain/setup";

import { Notice } from "@/components/ui/notice";
import { useUser } from "@/hooks/use-records";

function formatName(adjuster: Adjuster): string {
  return lowercaseFirstWord(formatAdjusterTitle(adjuster));
}

interface CorrectionNoticeProps {
  original: Component;
  fields: ComponentFields;
  replacementSettings: readonly AdjusterSetting[];
}

/** Says which of the user's ranges and settings do not carry over to the corrected details. */
export function CorrectionNotice({ original, fields, replacementSettings }: CorrectionNoticeProps) {
  const { unitsPressure } = useUser();
  const rangeTexts = listDiscardedRanges(original, fields).map(
    (adjuster) =>
      `${formatName(adjuster)} (${lowercaseFirstWord(formatAdjusterRange(adjuster, unitsPressure))})`,
  );
  const settingNames = replacementSettings.map(({ adjuster }) => formatName(adjuster));
  return (
    <>
      {rangeTexts.length > 0 && (
        <Notice
          tone="warning"
          title="Some of your ranges no longer fit"
          text={`Saving drops what you entered for ${rangeTexts.join(", ")}.`}
        />
      )}
      {settingNames.length > 0 && (
        <Notice
          title="Your setup changes too"
          text={`It gets a new value for ${settingNames.join(", ")}. You’ll check it against your bike next.`}
        />
      )}
    </>
  );
}
