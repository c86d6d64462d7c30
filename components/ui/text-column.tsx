import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/hooks/use-font-scale";

interface TextColumnProps {
  /** Fits the column's longest word at the default text size. */
  minWidth: number;
  children: ReactNode;
}

/** Fills a wrapping row, and takes a line of its own when large text would break a word. */
export function TextColumn({ minWidth, children }: TextColumnProps) {
  const flexBasis = minWidth * useFontScale();
  // It must not shrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  return (
    <View className="max-w-full grow" style={{ flexBasis }}>
      {children}
    </View>
  );
}
