import {
  calculateCarriedHours,
  previewStravaRemoval,
  type AffectedServiceItem,
} from "@detent/domain/imports";
import { formatComponentName, joinDetails, NUMBER_LIMITS } from "@detent/domain/records";
import { formatNumber, readNumberInput } from "@detent/domain/units";
import { useState } from "react";
import { View } from "react-native";
import { array, object } from "yup";

import { Button } from "@/components/ui/button";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { createNumberInputSchema } from "@/components/ui/form/input-schemas";
import { NumberField } from "@/components/ui/form/text-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { disconnectStrava } from "@/data/actions/import-actions";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { describeStravaRemoval } from "./import-messages";

const formSchema = object({
  hours: array(
    createNumberInputSchema({
      range: NUMBER_LIMITS.priorHours,
      unitLabel: "hours",
      requiredMessage: "Enter the hours so far",
    }),
  ),
});

function formatHoursInput(item: AffectedServiceItem): string {
  return formatNumber(item.hoursSinceLast, 1);
}

/** Untouched input returns the exact hours, so that rounding cannot change the item's status. */
function readHoursInput(item: AffectedServiceItem, input = ""): number {
  return input === formatHoursInput(item) ? item.hoursSinceLast : (readNumberInput(input) ?? 0);
}

export function DisconnectStravaSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { showToast } = useToast();
  const [preview] = useState(() =>
    previewStravaRemoval(session.store.records.getValue(), session.store.createPatchContext()),
  );
  const items = preview.affectedItems;

  async function submitHours({ hours }: { hours: string[] }) {
    const serviceItems = items.map((item, index) =>
      calculateCarriedHours(item, readHoursInput(item, hours[index])),
    );
    await disconnectStrava(session, serviceItems);
    onClose();
    showToast({ text: "Strava is disconnected and its data is removed", tone: "success" });
  }

  return (
    <Sheet
      title="Disconnect Strava?"
      description={describeStravaRemoval(preview)}
      onClose={onClose}
    >
      <Form
        initialValues={{ hours: items.map(formatHoursInput) }}
        validationSchema={formSchema}
        onSubmit={submitHours}
      >
        <>
          {items.length > 0 && (
            <View>
              <Text variant="strong">Confirm your hours so far</Text>
              <Text variant="caption">They keep counting until each part’s next service.</Text>
            </View>
          )}
          {items.map(({ bike, component, serviceItem }, index) => (
            <NumberField
              key={serviceItem.id}
              name={`hours.${index}`}
              label={joinDetails([bike.name, formatComponentName(component), serviceItem.task])}
              unit="h"
            />
          ))}
          <SubmitButton label="Disconnect" variant="danger" />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      </Form>
    </Sheet>
  );
}
