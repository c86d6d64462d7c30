import type { BikeRecords, Outcome, Ride } from "@detent/domain/records";
import type { RideDetails } from "@detent/domain/rides";
import { useState } from "react";

import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useAdapters } from "@/hooks/use-app";
import { useUser } from "@/hooks/use-records";

import { RideFields } from "./ride-fields";
import {
  buildRideFormValues,
  createRideFormSchema,
  readRideFormValues,
  resolveRideStart,
  type RideFormValues,
} from "./ride-form-values";

interface RideFormProps {
  records: BikeRecords;
  /** The ride to edit, as it was when the form opened. */
  ride?: Ride;
  onSubmit: (details: RideDetails, outcome: Outcome | null) => Promise<void>;
}

/** The screen of Log Ride and Edit Ride. */
export function RideForm({ records, ride, onSubmit }: RideFormProps) {
  const { getNow } = useAdapters();
  // Both are fixed while the form is open, so that neither time nor a sync changes what its values mean.
  const [openedAt] = useState(getNow);
  const [unit] = useState(useUser().unitsDistance);

  function submitValues(values: RideFormValues) {
    const { startAt } = resolveRideStart(records, values, openedAt);
    return onSubmit(readRideFormValues(values, { startAt, unit, ride }), values.outcome);
  }

  return (
    <Form
      initialValues={buildRideFormValues(unit, ride)}
      validationSchema={createRideFormSchema(unit, getNow, ride)}
      onSubmit={submitValues}
    >
      {({ values }) => (
        <Screen
          header={
            <StackHeader title={ride ? "Edit ride" : "Log ride"} subtitle={records.bike.name} />
          }
          footer={<SubmitButton label="Save ride" />}
        >
          <RideFields
            records={records}
            start={resolveRideStart(records, values, openedAt)}
            unit={unit}
            isNewRide={!ride}
          />
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
