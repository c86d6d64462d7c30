import { TEXT_LIMITS, type Setup } from "@detent/domain/records";
import { useState } from "react";
import { View } from "react-native";
import { object } from "yup";

import { Chip } from "@/components/ui/chip";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { createTextInputSchema } from "@/components/ui/form/input-schemas";
import { TextField } from "@/components/ui/form/text-field";
import { Sheet } from "@/components/ui/sheet";
import { renameSetup } from "@/data/actions/setup-history-actions";
import { useSession } from "@/hooks/use-session";

const SUGGESTED_NAMES = ["Home trails", "Bike park", "Wet roots", "Race day"];
const nameFormSchema = object({ name: createTextInputSchema(TEXT_LIMITS.name) });

interface RenameSetupSheetProps {
  setup: Setup;
  onClose: () => void;
}

export function RenameSetupSheet({ setup, onClose }: RenameSetupSheetProps) {
  const { store } = useSession();
  const [originalSetup] = useState(setup);

  async function saveName({ name }: { name: string }) {
    await renameSetup(store, originalSetup, name);
    onClose();
  }

  return (
    <Form
      initialValues={{ name: originalSetup.name ?? "" }}
      validationSchema={nameFormSchema}
      onSubmit={saveName}
    >
      {({ setFieldValue, submitForm }) => (
        <Sheet title="Name this setup" onClose={onClose}>
          <TextField
            name="name"
            label="Name"
            hint={originalSetup.name === null ? undefined : "Clear it to remove the name."}
            onSubmitEditing={() => void submitForm()}
          />
          <View className="flex-row flex-wrap gap-2">
            {SUGGESTED_NAMES.map((name) => (
              <Chip key={name} label={name} onPress={() => void setFieldValue("name", name)} />
            ))}
          </View>
          <SubmitButton label="Save name" />
        </Sheet>
      )}
    </Form>
  );
}
