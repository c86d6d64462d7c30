import type { BikeRecords } from "@detent/domain/records";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";

import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import { updateBike } from "@/data/actions/bike-actions";
import { useRouteBike } from "@/hooks/use-route-bike";
import { useSession } from "@/hooks/use-session";

import { BikeDetailFields } from "./bike-detail-fields";
import {
  bikeFormSchema,
  buildBikeFormValues,
  readBikeFields,
  type BikeFormValues,
} from "./bike-form";
import { ComponentListCard } from "./component-list-card";

function BikeEditor({ records }: { records: BikeRecords }) {
  const { store } = useSession();
  const [original] = useState(records.bike);

  async function saveBike(values: BikeFormValues) {
    await updateBike(store, original, readBikeFields(values));
    navigateBack();
  }

  return (
    <Form
      initialValues={buildBikeFormValues(original)}
      validationSchema={bikeFormSchema}
      onSubmit={saveBike}
    >
      <Screen
        header={<StackHeader title="Edit bike" subtitle={original.name} />}
        footer={<SubmitButton label="Save bike" icon={Check} />}
      >
        <BikeDetailFields />
        <ComponentListCard records={records} />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}

export function EditBikeScreen() {
  const records = useRouteBike();
  return records ? <BikeEditor records={records} /> : <MissingRecordScreen recordName="bike" />;
}
