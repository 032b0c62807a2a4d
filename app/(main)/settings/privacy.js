import Bell from "lucide-react-native/icons/bell";
import Globe from "lucide-react-native/icons/globe";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Megaphone from "lucide-react-native/icons/megaphone";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { PointList } from "../../../components/settings/PointList";
import { SettingsPage } from "../../../components/settings/SettingsPage";
import { Section } from "../../../components/ui/Section";
import { useServices } from "../../../context/RuntimeContext";

const DEVICE_POINTS = [
  { name: "storage", icon: Smartphone, tone: "progress" },
  { name: "pin", icon: LockKeyhole, tone: "progress" },
  { name: "outsideApp", icon: Bell, tone: "progress" },
];

export default function PrivacyScreen() {
  const { t } = useTranslation("privacy");
  const { AdBanner, crisisSource } = useServices();
  // The page lists only the connections that this build can make.
  const outgoingPoints = [
    { name: "exports", icon: Share, tone: "calm" },
    crisisSource.isConfigured && { name: "lookup", icon: Globe, tone: "calm" },
    AdBanner && { name: "ads", icon: Megaphone, tone: "calm" },
    { name: "nothingElse", icon: WifiOff, tone: "calm" },
  ].filter(Boolean);

  return (
    <SettingsPage title={t("title")} heading={t("heading")} message={t("message")}>
      <Section title={t("sections.device")}>
        <PointList keyPrefix="privacy:points" points={DEVICE_POINTS} />
      </Section>
      <Section title={t("sections.outgoing")}>
        <PointList keyPrefix="privacy:points" points={outgoingPoints} />
      </Section>
    </SettingsPage>
  );
}
