import type { TFunction } from "i18next";

import type { TextField } from "@/domain/limits";
import { textProblem } from "@/domain/text";

/** What to say beside a field whose text cannot be saved. */
export function textError(t: TFunction, field: TextField, text: string): string | null {
  const problem = textProblem(field, text);
  if (!problem) {
    return null;
  }
  return problem.code === "empty"
    ? t("errors.empty")
    : t("errors.tooLong", { count: problem.length - problem.limit, limit: problem.limit });
}
