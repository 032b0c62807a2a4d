import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useSetting } from "../../hooks/useSetting";
import { useToday } from "../../hooks/useToday";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";
import { CountBar } from "./CountBar";
import { PeriodStepper } from "./PeriodStepper";

function IdentityName({ identity }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Check} size={18} tone="progress" />
      <Typography tone="textStrong" className="flex-1">
        {identity}
      </Typography>
    </View>
  );
}

export function VotesCard({ votes, monthsAgo, onChange }) {
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const isCurrentYear = useToday().slice(0, 4) === votes.month.slice(0, 4);
  const month = formatDate(`${votes.month}-01`, isCurrentYear ? "month" : "monthAndYear");
  const identities = votes.identities.filter(({ voteCount }) => voteCount > 0 || !areScoresHidden);

  const renderIdentity = ({ key, identity, voteCount }) =>
    areScoresHidden ? (
      <IdentityName key={key} identity={identity} />
    ) : (
      <CountBar
        key={key}
        tone="progress"
        label={identity}
        count={voteCount}
        maximumCount={identities[0].voteCount}
        accessibleLabel={t("votes.label", { identity, count: voteCount })}
      />
    );

  return (
    <Card>
      <PeriodStepper
        title={t(areScoresHidden ? "votes.titleWithoutCounts" : "votes.title", { month })}
        offset={monthsAgo}
        hasPrevious={votes.hasIdentities && votes.hasEarlierMonth}
        previousLabel={t("common:previousMonth")}
        nextLabel={t("common:nextMonth")}
        onChange={onChange}
      />
      {identities.map(renderIdentity)}
      {identities.length === 0 && (
        <Typography>{t(votes.hasIdentities ? "votes.emptyMonth" : "votes.noIdentity")}</Typography>
      )}
    </Card>
  );
}
