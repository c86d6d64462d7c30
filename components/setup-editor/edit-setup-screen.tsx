import {
  COMPONENT_KIND_LABELS,
  formatSuspensionName,
  listInstalledSuspension,
  type BikeRecords,
} from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";

import { Card, CardHeader } from "@/components/ui/card";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { applySettings } from "@/data/actions/adjuster-setting-actions";
import { useUser } from "@/hooks/use-records";
import { useRouteBike } from "@/hooks/use-route-bike";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { SettingPanel } from "./setting-panel";
import {
  buildSetupFormValues,
  createSetupFormSchema,
  listEditedSettings,
  type SetupFormValues,
} from "./setup-form";

function SetupEditor({ records }: { records: BikeRecords }) {
  const { store } = useSession();
  const { showToast } = useToast();
  const user = useUser();
  const [initialValues] = useState(() => buildSetupFormValues(records, user));
  const hasMissingValues = initialValues.settings.some(({ storedValue }) => storedValue === null);

  async function saveSetup(values: SetupFormValues) {
    const settings = listEditedSettings(values, user.unitsPressure);
    await applySettings(store, records, "manual", settings);
    if (settings.length > 0) showToast({ text: "Setup saved", tone: "success" });
    navigateBack();
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={createSetupFormSchema(user.unitsPressure)}
      onSubmit={saveSetup}
    >
      <Screen
        header={<StackHeader title="Edit setup" subtitle={records.bike.name} />}
        footer={<SubmitButton label="Save setup" icon={Check} />}
      >
        {hasMissingValues && (
          <Notice text="Set each one to where it is on your bike. Count as you turn a dial to where its count starts, then turn it back. Closed is fully clockwise, open is fully anticlockwise." />
        )}
        {findOpenTrial(records) && (
          <Notice text="A tune is on trial. Saving a change ends the trial." />
        )}
        {listInstalledSuspension(records.components).map((component) => (
          <Card key={component.id} className="gap-2 p-3">
            <CardHeader
              title={COMPONENT_KIND_LABELS[component.kind]}
              detail={formatSuspensionName(component)}
            />
            {initialValues.settings.map(
              ({ componentId }, index) =>
                componentId === component.id && (
                  <SettingPanel key={index} name={`settings[${index}]`} component={component} />
                ),
            )}
          </Card>
        ))}
        <DiscardGuard />
      </Screen>
    </Form>
  );
}

export function EditSetupScreen() {
  const records = useRouteBike();
  return records ? <SetupEditor records={records} /> : <MissingRecordScreen recordName="bike" />;
}
