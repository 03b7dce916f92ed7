import type { HtmlElement } from '../../articles/htmlNodes.js';
import { BYLINE_ATTRIBUTES, BYLINE_NAME_PATTERN } from './boilerplatePatterns.js';

export function hasBylineName({ attrs }: HtmlElement): boolean {
    return attrs.some(
        ({ name, value }) => BYLINE_ATTRIBUTES.includes(name) && BYLINE_NAME_PATTERN.test(value),
    );
}
