import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { hasBothRatings } from "../../domain/urges/ratings";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { formatSessionDuration } from "./formatSessionDuration";

function getRatingsKey(session) {
  if (hasBothRatings(session)) return session.urgeStart === session.urgeEnd ? "same" : "both";
  if (session.urgeStart !== null) return "startOnly";
  return session.urgeEnd === null ? "none" : "endOnly";
}

export function UrgeSessionRow({ session, onDelete }) {
  const { t } = useTranslation("urges");
  const time = useFormatters().formatTimestamp(session.at);
  return (
    <ListRow
      title={t(`history.ratings.${getRatingsKey(session)}`, {
        start: session.urgeStart,
        end: session.urgeEnd,
      })}
      subtitle={t("history.details", {
        time,
        duration: formatSessionDuration(t, session.durationSec),
      })}
      trailing={
        <IconButton
          variant="plain"
          tone="textSubtle"
          icon={Trash}
          label={t("delete.label", { time })}
          onPress={() => onDelete(session)}
        />
      }
    />
  );
}
