import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

interface TextColumnProps {
  /** Fits the column's longest word at the default text size. */
  minWidth: number;
  children: ReactNode;
}

/** Fills a wrapping row, and takes a line of its own when large text would break a word. */
export function TextColumn({ minWidth, children }: TextColumnProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="shrink grow" style={{ flexBasis: minWidth * fontScale }}>
      {children}
    </View>
  );
}
