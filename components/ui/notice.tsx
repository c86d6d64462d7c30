import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/use-announcement";

import { mergeClassNames } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";

const NOTICE_TONES = {
  info: { className: "border-border", color: "muted", icon: Info },
  success: { className: "border-success/40", color: "success", icon: CircleCheck },
  warning: { className: "border-warning/40", color: "warning", icon: TriangleAlert },
  danger: { className: "border-danger/40", color: "danger", icon: CircleAlert },
} satisfies Record<string, { className: string; color: ColorName; icon: LucideIcon }>;

interface NoticeProps {
  text: string;
  title?: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: LucideIcon;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** A boxed message: an error, a warning or a state that the user can act on. */
export function Notice({ text, title, tone = "info", icon, children }: NoticeProps) {
  const toneStyle = NOTICE_TONES[tone];
  const isError = tone === "danger";
  useAnnouncement(isError ? (title ?? text) : null);
  return (
    <View
      className={mergeClassNames("gap-3 rounded-xl border bg-surface p-3", toneStyle.className)}
    >
      <View
        accessible
        role={isError ? "alert" : undefined}
        aria-live={isError ? "off" : "polite"}
        className="flex-row gap-2.5"
      >
        <Icon icon={icon ?? toneStyle.icon} color={toneStyle.color} />
        <View className="flex-1">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant={title ? "caption" : "body"}>{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

interface FootnoteProps {
  icon: LucideIcon;
  text: string;
  iconColor?: ColorName;
}

/** A muted line with an icon, at the foot of a card. */
export function Footnote({ icon, text, iconColor = "muted" }: FootnoteProps) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} color={iconColor} size={16} />
      </View>
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
