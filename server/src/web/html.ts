const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup in which every interpolated value has been escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? character);
}

function renderTemplate(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {markup: String.raw({raw: literals}, ...values.map(renderValue))};
}

/** Template tag that escapes its values. Prettier and editors recognise the name `html`. */
export const html = renderTemplate;
