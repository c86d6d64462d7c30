import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { Keyboard, Modal, Pressable, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QUICK_SPRING } from "@/constants/motion";

import { SheetScrollView } from "./sheet-scroll-view";
import { Text } from "./text";
import { ThemeView } from "./theme-view";
import { ToastOutlet } from "./toast";

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** A muted paragraph below the title. */
  description?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet for a short task. It is open while it is mounted. iOS presents one modal at a
 * time, so a task with several steps changes the content of one sheet.
 */
export function Sheet({ title, description, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // A modal covers every screen, including one that a notification or a link opens above its own.
  const isScreenFocused = useIsFocused();
  const translateY = useSharedValue(useWindowDimensions().height);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withSpring(0, QUICK_SPRING)), [translateY]);
  // Otherwise iOS reopens the keyboard when the sheet closes.
  useEffect(() => Keyboard.dismiss(), []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      translateY.set(withSpring(0, QUICK_SPRING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeView>
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, justifyContent: "flex-end", paddingTop: insets.top + 44 }}
          >
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onClose}
              className="absolute inset-0 bg-black/60"
            />
            <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
              <View onAccessibilityEscape={onClose} className="shrink rounded-t-3xl bg-surface">
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="gap-3 px-5 pb-2 pt-2.5">
                    <View className="h-1 w-10 self-center rounded-full bg-border" />
                    <Text role="heading" variant="number" numberOfLines={3}>
                      {title}
                    </Text>
                  </View>
                </GestureDetector>
                <SheetScrollView>
                  {description ? <Text color="muted">{description}</Text> : null}
                  {children}
                </SheetScrollView>
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
          <ToastOutlet edge="top" />
        </ThemeView>
      </GestureHandlerRootView>
    </Modal>
  );
}
