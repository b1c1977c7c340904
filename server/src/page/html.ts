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

const compactTextsByTemplate = new WeakMap<TemplateStringsArray, string[]>();

/** Removes the source indentation, once per template. */
function getCompactTexts(template: TemplateStringsArray): string[] {
  let texts = compactTextsByTemplate.get(template);
  if (!texts) {
    texts = template.map((text) => text.replace(/\s+/g, ' '));
    compactTextsByTemplate.set(template, texts);
  }
  return texts;
}

/** A template tag that escapes every interpolated string. By convention it is named after its language. */
export function html(template: TemplateStringsArray, ...values: Interpolation[]): Html {
  const markup = getCompactTexts(template).reduce(
    (result, text, index) => result + renderInterpolation(values[index - 1] ?? null) + text,
  );
  return { markup };
}
