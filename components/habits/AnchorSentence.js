import { useTranslation } from "react-i18next";
import { Typography } from "../ui/Typography";

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;

/** The anchor as one sentence. Each language orders the parts in its own template. */
export function AnchorSentence({ habit }) {
  const { t } = useTranslation("habits");
  // split puts each placeholder name at an odd index. User text is never parsed as a template.
  const parts = t("anchorSentence", { skipInterpolation: true }).split(PLACEHOLDER_PATTERN);
  return (
    <Typography>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Typography key={part} weight={600} tone="textStrong">
            {habit[part].trim() || t("editor.missingPart")}
          </Typography>
        ),
      )}
    </Typography>
  );
}
