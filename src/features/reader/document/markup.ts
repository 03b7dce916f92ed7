/** HTML that is inserted without escaping. */
export interface Markup {
    html: string;
}

type MarkupValue = string | number | Markup | Markup[] | undefined;

function renderValue(value: MarkupValue): string {
    if (Array.isArray(value)) return value.map(renderValue).join('');
    if (typeof value === 'object') return value.html;
    return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
    return { html: strings.map((string, index) => string + renderValue(values[index])).join('') };
}
