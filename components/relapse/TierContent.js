import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { useContactCall } from "../../hooks/relapse/useRelapsePlan";
import { CrisisCard } from "../crisis/CrisisCard";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { Typography } from "../ui/Typography";
import { TIER_APPEARANCE } from "./tierAppearance";

// On a bad day the user needs what to do before how to recognise it.
const SECTION_NAMES_BY_TIER = {
  green: ["green"],
  yellow: ["yellowActions", "yellowSigns"],
  red: ["contacts", "redActions", "redSigns"],
};

function SectionCard({ name, isEmpty, children }) {
  const { t } = useTranslation("relapse");
  return (
    <Card>
      <Typography variant="overline" role="heading">
        {t(`sections.${name}.title`)}
      </Typography>
      {children}
      {isEmpty && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("common:add")}
          aria-label={t("addTo", { title: t(`sections.${name}.title`) })}
          onPress={() => router.navigate(`/relapse/edit?section=${name}`)}
        />
      )}
    </Card>
  );
}

function PlanItem({ text, tone }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row gap-3 py-0.5">
      <View className="w-1 rounded-full" style={{ backgroundColor: colors[tone] }} />
      <Typography variant="heading" weight={500} className="flex-1">
        {text}
      </Typography>
    </View>
  );
}

function ContactButton({ contact }) {
  const { t } = useTranslation("relapse");
  const { startCall, hasCallFailed } = useContactCall(contact);
  return (
    <View className="gap-1.5">
      <Button icon={Phone} label={t("contacts.call", contact)} onPress={startCall} />
      <Typography selectable className="text-center">
        {contact.phoneNumber}
      </Typography>
      <FieldError message={hasCallFailed && t("contacts.callFailed")} />
    </View>
  );
}

function PlanSection({ plan, tier, name }) {
  return (
    <SectionCard name={name} isEmpty={plan[name].length === 0}>
      {plan[name].map((entry, index) =>
        name === "contacts" ? (
          <ContactButton key={index} contact={entry} />
        ) : (
          <PlanItem key={index} text={entry} tone={TIER_APPEARANCE[tier].tone} />
        ),
      )}
    </SectionCard>
  );
}

/** Empty sections come last, so that they never push the crisis card down. */
export function TierContent({ plan, tier }) {
  const { t } = useTranslation("relapse");
  const names = SECTION_NAMES_BY_TIER[tier];
  const renderSection = (name) => <PlanSection key={name} plan={plan} tier={tier} name={name} />;
  return (
    <>
      <Typography tone="textStrong" className="py-1">
        {t(`tiers.${tier}.message`)}
      </Typography>
      {names.filter((name) => plan[name].length > 0).map(renderSection)}
      {tier === "red" && <CrisisCard />}
      {names.filter((name) => plan[name].length === 0).map(renderSection)}
    </>
  );
}
