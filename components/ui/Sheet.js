import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";
import { useTheme } from "../../context/ThemeContext";
import { PAGE_INSET, RADIUS } from "../../design/theme";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

const TOP_CLEARANCE = 24;

/** True inside a Sheet, where a text field must use the sheet's own input. */
export const IsInsideSheetContext = createContext(false);

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background({ style }) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.canvas,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  };
  return <View style={[style, surfaceStyle]} />;
}

function Handle() {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-controlBorder" />;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…}>…</Sheet>}`.
 * Its content renders outside the navigator, so route hooks must be called above it.
 */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    // A toast would cover the sheet's buttons.
    toast.dismiss();
    const modal = modalRef.current;
    modal.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      // Unmounting alone starts a closing animation that a layout change can interrupt.
      modal.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The closing animation also ends in onDismiss, possibly after another sheet has opened.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingBottom: insets.bottom + 16 }}
      >
        <View role="dialog" aria-modal aria-label={title} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Typography
              variant={isCompact ? "heading" : "prompt"}
              role="heading"
              className="min-w-0 flex-1"
            >
              {title}
            </Typography>
            <IconButton icon={X} label={t("close")} onPress={() => onClose()} />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
