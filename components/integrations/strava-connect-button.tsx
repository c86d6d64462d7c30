import { ApiError, hasApiErrorCode } from "@detent/domain/api";
import { ActivityIndicator, Pressable } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/data/error-messages";

const BRAND_COLORS = { background: "#FC5200", content: "#FFFFFF" };
const LABEL = "Connect with Strava";

function getConnectErrorMessage(error: Error): string {
  if (error instanceof ApiError && error.field === "scope")
    return "Detent can’t see your rides. Connect again and leave the box about your activities ticked.";
  if (hasApiErrorCode(error, "invalid_state"))
    return "That’s a different Strava account. Disconnect the earlier one first.";
  return getErrorMessage(error);
}

interface StravaConnectButtonProps {
  isLoading: boolean;
  isDisabled: boolean;
  /** The failure of the previous attempt. */
  error: Error | null;
  onPress: () => void;
}

/** Strava's brand rules fix the label, the colours and the height of 48. */
export function StravaConnectButton({
  isLoading,
  isDisabled,
  error,
  onPress,
}: StravaConnectButtonProps) {
  return (
    <>
      {error && <Notice tone="danger" text={getConnectErrorMessage(error)} />}
      <Pressable
        role="button"
        aria-label={LABEL}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={{ backgroundColor: BRAND_COLORS.background }}
        className={mergeClassNames(
          "min-h-12 flex-row items-center justify-center gap-2 rounded-md px-4 active:opacity-70",
          isDisabled && "opacity-40",
        )}
      >
        {isLoading && <ActivityIndicator color={BRAND_COLORS.content} />}
        {/* White on this orange has the contrast for large bold text only. */}
        <Text
          variant="heading"
          className="shrink text-center"
          style={{ color: BRAND_COLORS.content }}
        >
          {LABEL}
        </Text>
      </Pressable>
    </>
  );
}
