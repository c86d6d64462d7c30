import * as SwitchPrimitive from "@rn-primitives/switch";
import { View } from "react-native";

import { mergeClassNames } from "./class-names";

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={isOn}
      onCheckedChange={onChange}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "h-8 w-[52px] justify-center rounded-full px-1",
          isOn ? "items-end bg-accent" : "items-start bg-border",
        )}
      >
        <SwitchPrimitive.Thumb
          className={mergeClassNames("h-6 w-6 rounded-full", isOn ? "bg-on-accent" : "bg-muted")}
        />
      </View>
    </SwitchPrimitive.Root>
  );
}
