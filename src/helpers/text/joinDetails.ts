/** Joins the non-empty `parts`, as in "Theatre A · Dr Mei Tanaka". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
