import { escapeUTF8 } from 'entities';
import { DomUtils, parseDocument } from 'htmlparser2';

type XmlNode = ReturnType<typeof parseDocument>['children'][number];

const EQUATION_PATTERN = /<m:(oMathPara|oMath)[\s>].*?(?:<\/m:\1>|$)/gs;
const SINGLE_TERM_PATTERN = /^(?:.?|[\d.]+)$/u;

/** Rewrites Word's equations, which mammoth omits, as text in linear notation such as `(a+b)/2`. */
export function linearizeEquations(documentXml: string): string {
    return documentXml.replace(EQUATION_PATTERN, (equationXml) => {
        const text = formatNodes(parseDocument(equationXml, { xmlMode: true }).children);
        return `<w:r><w:t xml:space="preserve">${escapeUTF8(text)}</w:t></w:r>`;
    });
}

function formatNodes(nodes: XmlNode[], separator = ''): string {
    return nodes.map(formatNode).filter(Boolean).join(separator);
}

function formatNode(node: XmlNode): string {
    if (!DomUtils.isTag(node)) return '';
    const { name, children } = node;
    switch (name) {
        case 'm:t':
            return DomUtils.textContent(node);
        case 'm:num':
            return formatOperand('', children);
        case 'm:den':
            return formatOperand('/', children);
        case 'm:sup':
            return formatOperand('^', children);
        case 'm:sub':
        case 'm:lim':
            return formatOperand('_', children);
        case 'm:rad':
            return `√(${formatNodes(children, '&')})`;
        case 'm:nary':
            return (getProperty(children, 'm:chr') ?? '∫') + formatNodes(children, ' ');
        case 'm:d':
            return [
                getProperty(children, 'm:begChr') ?? '(',
                formatNodes(children, getProperty(children, 'm:sepChr') ?? '|'),
                getProperty(children, 'm:endChr') ?? ')',
            ].join('');
        case 'm:func':
        case 'm:mr':
            return formatNodes(children, ' ');
        case 'm:eqArr':
        case 'm:m':
            return formatNodes(children, '; ');
        default:
            return formatNodes(children);
    }
}

function formatOperand(operator: string, nodes: XmlNode[]): string {
    const text = formatNodes(nodes).replaceAll('\u200B', '');
    return text && operator + (SINGLE_TERM_PATTERN.test(text) ? text : `(${text})`);
}

/** The properties of a structure are inside its first child element. */
function getProperty(nodes: XmlNode[], name: string): string | undefined {
    const properties = nodes.find(DomUtils.isTag) ?? [];
    return DomUtils.getElementsByTagName(name, properties)[0]?.attribs['m:val'];
}
