import { useAnnouncement } from "@/hooks/use-announcement";

import { Text } from "./text";

export function ErrorText({ text, className }: { text: string; className?: string }) {
  useAnnouncement(text);
  return (
    <Text role="alert" variant="caption" color="danger" className={className}>
      {text}
    </Text>
  );
}
