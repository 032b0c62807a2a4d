import { Typography } from "../ui/Typography";

const READING_LINE_HEIGHT = 27;

/** Running text of a lesson: larger than a paragraph, with more space between its lines. */
export function ReadingText({ tone = "textBody", ...typographyProps }) {
  return (
    <Typography
      {...typographyProps}
      variant="heading"
      weight={400}
      tone={tone}
      style={{ lineHeight: READING_LINE_HEIGHT }}
    />
  );
}
