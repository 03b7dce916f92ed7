import type { InlineStyle, MathNode } from '../../articles/articleTree.js';
import type { TableLayout, PlacedCell } from './tableLayout.js';

/** The data of assets/pdf/blocks.typ: a `Block` with the layout decisions made. */
export type PdfBlock =
    /** A `lineGroup` is a paragraph with line breaks, and a `stanza` one whose lines are short. */
    | { type: 'paragraph' | 'lineGroup' | 'stanza'; children: PdfInline[] }
    /** A paragraph that stays on the page of the next block. */
    | { type: 'stickyParagraph'; children: PdfInline[] }
    | { type: 'heading'; level: number; children: PdfInline[] }
    | { type: 'quote'; blocks: PdfBlock[] }
    | { type: 'list'; ordered: boolean; start: number; items: PdfBlock[][] }
    | { type: 'codeBlock'; lines: CodeLine[] }
    | {
          type: 'figure';
          image: PdfImage;
          caption: PdfInline[];
          maxWidthEm: number;
          isFloating: boolean;
      }
    | ({ type: 'table'; caption: PdfInline[]; isBreakable: boolean } & TableLayout<PdfCell>)
    | { type: 'mathBlock'; nodes: MathNode[] }
    | { type: 'thematicBreak' };

/** The data of assets/pdf/inlines.typ. */
export type PdfInline =
    | string
    | { type: 'styled'; style: InlineStyle; children: PdfInline[] }
    | { type: 'link'; href: string; children: PdfInline[] }
    /** A marker together with its note, which is printed at the bottom of the page. */
    | { type: 'footnote'; id: string; number: number; children: PdfInline[] }
    /** A marker that links to an earlier footnote or to an endnote. */
    | { type: 'noteReference'; id: string; number: number }
    | { type: 'inlineMath'; nodes: MathNode[]; maxWidthEm: number }
    | { type: 'lineBreak' };

export interface PdfImage {
    path: string;
    /** In pixels. */
    width: number;
    height: number;
}

export interface CodeLine {
    /** In characters. */
    indent: number;
    text: string;
}

type PdfCell = Omit<PlacedCell, 'blocks'> & { blocks: PdfBlock[] };
