import type { Ride } from "@detent/domain/records";
import { openURL } from "expo-linking";
import Heart from "lucide-react-native/icons/heart";
import Route from "lucide-react-native/icons/route";
import { Pressable, View } from "react-native";

import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";

const STRAVA_ACTIVITY_URL = "https://www.strava.com/activities/";

/** An imported ride's attribution. Strava's brand rules fix both texts and the link's emphasis. */
export function RideSource({ ride: { source, externalId } }: { ride: Ride }) {
  if (source === "manual" || externalId === null) return null;
  if (source === "health") return <Footnote icon={Heart} text="From Apple Health" />;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Footnote icon={Route} text="Powered by Strava" />
      </View>
      <Pressable
        role="link"
        onPress={() => void openURL(STRAVA_ACTIVITY_URL + encodeURIComponent(externalId))}
        className="min-h-11 justify-center active:opacity-70"
      >
        <Text variant="strong" className="underline">
          View on Strava
        </Text>
      </Pressable>
    </View>
  );
}
