import { FlexWidget } from "react-native-android-widget";
import { PALETTES, RADIUS } from "../design/theme";
import { HabitRow } from "./HabitRow";
import { CENTERED_STYLE, WidgetCairnMark, WidgetIconTile, WidgetText } from "./primitives";

const HEADER_HEIGHT = 34;
const VERTICAL_PADDING = 4;
const MIN_ROW_HEIGHT = 48;
const MAX_ROW_HEIGHT = 64;
const MIN_REGULAR_WIDTH = 260;
const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_GRAPHIC_HEIGHT = 150;

function Header({ heading, status, colors, isCompact }) {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: HEADER_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        flexGap: 8,
      }}
    >
      <WidgetCairnMark size={16} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <WidgetText text={heading.text} weight={600} color={colors[heading.tone]} />
      </FlexWidget>
      {status && !isCompact && (
        <WidgetText text={status.text} fontSize={12} weight={500} color={colors[status.tone]} />
      )}
    </FlexWidget>
  );
}

function HabitList({ content, colors, size, isCompact }) {
  const listHeight = size.height - HEADER_HEIGHT - 2 * VERTICAL_PADDING;
  const rows = content.rows.slice(0, Math.max(1, Math.floor(listHeight / MIN_ROW_HEIGHT)));
  const rowHeight = Math.min(Math.floor(listHeight / rows.length), MAX_ROW_HEIGHT);
  return (
    <FlexWidget style={{ width: "match_parent" }}>
      <Header {...content} colors={colors} isCompact={isCompact} />
      {rows.map((row) => (
        <HabitRow
          key={row.habitId}
          row={row}
          colors={colors}
          height={rowHeight}
          isCompact={isCompact}
        />
      ))}
    </FlexWidget>
  );
}

function MessageGraphic({ messageId, colors }) {
  if (messageId !== "grace") return <WidgetCairnMark size={44} />;
  return <WidgetIconTile icon="snowflake" tone="calm" size={44} colors={colors} />;
}

function Message({ message, colors, size }) {
  const textProps = { textAlign: "center", maxLines: 2 };
  const hasGraphic = size.height / size.fontScale >= MIN_GRAPHIC_HEIGHT;
  const hasBody = size.height / size.fontScale >= 2 * MIN_ROW_HEIGHT;
  return (
    <FlexWidget
      style={{ ...CENTERED_STYLE, width: "match_parent", height: "match_parent", flexGap: 6 }}
    >
      {hasGraphic && <MessageGraphic messageId={message.id} colors={colors} />}
      <WidgetText
        {...textProps}
        text={message.title}
        fontSize={15}
        weight={600}
        color={colors.textStrong}
      />
      {hasBody && <WidgetText {...textProps} text={message.body} color={colors.textBody} />}
    </FlexWidget>
  );
}

/** `content` is from deriveWidgetContent. `size` is `{ width, height, fontScale }`, in dp. */
export function HabitsWidget({ content, colorScheme, size, todayUrl }) {
  const colors = PALETTES[colorScheme];
  const isCompact = size.width < MIN_REGULAR_WIDTH || size.fontScale > MAX_REGULAR_FONT_SCALE;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: todayUrl }}
      accessibilityLabel={content.label}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: 14,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.card,
      }}
    >
      {content.message ? (
        <Message message={content.message} colors={colors} size={size} />
      ) : (
        <HabitList content={content} colors={colors} size={size} isCompact={isCompact} />
      )}
    </FlexWidget>
  );
}
