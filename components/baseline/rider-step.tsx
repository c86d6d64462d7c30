import { baselineEndpoint, type BaselineRequest, type BaselineResponse } from "@detent/domain/api";
import {
  formatSuspensionName,
  joinDetails,
  type Bike,
  type Component,
  type Terrain,
} from "@detent/domain/records";
import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";

import { useAdviceRequest } from "@/components/consent/use-advice-request";
import { Button } from "@/components/ui/button";
import { ConnectionNotice } from "@/components/ui/connection-notice";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { readQuantityInput } from "@/components/ui/form/input-schemas";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { updateUserSettings } from "@/data/actions/user-actions";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useIsConnected } from "@/hooks/use-sync";

import { RiderFields } from "./rider-fields";
import { buildRiderFormValues, riderFormSchema, type RiderFormValues } from "./rider-form";

export type BaselineResult = BaselineRequest & BaselineResponse;

interface RiderStepProps {
  bike: Bike;
  /** Limits the baseline to one fork or shock. */
  component?: Component;
  initialTerrain: Terrain;
  onResult: (result: BaselineResult) => void;
}

export function RiderStep({ bike, component, initialTerrain, onResult }: RiderStepProps) {
  const { store, api } = useSession();
  const user = useUser();
  const isConnected = useIsConnected();
  const { sendAdviceRequest, consentSheet } = useAdviceRequest();

  async function requestBaseline({ weight, unitsWeight, style, terrain }: RiderFormValues) {
    const riderWeightKg = readQuantityInput(weight, unitsWeight, user.riderWeightKg);
    if (riderWeightKg === null) throw new Error("weight must be validated before the request");
    await updateUserSettings(store, { riderWeightKg, unitsWeight, style });

    const componentId = component?.id ?? null;
    const request = { bikeId: bike.id, componentId, riderWeightKg, style, terrain };
    const response = await sendAdviceRequest(() => api.callEndpoint(baselineEndpoint, request));
    if (response) onResult({ ...request, ...response });
  }

  const subtitle = joinDetails([bike.name, component && formatSuspensionName(component)]);
  return (
    <Form
      initialValues={buildRiderFormValues(user, initialTerrain)}
      validationSchema={riderFormSchema}
      onSubmit={requestBaseline}
    >
      {({ status }) => (
        <Screen
          header={<StackHeader title="Baseline" subtitle={subtitle} />}
          footer={
            <SubmitButton
              label={status === undefined ? "Get baseline" : "Try again"}
              icon={Gauge}
              isDisabled={!isConnected}
            />
          }
        >
          <AccentTitle title="How do you ride?" />
          {isConnected ? (
            <Text color="muted">
              You’ll get a starting point for your {component?.kind ?? "suspension"}: spring, sag
              and every click.
            </Text>
          ) : (
            <ConnectionNotice text="You can still enter your current settings." />
          )}
          <RiderFields />
          <Text variant="caption" className="mt-2">
            Already set up the way you like it?
          </Text>
          <Button
            label="Enter my current settings"
            variant="outline"
            onPress={() => router.replace(`/bikes/${bike.id}/edit-setup`)}
          />
          {consentSheet}
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
