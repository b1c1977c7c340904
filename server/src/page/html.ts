import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type Interpolation = string | number | Html | Html[] | null;

function renderInterpolation(value: Interpolation): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. Prettier formats templates with this tag name. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return {
    markup: strings.reduce((markup, text, index) => markup + renderInterpolation(values[index - 1] ?? null) + text),
  };
}
