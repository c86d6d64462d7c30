import Trash from "lucide-react-native/icons/trash";
import { object, string } from "yup";

import { ManageSubscriptionRow } from "@/components/billing/manage-subscription-row";
import { STORES } from "@/components/billing/stores";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { TextField } from "@/components/ui/form/text-field";
import { StackHeader } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { deleteAccount } from "@/data/actions/account-actions";
import { useApp } from "@/hooks/use-app";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { DeletionSummaryCard } from "./deletion-summary-card";
import { ExportCard } from "./export-card";

/** Ignores case and spaces, which a phone's keyboard can change. */
function isConfirmed(input = ""): boolean {
  return input.trim().toUpperCase() === "DELETE";
}

const confirmationFormSchema = object({
  confirmation: string().test("confirmation", "Type the word DELETE to go ahead", isConfirmed),
});

export function DeleteAccountScreen() {
  const { adapters, sessionManager } = useApp();
  const { api } = useSession();
  const { email, subscriptionStore } = useUser();
  const { showToast } = useToast();
  const storeLabel = STORES[subscriptionStore ?? adapters.storeBilling.storeName].label;

  async function submitDeletion() {
    await deleteAccount(api, sessionManager);
    showToast({ text: "Your account has been deleted", tone: "success" });
  }

  return (
    <Form
      initialValues={{ confirmation: "" }}
      validationSchema={confirmationFormSchema}
      onSubmit={submitDeletion}
    >
      {({ values }) => (
        <Screen
          header={<StackHeader title="Delete account" subtitle={email} />}
          footer={
            <SubmitButton
              label="Delete my account"
              variant="danger"
              icon={Trash}
              isDisabled={!isConfirmed(values.confirmation)}
            />
          }
        >
          <DeletionSummaryCard />
          <Notice
            tone={subscriptionStore ? "warning" : "info"}
            title="This doesn’t cancel a subscription"
            text={`If you pay for Detent Pro, cancel it in ${storeLabel}, or you’ll keep being charged.`}
          >
            {subscriptionStore && <ManageSubscriptionRow storeName={subscriptionStore} />}
          </Notice>
          <TextField
            name="confirmation"
            label="Type DELETE to confirm"
            hint="This can’t be undone."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <ExportCard title="Keep a copy first" />
        </Screen>
      )}
    </Form>
  );
}
