import { TextInput } from "react-native";

/** Supplies two behaviours that the bottom sheet relies on and that only a phone has. */
export function adaptBottomSheet() {
  // Its text input calls this on blur, and react-native-web has only the older name.
  TextInput.State.currentlyFocusedInput = () => null;

  // A browser scrolls even a clipped view to reveal a focused field, which displaces the sheet.
  const undoClippedScroll = ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflow === "hidden")
      target.scrollTop = 0;
  };
  document.addEventListener("scroll", undoClippedScroll, { capture: true });
}
