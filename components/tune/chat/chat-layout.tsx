import type { TuneMessage } from "@detent/domain/records";
import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenFooter } from "@/components/ui/screen";

import { MessageBubble } from "./message-bubble";

interface ChatLayoutProps {
  /** The messages up to the user's last. */
  messages: readonly TuneMessage[];
  /** The reply to the user's last message. */
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

/** Scrolls to the top of the reply and not to the end, because a proposal can be taller than the screen. */
export function ChatLayout({ messages, children, footer }: ChatLayoutProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const replyOffsetRef = useRef(0);
  const scrollToReply = () => scrollViewRef.current?.scrollTo({ y: replyOffsetRef.current });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's safe area padding.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLayout={scrollToReply}
        onContentSizeChange={scrollToReply}
      >
        <View
          className="gap-3 px-5"
          onLayout={(event) => {
            replyOffsetRef.current = event.nativeEvent.layout.height;
            scrollToReply();
          }}
        >
          {messages.map((message, index) => (
            <MessageBubble key={index} message={message} />
          ))}
        </View>
        <View aria-live="polite" className="gap-3 px-5 pt-3">
          {children}
        </View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardAvoidingView>
  );
}
