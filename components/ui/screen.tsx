import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View, type RefreshControlProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const FOOTER_PADDING = 12;
/** The share of the window's height kept below the caret, for the field's error or suggestions. */
const CARET_MARGIN_RATIO = 0.15;

interface ScreenFrameProps {
  /** A StackHeader or a TabHeader. It stays in place while the content scrolls. */
  header?: ReactNode;
  children: ReactNode;
}

/** The safe area and header of a screen that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {children}
    </View>
  );
}

/** The main action of a screen outside the tabs, clear of the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 bg-background px-5"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: insets.bottom + FOOTER_PADDING }}
    >
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling screen that keeps the focused field and the footer clear of the keyboard. */
export function Screen({ header, footer, refreshControl, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const caretMargin = useWindowDimensions().height * CARET_MARGIN_RATIO;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
        bottomOffset={footerHeight + caretMargin}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
      >
        <View className="grow gap-3 px-5 pb-5">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
