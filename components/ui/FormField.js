import { useController } from "react-hook-form";

/**
 * Binds a control to the field `name` of a react-hook-form `form`. `as` is any control that takes
 * `value`, `onChange` and `error`: TextField, RatingSlider, NumberStepper, TimeRow, DateRow.
 * `requiredMessage` replaces the general message for an empty value.
 */
export function FormField({ as: Control, form, name, requiredMessage, ...controlProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const isEmpty =
    fieldState.error?.type === "too_small" || fieldState.error?.type === "invalid_type";
  return (
    <Control
      {...controlProps}
      // react-hook-form focuses the first invalid text field on submit, which scrolls to it.
      ref={ref}
      value={value}
      error={(isEmpty && requiredMessage) || fieldState.error?.message}
      onChange={onChange}
    />
  );
}
