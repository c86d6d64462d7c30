import { router, type ErrorBoundaryProps } from "expo-router";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

interface ErrorScreenProps {
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorScreen({ onRetry, children }: ErrorScreenProps) {
  return (
    <Screen>
      <EmptyState
        icon={Wrench}
        title="Something went wrong"
        text="This screen couldn’t be shown. Everything you saved is still there."
      >
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}

/** expo-router shows it in place of a screen that throws while rendering. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const returnToGarage = () => {
    router.dismissTo("/");
    void retry();
  };
  return (
    <ErrorScreen onRetry={() => void retry()}>
      <Button label="Back to the garage" variant="secondary" onPress={returnToGarage} />
    </ErrorScreen>
  );
}
