import SearchX from "lucide-react-native/icons/search-x";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { navigateBack } from "./navigation";
import { Screen } from "./screen";

/** Replaces a screen whose record no longer exists. `recordName` is the user's word: "bike", "ride". */
export function MissingRecordScreen({ recordName }: { recordName: string }) {
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={`This ${recordName} is gone`}
        text="It was deleted, here or on another device."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
