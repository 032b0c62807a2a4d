import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  createContactUrl,
  getCrisisLines,
  isManualDialNumber,
} from "../../domain/crisis/crisisLines";
import { useCrisisCountry } from "../../hooks/crisis/useCrisisCountry";
import { useCrisisLookup } from "../../hooks/crisis/useCrisisLookup";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { RowGroup } from "../ui/RowGroup";
import { Typography } from "../ui/Typography";
import { CountryRow } from "./CountryRow";
import { CrisisLineCard } from "./CrisisLineCard";
import { CrisisLineRow } from "./CrisisLineRow";

/** The emergency advice and the lines of the user's country. It needs neither router nor data. */
export function CrisisCard() {
  const { t } = useTranslation("crisis");
  const countryChoice = useCrisisCountry();
  const { country } = countryChoice;
  const cachedCrisis = useSetting("cachedCrisis");
  useCrisisLookup(country);

  const { mainLine, otherLines, emergencyLine } = getCrisisLines(country, cachedCrisis);
  const otherRows = otherLines.map((line) => (
    <CrisisLineRow key={createContactUrl(line)} line={line} />
  ));
  // A number that the phone may refuse has its alternatives in the same card.
  const areAlternativesInline = mainLine !== null && isManualDialNumber(mainLine.number);

  return (
    <View className="gap-3">
      <Typography>{t("advice")}</Typography>
      {mainLine && (
        <CrisisLineCard
          key={`main-${country}`}
          title={t(mainLine.isOpen24Hours ? "talkDayOrNight" : "talk")}
          line={mainLine}
          icon={Phone}
          buttonVariant="primary"
        >
          {areAlternativesInline && otherRows}
        </CrisisLineCard>
      )}
      {emergencyLine ? (
        <CrisisLineCard
          key={`emergency-${country}`}
          title={t("emergency")}
          line={emergencyLine}
          icon={Siren}
          buttonVariant="danger"
        />
      ) : (
        <Notice
          tone="danger"
          icon={Siren}
          title={t("unknown.title")}
          message={t("unknown.message")}
        />
      )}
      {!areAlternativesInline && otherRows.length > 0 && (
        <Card>
          <Typography variant="overline" role="heading">
            {t("otherLines")}
          </Typography>
          {otherRows}
        </Card>
      )}
      <RowGroup>
        <CountryRow {...countryChoice} />
      </RowGroup>
    </View>
  );
}
