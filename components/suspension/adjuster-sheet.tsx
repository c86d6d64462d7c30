import {
  ADJUSTER_ROLE_DETAILS,
  formatAdjusterSetting,
  formatAdjusterTitle,
  formatAdjusterValue,
  isRotaryAdjuster,
} from "@detent/domain/adjusters";
import type { Adjuster } from "@detent/domain/records";
import type { AdjusterSetting } from "@detent/domain/setup";
import MapPin from "lucide-react-native/icons/map-pin";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Ruler from "lucide-react-native/icons/ruler";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useUser } from "@/hooks/use-records";

import { AdjusterDial } from "./adjuster-dial";
import { SettingMetric } from "./setting-metric";

const COUNTING_INSTRUCTIONS: Record<Adjuster["direction"], string> = {
  "from closed": "Turn it gently clockwise until it stops, then count back anticlockwise.",
  "from open": "Turn it gently anticlockwise until it stops, then count clockwise.",
  "from center": "Zero is the middle mark. Plus is clockwise, minus is anticlockwise.",
};

function getCountingInstruction({ role, direction }: Adjuster): string {
  return role === "preload"
    ? "Zero is where the spring is just held, with no play. Count clockwise from there."
    : COUNTING_INSTRUCTIONS[direction];
}

interface AdjusterSheetProps {
  setting: AdjusterSetting;
  onClose: () => void;
}

/** Explains an adjuster: what it does, where it is and how it is counted. */
export function AdjusterSheet({ setting, onClose }: AdjusterSheetProps) {
  const { unitsPressure } = useUser();
  const { adjuster } = setting;
  const minText = formatAdjusterValue(adjuster, adjuster.min, unitsPressure);
  const maxText = formatAdjusterSetting(adjuster, adjuster.max, unitsPressure);
  return (
    <Sheet
      title={formatAdjusterTitle(adjuster)}
      description={`${ADJUSTER_ROLE_DETAILS[adjuster.role].explanation}.`}
      onClose={onClose}
    >
      <Panel className="flex-row items-center gap-4">
        {isRotaryAdjuster(adjuster) && <AdjusterDial {...setting} size={96} />}
        <SettingMetric label="Set to" setting={setting} />
      </Panel>
      {adjuster.location ? <Footnote icon={MapPin} text={adjuster.location} /> : null}
      {isRotaryAdjuster(adjuster) && (
        <Footnote icon={RotateCw} text={getCountingInstruction(adjuster)} />
      )}
      <Footnote
        icon={Ruler}
        text={`${adjuster.isEstimate ? "Estimated range" : "Range"}: ${minText} to ${maxText}.`}
      />
      <Button label="Got it" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
