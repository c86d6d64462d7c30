import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, ScrollView, TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Room above the focused input for its label. */
const LABEL_MARGIN = 48;

/** A sheet's content. The keyboard shrinks it, and iOS does not keep the focused input in view by itself. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - LABEL_MARGIN }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
        {children}
      </View>
    </ScrollView>
  );
}
