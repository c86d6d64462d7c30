import { ADJUSTER_ROLE_DETAILS, formatAdjusterTitle } from "@detent/domain/adjusters";
import { isCountableAdjuster } from "@detent/domain/bikes";
import type { Adjuster } from "@detent/domain/records";
import MapPin from "lucide-react-native/icons/map-pin";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { Panel } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField, TextField } from "@/components/ui/form/text-field";
import { ListRow } from "@/components/ui/list-row";
import { Footnote } from "@/components/ui/notice";
import { buildOptions } from "@/components/ui/options";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { getAdjusterColor } from "./adjuster-dial";
import {
  buildRangeFormValues,
  createRangeFormSchema,
  formatUnitLabel,
  hasEditableMin,
  readRangeFormValues,
  type RangeFormValues,
} from "./adjuster-range-form";

const UNIT_OPTIONS = buildOptions({ clicks: "Clicks", turns: "Turns", positions: "Lever" });
const DIRECTION_OPTIONS = buildOptions<Adjuster["direction"]>({
  "from closed": "Closed",
  "from open": "Open",
  "from center": "Centre zero",
});

function CountFields({ adjuster }: { adjuster: Adjuster }) {
  const { unit } = adjuster;
  const color = getAdjusterColor(adjuster);
  return (
    <>
      <Panel>
        <ListRow
          icon={RotateCw}
          iconColor={color}
          title="1. Turn it clockwise"
          subtitle="Gently, until it stops."
        />
        <ListRow
          icon={RotateCcw}
          iconColor={color}
          title="2. Count back anticlockwise"
          subtitle={`Count the ${unit} until it stops again.`}
        />
      </Panel>
      <NumberField name="max" label="You counted" unit={unit} />
    </>
  );
}

function LimitFields({ unit }: Pick<Adjuster, "unit">) {
  const unitLabel = formatUnitLabel(unit, useUser().unitsPressure);
  return (
    <>
      <Columns>
        {hasEditableMin(unit) && (
          <NumberField name="min" label="Lowest" unit={unitLabel} className="flex-1" />
        )}
        <NumberField name="max" label="Highest" unit={unitLabel} className="flex-1" />
      </Columns>
      <Text variant="caption">
        Go by the maker’s manual or the sticker on the part. Advice never goes beyond this.
      </Text>
    </>
  );
}

function RangeFields({ adjuster }: { adjuster: Adjuster }) {
  if (isCountableAdjuster(adjuster)) return <CountFields adjuster={adjuster} />;
  if (adjuster.unit !== "positions") return <LimitFields unit={adjuster.unit} />;
  return (
    <TextField
      name="positionLabels"
      label="Positions"
      placeholder="Open, Medium, Firm"
      hint="Softest or fastest first, with commas between them."
    />
  );
}

interface AdjusterRangeSheetProps {
  adjuster: Adjuster;
  onConfirm: (adjuster: Adjuster) => void;
  onClose: () => void;
}

/** Guides the user through counting a dial, naming a lever's positions or entering limits. */
export function AdjusterRangeSheet({ adjuster, onConfirm, onClose }: AdjusterRangeSheetProps) {
  const { unitsPressure } = useUser();
  const { group, explanation } = ADJUSTER_ROLE_DETAILS[adjuster.role];
  const hasEditableScale = group !== "spring" && adjuster.role !== "climbSwitch";

  function confirmRange(values: RangeFormValues): Promise<void> {
    onConfirm(readRangeFormValues(adjuster, values, unitsPressure));
    onClose();
    return Promise.resolve();
  }

  return (
    <Sheet title={formatAdjusterTitle(adjuster)} description={`${explanation}.`} onClose={onClose}>
      <Form
        initialValues={buildRangeFormValues(adjuster, unitsPressure)}
        validationSchema={createRangeFormSchema(unitsPressure)}
        onSubmit={confirmRange}
      >
        {({ values: { unit } }) => (
          <>
            {adjuster.location ? <Footnote icon={MapPin} text={adjuster.location} /> : null}
            {hasEditableScale && (
              <SelectField name="unit" label="Type" control="segments" options={UNIT_OPTIONS} />
            )}
            <RangeFields adjuster={{ ...adjuster, unit }} />
            {hasEditableScale && unit !== "positions" && (
              <SelectField
                name="direction"
                label="Settings count from"
                control="segments"
                options={DIRECTION_OPTIONS}
              />
            )}
            <SubmitButton label="Confirm range" />
          </>
        )}
      </Form>
    </Sheet>
  );
}
