import { useState } from "react";
import { ListRow } from "./ListRow";
import { OptionSheet } from "./OptionSheet";

/** A ListRow that shows the selected option and opens an OptionSheet. */
export function OptionRow({ title, message, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow {...rowProps} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          message={message}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
