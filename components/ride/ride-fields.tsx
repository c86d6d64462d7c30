import { TERRAIN_LABELS, type BikeRecords } from "@detent/domain/records";
import { formatDefaultRideTitle, type DefaultStart } from "@detent/domain/rides";
import { findSetupAt } from "@detent/domain/setup";
import { findOpenTrialAt } from "@detent/domain/trials";
import { ELEVATION_UNITS, formatDuration, type DistanceUnit } from "@detent/domain/units";
import { useFormikContext } from "formik";

import { Columns } from "@/components/ui/columns";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField, TextField } from "@/components/ui/form/text-field";
import { buildOptions } from "@/components/ui/options";

import { FeelControl, OutcomeControl } from "./rating-controls";
import { readDurationInput, type RideFormValues } from "./ride-form-values";
import { RideSetupRow } from "./ride-setup-row";
import { RideStartFields } from "./ride-start-fields";

const TERRAIN_OPTIONS = buildOptions({ none: "Not set", ...TERRAIN_LABELS });

interface RideFieldsProps {
  records: BikeRecords;
  start: DefaultStart;
  unit: DistanceUnit;
  /** A saved ride's outcome is edited on Ride Detail. */
  isNewRide: boolean;
}

export function RideFields({ records, start, unit, isNewRide }: RideFieldsProps) {
  const { values, setFieldValue } = useFormikContext<RideFormValues>();
  const durationSec = readDurationInput(values.duration);
  return (
    <>
      <TextField
        name="title"
        label="Title"
        placeholder={formatDefaultRideTitle(start.startAt)}
        returnKeyType="next"
      />
      <Columns>
        <TextField
          name="duration"
          label="Duration"
          hint={
            durationSec === null ? "Like 1:30 or 45 min" : `That’s ${formatDuration(durationSec)}`
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          className="flex-1"
        />
        <SelectField
          name="terrain"
          label="Terrain"
          control="picker"
          options={TERRAIN_OPTIONS}
          className="flex-1"
        />
      </Columns>
      <RideStartFields {...start} />
      <RideSetupRow
        records={records}
        setup={findSetupAt(records, start.startAt)}
        subtitle="Setup for this ride"
      />
      {isNewRide && findOpenTrialAt(records, start.startAt) && (
        <OutcomeControl
          value={values.outcome}
          onChange={(outcome) =>
            void setFieldValue("outcome", outcome === values.outcome ? null : outcome)
          }
        />
      )}
      <FeelControl value={values.feel} onChange={(feel) => void setFieldValue("feel", feel)} />
      <Columns>
        <NumberField
          name="distance"
          label="Distance"
          unit={unit}
          returnKeyType="next"
          className="flex-1"
        />
        <NumberField
          name="elevation"
          label="Elevation"
          unit={ELEVATION_UNITS[unit]}
          returnKeyType="next"
          className="flex-1"
        />
      </Columns>
      <TextField
        name="notes"
        label="Notes"
        placeholder="Conditions, tyres, what stood out"
        multiline
      />
    </>
  );
}
