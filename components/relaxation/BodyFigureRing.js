import { ProgressRing } from "../ui/ProgressRing";
import { BodyFigure } from "./BodyFigure";

const RING_INSET = 14;

/** The figure inside a timer ring. `progress` is 0 to 1. */
export function BodyFigureRing({ size, progress, muscleGroup, isTense }) {
  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={5}
      tone={isTense ? "textStrong" : "calm"}
    >
      <BodyFigure size={size - 2 * RING_INSET} muscleGroup={muscleGroup} isTense={isTense} />
    </ProgressRing>
  );
}
