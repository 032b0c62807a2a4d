import { FormField } from "../ui/FormField";
import { TextField } from "../ui/TextField";

/** The free-text answer of a step whose question is already on screen as its heading. */
export function TextAnswerField(fieldProps) {
  return <FormField as={TextField} multiline isLabelHidden {...fieldProps} />;
}
