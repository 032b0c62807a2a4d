import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";

function CycleNode({ step, tone, className }) {
  const { colors } = useTheme();
  return (
    <View
      className={`justify-center gap-0.5 self-stretch rounded-control px-2 py-3 ${className}`}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Typography variant="control" tone={tone} className="text-center">
        {step.name}
      </Typography>
      <Typography variant="detail" tone="textStrong" className="text-center">
        {step.detail}
      </Typography>
    </View>
  );
}

function CycleRow({ leftStep, rightStep, arrow, tone }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <CycleNode step={leftStep} tone={tone} className="min-h-20 flex-1" />
      <Icon icon={arrow} tone={tone} />
      <CycleNode step={rightStep} tone={tone} className="min-h-20 flex-1" />
    </View>
  );
}

function CycleGrid({ steps: [first, second, third, fourth], tone }) {
  return (
    <View className="gap-1.5">
      <CycleRow leftStep={first} rightStep={second} arrow={ArrowRight} tone={tone} />
      <View className="flex-row justify-around gap-8">
        <Icon icon={ArrowUp} tone={tone} />
        <Icon icon={ArrowDown} tone={tone} />
      </View>
      <CycleRow leftStep={fourth} rightStep={third} arrow={ArrowLeft} tone={tone} />
    </View>
  );
}

function CycleColumn({ steps, tone, repeatLabel }) {
  return (
    <View className="items-center gap-1.5">
      {steps.map((step, index) => (
        <Fragment key={step.name}>
          <CycleNode step={step} tone={tone} className="w-full" />
          <Icon icon={index === steps.length - 1 ? RotateCcw : ArrowDown} tone={tone} />
        </Fragment>
      ))}
      <Typography variant="detail" tone={tone} className="text-center">
        {repeatLabel}
      </Typography>
    </View>
  );
}

/** Draws four `steps` (`{ name, detail }`) clockwise, or as a column where two do not fit in a row. */
export function CycleDiagram({ steps, tone }) {
  const { t } = useTranslation("lessons");
  const isCompact = useIsCompactLayout();
  const repeatLabel = t("reader.cycleRepeats");
  const stepLabels = steps.map(({ name, detail }) => `${name}: ${detail}`);
  return (
    <View accessible role="img" aria-label={[...stepLabels, repeatLabel].join(". ")}>
      {isCompact ? (
        <CycleColumn steps={steps} tone={tone} repeatLabel={repeatLabel} />
      ) : (
        <CycleGrid steps={steps} tone={tone} />
      )}
    </View>
  );
}
