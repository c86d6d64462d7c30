import type { ReactNode } from "react";

import { Button } from "./button";
import { Sheet } from "./sheet";

interface ConfirmSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = "Cancel",
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
