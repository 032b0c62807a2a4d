import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { describeIssue } from "./describeIssue";

/**
 * Returns a react-hook-form `form` that validates with the zod `schema`, and `submit`, which calls
 * `onSubmit(parsedValues)` once however fast it is tapped. `onSubmit` returns false to allow
 * another submission, such as after a question to the user.
 */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation();
  const isSubmittedRef = useRef(false);
  const form = useForm({
    defaultValues,
    mode: "onChange",
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });

  function submit() {
    return form.handleSubmit((values) => {
      if (isSubmittedRef.current) return;
      isSubmittedRef.current = onSubmit(values) !== false;
    })();
  }

  return { form, submit };
}
