import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useFormikContext } from "formik";
import { useState } from "react";

import { ConfirmSheet } from "../confirm-sheet";

/** Inside a Form that fills a screen: asks before the back button or a swipe discards its edits. */
export function DiscardGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      description="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
