import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";
import { CountrySheet } from "./CountrySheet";

/** A row of a RowGroup that opens the country picker. Its props are those of useCrisisCountry. */
export function CountryRow({ country, chosenCountry, chooseCountry }) {
  const { t } = useTranslation("crisis");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={MapPin}
        title={t("country.title")}
        value={t([`countries.${country}`, "country.other"])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountrySheet
          chosenCountry={chosenCountry}
          onChoose={chooseCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
