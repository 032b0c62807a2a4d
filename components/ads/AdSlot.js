import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../context/RuntimeContext";
import { useLockState } from "../../hooks/pin/useLockState";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Typography } from "../ui/Typography";
import { AdErrorBoundary } from "./AdErrorBoundary";

// The banner must be mounted to load. Until then it is outside the layout flow.
const LOADING_STYLE = { position: "absolute", opacity: 0, pointerEvents: "none" };

function AdFrame({ AdBanner }) {
  const { t } = useTranslation("ads");
  // "loading", "loaded" or "failed".
  const [status, setStatus] = useState("loading");
  if (status === "failed") return null;
  const isLoading = status === "loading";
  return (
    <View
      aria-hidden={isLoading}
      className="w-full gap-1.5 pt-2"
      style={isLoading && LOADING_STYLE}
    >
      <Typography variant="detail" className="text-center">
        {t("label")}
      </Typography>
      <AdBanner onLoad={() => setStatus("loaded")} onError={() => setStatus("failed")} />
    </View>
  );
}

/** Draws services.AdBanner, which receives only onLoad and onError (see docs/privacy.md). */
export function AdSlot() {
  const { AdBanner } = useServices();
  const isOnline = useIsOnline();
  const isLocked = useLockState((state) => state.isLocked);
  if (!AdBanner || !isOnline || isLocked) return null;
  return (
    <AdErrorBoundary>
      <AdFrame AdBanner={AdBanner} />
    </AdErrorBoundary>
  );
}
