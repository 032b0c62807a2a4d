import { Children } from "react";
import { View } from "react-native";

/** One row of a card that a virtualised list draws row by row. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const topClass = isFirst ? "rounded-t-card border-t" : "";
  const bottomClass = isLast ? "rounded-b-card border-b" : "";
  return (
    <View className={`border-x border-divider bg-card ${topClass} ${bottomClass}`}>
      {!isFirst && <View className="mx-4 h-px bg-divider" />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
