import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { DISTORTIONS } from "../../domain/thoughts/schemas";
import { searchThoughtRecords } from "../../domain/thoughts/search";
import { useNewestFirst } from "../tools/useNewestFirst";
import { useRecord } from "../useRecords";

export function useThoughtList() {
  const { t } = useTranslation("thoughts");
  const records = useNewestFirst("thoughtRecords");
  const hasDraft = useRecord("drafts", "thoughtRecords:new") !== undefined;
  const [query, setQuery] = useState("");
  const matchingRecords = useMemo(() => {
    const nameByDistortion = Object.fromEntries(
      DISTORTIONS.map((distortion) => [distortion, t(`distortions.${distortion}.name`)]),
    );
    return searchThoughtRecords({ records, query, nameByDistortion });
  }, [query, records, t]);

  return { hasRecords: records.length > 0, hasDraft, matchingRecords, query, setQuery };
}
