import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goBack } from "../../hooks/goBack";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

/** `isClosable` shows a cross in place of the back arrow. `children` are the trailing buttons. */
export function StackHeader({ title, isClosable = false, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-page py-2">
      <IconButton
        icon={isClosable ? X : ChevronLeft}
        label={t(isClosable ? "close" : "back")}
        onPress={() => onBack()}
      />
      <View className="flex-1">
        {title && (
          <Typography variant="control" role="heading" className="text-center">
            {title}
          </Typography>
        )}
      </View>
      <View className="min-w-touch flex-row justify-end gap-2">{children}</View>
    </View>
  );
}
