/**
 * Returns the message that a form shows for a zod `issue`.
 * A refinement names its own message with `params: { messageKey, messageValues? }`.
 */
export function describeIssue(issue, t) {
  if (issue.params?.messageKey) return t(issue.params.messageKey, issue.params.messageValues);
  if (issue.code === "too_big") {
    const key = issue.origin === "string" ? "common:errors.tooLong" : "common:errors.tooLarge";
    return t(key, { maximum: issue.maximum });
  }
  if (issue.code === "too_small" && issue.origin === "number") {
    return t("common:errors.tooSmall", { minimum: issue.minimum });
  }
  const isMissingText = issue.origin === "string" || issue.expected === "string";
  return t(isMissingText ? "common:errors.required" : "common:errors.missingValue");
}
