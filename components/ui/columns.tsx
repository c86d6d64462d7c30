import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useIsLargeText } from "@/hooks/use-font-scale";

/** In a row of its own, a child's flex class still sets its width and not its height. */
function renderRow(child: ReactNode) {
  return child && <View className="flex-row">{child}</View>;
}

/** Fields or cards side by side, in the ratio of their flex classes. Large text stacks them. */
export function Columns({ children, ...props }: Omit<ViewProps, "className">) {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? "gap-3" : "flex-row gap-3"} {...props}>
      {isStacked ? Children.map(children, renderRow) : children}
    </View>
  );
}
