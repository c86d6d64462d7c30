import { openBrowserAsync } from "expo-web-browser";
import { Pressable, View } from "react-native";

import { useServerConfig } from "@/hooks/use-server-config";

import { Text } from "./text";

function LegalLink({ label, url }: { label: string; url: string }) {
  return (
    <Pressable
      role="link"
      onPress={() => void openBrowserAsync(url)}
      className="min-h-11 justify-center px-3 active:opacity-70"
    >
      <Text variant="caption" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

/** It keeps its height while the server's configuration loads, so that nothing moves under a tap. */
export function LegalLinks() {
  const config = useServerConfig().data;
  return (
    <View className="min-h-11 flex-row flex-wrap justify-center">
      {config && <LegalLink label="Terms of use" url={config.termsUrl} />}
      {config && <LegalLink label="Privacy policy" url={config.privacyUrl} />}
    </View>
  );
}
