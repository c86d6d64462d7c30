import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "./class-names";
import { Text } from "./text";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames(
        "gap-3 rounded-2xl border border-border bg-surface p-4",
        className,
      )}
      {...props}
    />
  );
}

/** A raised area inside a card or a sheet. */
export function Panel({ className, ...props }: ViewProps) {
  return (
    <View className={mergeClassNames("gap-2 rounded-xl bg-raised p-3", className)} {...props} />
  );
}

interface CardHeaderProps {
  title: string;
  /** Muted text at the end of the row. */
  detail?: string;
  /** A badge or a button at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ title, detail, children }: CardHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" className="shrink">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
