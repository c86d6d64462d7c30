import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { useThemeColors } from "@/hooks/use-theme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = "foreground", size = 20 }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
