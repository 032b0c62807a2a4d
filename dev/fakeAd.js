import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

const BANNER_STYLE = { height: 50, borderRadius: 8, backgroundColor: "#74777E" };

/** Returns an AdBanner whose request ends in `result`: "loaded" or "refused". */
export function createFakeAdBanner(result = "loaded") {
  return function FakeAdBanner({ onLoad, onError }) {
    const reportResult = useEffectEvent(() => (result === "loaded" ? onLoad() : onError()));
    useEffect(() => {
      reportResult();
    }, []);
    return <View accessible role="img" aria-label="Example ad" style={BANNER_STYLE} />;
  };
}
