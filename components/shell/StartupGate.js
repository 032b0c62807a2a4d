import { View } from "react-native";
import { useAppStartup } from "../../hooks/shell/useAppStartup";
import { CairnMark } from "../ui/CairnMark";
import { StorageErrorScreen } from "./StorageErrorScreen";

/** Renders `children` once the data is loaded, so no screen has to handle a loading store. */
export function StartupGate({ children }) {
  const loadStatus = useAppStartup();
  if (loadStatus === "ready") return children;
  if (loadStatus !== "loading") return <StorageErrorScreen loadStatus={loadStatus} />;
  return (
    <View className="flex-1 items-center justify-center">
      <CairnMark size={120} />
    </View>
  );
}
