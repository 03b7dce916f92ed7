/**
 * The one article format. Every origin is converted to this tree and stored as the HTML that
 * `renderArticleHtml` writes; `parseArticleHtml` reads that HTML back without loss.
 */
export interface ArticleTree {
    blocks: Block[];
    footnotes: Footnote[];
}

export interface Footnote {
    /** 1-based, in order of first reference. */
    number: number;
    blocks: Block[];
}

/** Level 1 is reserved for the article's title. */
export const HEADING_LEVELS = [2, 3, 4] as const;

export type HeadingLevel = (typeof HEADING_LEVELS)[number];

export type Block =
    | { type: 'paragraph'; children: Inline[] }
    | { type: 'heading'; level: HeadingLevel; children: Inline[] }
    | { type: 'quote'; blocks: Block[] }
    | { type: 'list'; ordered: boolean; start: number; items: Block[][] }
    | { type: 'codeBlock'; text: string }
    | { type: 'figure'; image: ArticleImage; caption: Inline[] }
    | { type: 'table'; caption: Inline[]; rows: TableCell[][] }
    | { type: 'mathBlock'; math: MathExpression }
    | { type: 'thematicBreak' };

export type InlineStyle = 'strong' | 'em' | 'code' | 'sub' | 'sup' | 's';

export type Inline =
    | { type: 'text'; text: string }
    | { type: 'styled'; style: InlineStyle; children: Inline[] }
    /** `href` is an absolute http, https or mailto URL. */
    | { type: 'link'; href: string; children: Inline[] }
    | { type: 'footnoteReference'; number: number }
    | { type: 'inlineMath'; math: MathExpression }
    | { type: 'lineBreak' };

export interface ArticleImage {
    /** An http(s), `cid:` or `data:` URL after extraction; `/images/{id}` once stored. */
    src: string;
    alt: string;
    /** In pixels. Both are set once the image is stored. */
    width?: number;
    height?: number;
}

export interface TableCell {
    isHeader: boolean;
    columnSpan: number;
    rowSpan: number;
    blocks: Block[];
}

export interface MathExpression {
    /** The TeX source where the page supplies it, else the text content. */
    altText: string;
    children: MathNode[];
}

/** Text, or a MathML Core element with allow-listed attributes. */
export type MathNode =
    string | { tag: string; attributes: Record<string, string>; children: MathNode[] };
