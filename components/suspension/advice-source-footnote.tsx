import type { AdviceSource } from "@detent/domain/records";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Sparkles from "lucide-react-native/icons/sparkles";

import { Footnote } from "@/components/ui/notice";

const SOURCE_FOOTNOTES: Record<AdviceSource, { icon: LucideIcon; text: string }> = {
  rules: { icon: BookOpen, text: "From Detent’s built-in rules." },
  languageModel: { icon: Sparkles, text: "From an AI model, kept within your adjusters’ limits." },
};

export function AdviceSourceFootnote({ adviceSource }: { adviceSource: AdviceSource }) {
  return <Footnote {...SOURCE_FOOTNOTES[adviceSource]} />;
}
