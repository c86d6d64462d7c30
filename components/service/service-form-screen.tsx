import { useFormikContext } from "formik";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { SubmitButton } from "@/components/ui/form/form";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";

interface Deletion {
  verb: "Delete" | "Remove";
  description: string;
  /** True once the edited record no longer exists. */
  isDeleted: boolean;
  onDelete: () => Promise<void>;
}

function DeleteButton({ recordName, deletion }: { recordName: string; deletion: Deletion }) {
  const { setSubmitting } = useFormikContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteAction = useAction(deletion.onDelete);

  function confirmDeletion() {
    setIsSheetOpen(false);
    // While the form is submitting, neither DiscardGuard nor MissingRecordScreen interrupts the exit.
    setSubmitting(true);
    deleteAction.mutate(undefined, {
      onSuccess: navigateBack,
      onError: () => setSubmitting(false),
    });
  }

  return (
    <>
      <Button
        label={`${deletion.verb} ${recordName}`}
        icon={Trash}
        variant="danger"
        className="mt-3"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={`${deletion.verb} this ${recordName}?`}
          description={deletion.description}
          confirmLabel={deletion.verb}
          onConfirm={confirmDeletion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface ServiceFormScreenProps {
  header: ReactNode;
  /** The user's word: "task", "service". */
  recordName: string;
  /** Absent for a new record. */
  deletion?: Deletion;
  children: ReactNode;
}

/** The frame of the task and visit forms. It must be inside a Form. */
export function ServiceFormScreen({
  header,
  recordName,
  deletion,
  children,
}: ServiceFormScreenProps) {
  const { isSubmitting } = useFormikContext();
  if (deletion?.isDeleted && !isSubmitting) return <MissingRecordScreen recordName={recordName} />;
  return (
    <Screen header={header} footer={<SubmitButton label={`Save ${recordName}`} />}>
      {children}
      {deletion && <DeleteButton recordName={recordName} deletion={deletion} />}
      <DiscardGuard />
    </Screen>
  );
}
