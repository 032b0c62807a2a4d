import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "../../context/RuntimeContext";
import { usePinSetup } from "../../hooks/pin/usePinSetup";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { PinPad } from "./PinPad";

function PinSetupSheet({ action, onClose }) {
  const { t } = useTranslation("pin");
  const pinPadProps = usePinSetup({ action, onDone: onClose });
  return (
    <Sheet title={t(`setup.${action}.title`)} onClose={onClose}>
      <PinPad {...pinPadProps} titleVariant="heading" />
    </Sheet>
  );
}

/** Sets, changes and removes the PIN, in onboarding and in Settings. `children` are further rows. */
export function PinSettingsRows({ children }) {
  const { t } = useTranslation("pin");
  const isPinEnabled = useSelector((state) => state.deviceSettings.isPinEnabled);
  const [action, setAction] = useState(null);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t("title")}
          subtitle={t("hint")}
          isOn={isPinEnabled}
          onChange={(isOn) => setAction(isOn ? "set" : "remove")}
        />
        {isPinEnabled && (
          <ListRow
            icon={KeyRound}
            title={t("setup.change.title")}
            onPress={() => setAction("change")}
          />
        )}
        {children}
      </RowGroup>
      {action && <PinSetupSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}
