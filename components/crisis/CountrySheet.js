import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { OTHER_COUNTRY } from "../../constants/crisisLines";
import { useCountrySearch } from "../../hooks/crisis/useCountrySearch";
import { OptionCard } from "../ui/OptionCard";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";

export function CountrySheet({ chosenCountry, onChoose, onClose }) {
  const { t } = useTranslation("crisis");
  const { height } = useWindowDimensions();
  const { query, setQuery, countries } = useCountrySearch();
  const options = [
    ...(query.trim() ? [] : [{ code: null, name: t("country.sameAsPhone") }]),
    ...countries,
    { code: OTHER_COUNTRY, name: t("country.other") },
  ];

  function choose(code) {
    onClose();
    onChoose(code);
  }

  return (
    <Sheet title={t("country.choose")} onClose={onClose}>
      <TextField
        isLabelHidden
        label={t("country.search")}
        placeholder={t("country.search")}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChange={setQuery}
      />
      {/* The minimum height keeps the sheet still while the results change. */}
      <View className="gap-3" style={{ minHeight: height * 0.8 }}>
        {countries.length === 0 && <Typography role="alert">{t("country.noMatch")}</Typography>}
        <View role="radiogroup" aria-label={t("country.title")} className="gap-2">
          {options.map(({ code, name }) => (
            <OptionCard
              key={name}
              title={name}
              isSelected={code === chosenCountry}
              onPress={() => choose(code)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
