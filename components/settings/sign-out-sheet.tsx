import { formatCount } from "@detent/domain/units";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { signOut } from "@/data/actions/account-actions";
import { useAction } from "@/hooks/use-action";
import { useApp } from "@/hooks/use-app";
import { useObservable } from "@/hooks/use-observable";
import { useSession } from "@/hooks/use-session";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { sessionManager } = useApp();
  const { api, store } = useSession();
  const { pendingMutations, rejectedMutations } = useObservable(store.outbox.state);
  const unsyncedCount = pendingMutations.length + rejectedMutations.length;
  const signOutAction = useAction(() => signOut(api, sessionManager));

  return (
    <ConfirmSheet
      title="Sign out?"
      description="Your bikes and rides leave this phone and its reminders stop. Everything that has synced comes back when you sign in."
      confirmLabel={unsyncedCount > 0 ? "Sign out anyway" : "Sign out of this phone"}
      cancelLabel="Stay signed in"
      isLoading={signOutAction.isPending}
      onConfirm={signOutAction.mutate}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsyncedCount, "change")} not synced`}
          text="Signing out now loses what is only on this phone."
        />
      )}
    </ConfirmSheet>
  );
}
