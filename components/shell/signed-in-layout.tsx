import { router } from "expo-router";
import { useEffect } from "react";

import { useApp } from "@/hooks/use-app";
import { useHealthImport } from "@/hooks/use-health-import";
import { useObservable } from "@/hooks/use-observable";
import { usePurchaseUpdates } from "@/hooks/use-purchase-updates";
import { useReminders } from "@/hooks/use-reminders";
import { SessionContext, useSession } from "@/hooks/use-session";
import { useAutomaticSync } from "@/hooks/use-sync";

import { AppStack } from "./app-stack";

/** The work that runs for as long as a user is signed in. It is a sibling of the stack, so its state renders no screen. */
function SessionEffects({ isRestored }: { isRestored: boolean }) {
  const { store } = useSession();
  useAutomaticSync();
  useReminders();
  useHealthImport();
  usePurchaseUpdates();

  useEffect(() => {
    const hasNoBikes = store.hasCompleteRecords && store.records.getValue().bikes.length === 0;
    if (!isRestored && hasNoBikes) router.push("/add-bike");
  }, [isRestored, store]);

  return null;
}

export function SignedInLayout() {
  const state = useObservable(useApp().sessionManager.state);
  if (state.status !== "signedIn") return null;
  return (
    <SessionContext value={state.session}>
      <AppStack />
      <SessionEffects isRestored={state.isRestored} />
    </SessionContext>
  );
}
