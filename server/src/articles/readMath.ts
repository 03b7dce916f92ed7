import type { MathExpression, MathNode } from './articleTree.js';
import {
    findElement,
    getAttribute,
    getTextContent,
    isElement,
    listChildren,
    type HtmlElement,
    type HtmlNode,
} from './htmlNodes.js';
import { sanitizeText } from './safeValues.js';

const TOKEN_TAGS = ['mi', 'mn', 'mo', 'ms', 'mtext'];
const CONTAINER_TAGS = ['mrow', 'msqrt', 'mstyle', 'mphantom'];
const DROPPED_TAGS = ['annotation', 'annotation-xml', 'script', 'style'];
const CHILD_COUNTS_BY_TAG = new Map([
    ...['mfrac', 'mroot', 'msub', 'msup', 'munder', 'mover'].map((tag) => [tag, 2] as const),
    ...['msubsup', 'munderover'].map((tag) => [tag, 3] as const),
]);

const BOOLEAN_PATTERN = /^(?:true|false)$/;
const LENGTH_PATTERN = /^(?:0|\d*\.?\d+(?:em|ex|px|pt))$/;
const VARIANT_PATTERN =
    /^(?:normal|bold|italic|bold-italic|double-struck|script|fraktur|sans-serif|monospace)$/;
const ALLOWED_ATTRIBUTES = [
    { name: 'mathvariant', tags: TOKEN_TAGS, pattern: VARIANT_PATTERN },
    { name: 'stretchy', tags: ['mo'], pattern: BOOLEAN_PATTERN },
    { name: 'fence', tags: ['mo'], pattern: BOOLEAN_PATTERN },
    { name: 'form', tags: ['mo'], pattern: /^(?:prefix|infix|postfix)$/ },
    { name: 'accent', tags: ['mover', 'munderover'], pattern: BOOLEAN_PATTERN },
    { name: 'displaystyle', tags: ['mstyle', 'mtable'], pattern: BOOLEAN_PATTERN },
    { name: 'linethickness', tags: ['mfrac'], pattern: LENGTH_PATTERN },
    { name: 'width', tags: ['mspace'], pattern: LENGTH_PATTERN },
];

/** Reads a `<math>` element as schema-valid MathML. Returns null if it has no text. */
export function readMath(element: HtmlElement): MathExpression | null {
    const children = element.childNodes.flatMap(readMathNode);
    const text = children.map(getMathText).join('').trim();
    if (text === '') return null;
    const annotation = findElement(
        element.childNodes,
        (descendant) => getAttribute(descendant, 'encoding') === 'application/x-tex',
    );
    const source = annotation ? getTextContent(annotation) : getAttribute(element, 'alttext');
    return { altText: sanitizeText(source).trim() || text, children };
}

function readMathNode(node: HtmlNode): MathNode[] {
    if (!isElement(node)) {
        const text = sanitizeText(getTextContent(node)).trim();
        return text === '' ? [] : [{ tag: 'mtext', attributes: {}, children: [text] }];
    }
    const tag = node.tagName;
    if (DROPPED_TAGS.includes(tag)) return [];
    if (tag === 'mspace') return [copyElement(node, [])];
    if (tag === 'mtable') return [readMathTable(node)];
    if (TOKEN_TAGS.includes(tag)) {
        return [copyElement(node, [sanitizeText(getTextContent(node))])];
    }
    const children = node.childNodes.flatMap(readMathNode);
    if (tag === 'semantics') return children;
    if (tag === 'mfenced') return [createRow(addFences(node, children))];
    const isValid =
        CONTAINER_TAGS.includes(tag) || CHILD_COUNTS_BY_TAG.get(tag) === children.length;
    return [isValid ? copyElement(node, children) : createRow(children)];
}

function readMathTable(table: HtmlElement): MathNode {
    const rows = listChildren(table, 'mtr', 'mlabeledtr').map((row) => ({
        tag: 'mtr',
        attributes: {},
        children: listChildren(row, 'mtd').map((cell) =>
            copyElement(cell, cell.childNodes.flatMap(readMathNode)),
        ),
    }));
    return copyElement(table, rows);
}

/** Expands `<mfenced>`, which MathML Core lacks, to explicit operators. */
function addFences(element: HtmlElement, children: MathNode[]): MathNode[] {
    return [
        createOperator(getAttribute(element, 'open') || '('),
        ...children.flatMap((child) => [createOperator(','), child]).slice(1),
        createOperator(getAttribute(element, 'close') || ')'),
    ];
}

function createOperator(text: string): MathNode {
    return { tag: 'mo', attributes: {}, children: [sanitizeText(text)] };
}

function createRow(children: MathNode[]): MathNode {
    return { tag: 'mrow', attributes: {}, children };
}

function copyElement(element: HtmlElement, children: MathNode[]): MathNode {
    const attributes: Record<string, string> = {};
    for (const { name, tags, pattern } of ALLOWED_ATTRIBUTES) {
        const value = getAttribute(element, name);
        if (tags.includes(element.tagName) && pattern.test(value)) attributes[name] = value;
    }
    return { tag: element.tagName, attributes, children };
}

function getMathText(node: MathNode): string {
    return typeof node === 'string' ? node : node.children.map(getMathText).join('');
}
