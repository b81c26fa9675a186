/** Markup that `html` inserts without escaping. */
export interface HtmlFragment {
  markup: string;
}

type HtmlValue = string | number | null | HtmlFragment | HtmlFragment[];

/** A template tag that escapes each string and number, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? null)).join('') };
}

function toMarkup(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
