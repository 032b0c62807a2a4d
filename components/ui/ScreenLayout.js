import { useState } from "react";
import { FlatList, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_INSET } from "../../design/theme";

const CONTENT_GAP = 12;
const CONTENT_BOTTOM_PADDING = 24;
// Leaves room for a field's error below the caret.
const CARET_CLEARANCE = 48;

function useContentStyle({ isTab, footer }) {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: PAGE_INSET,
    paddingTop: 4,
    paddingBottom: CONTENT_BOTTOM_PADDING + (isTab || footer ? 0 : insets.bottom),
  };
}

function ScreenFrame({ header, footer, background, isTab, onFooterLayout, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      {background && <View className="pointer-events-none absolute inset-0">{background}</View>}
      {header}
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className={`gap-2 px-page pt-3 ${background ? "" : "border-t border-divider bg-canvas"}`}
            style={{ paddingBottom: bottomInset + CONTENT_GAP }}
            onLayout={onFooterLayout}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/**
 * A scrolling screen. `header` stays at the top, and `footer` is pinned above the keyboard.
 * `background` fills the screen behind everything. A tab passes `isTab` and a TabHeader child.
 * Change `scrollKey` to return to the top, such as on each step of a form.
 */
export function ScreenLayout({ isCentered = false, scrollKey, children, ...frameProps }) {
  const contentStyle = useContentStyle(frameProps);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        key={scrollKey}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        extraKeyboardSpace={footerHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          { gap: CONTENT_GAP },
          isCentered && { justifyContent: "center" },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

/**
 * A screen that is one virtualised list. `children` scroll above the items and `listFooter` below.
 * Other props go to FlatList; items need an `id`.
 */
export function ListScreenLayout({ header, footer, isTab, listFooter, children, ...listProps }) {
  const contentStyle = useContentStyle({ isTab, footer });
  return (
    <ScreenFrame header={header} footer={footer} isTab={isTab}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
        ListFooterComponent={listFooter && <View className="gap-3">{listFooter}</View>}
        {...listProps}
      />
    </ScreenFrame>
  );
}
