import { describe, expect, it } from 'vitest';
import type { TableCell } from '../../articles/articleTree.js';
import { LINE_WIDTH_EM } from './lineBreaks.js';
import { layOutTable } from './tableLayout.js';

function createCell(text: string, overrides: Partial<TableCell> = {}): TableCell {
    return {
        isHeader: false,
        columnSpan: 1,
        rowSpan: 1,
        blocks: [{ type: 'paragraph', children: [{ type: 'text', text }] }],
        ...overrides,
    };
}

describe('layOutTable', () => {
    it('places a cell beside the row span from the row above', () => {
        const rows = [[createCell('a', { rowSpan: 2 }), createCell('b')], [createCell('c')]];

        const [layout] = layOutTable(rows, LINE_WIDTH_EM);

        expect(layout?.cells[2]).toMatchObject({ rowIndex: 1, columnIndex: 1 });
    });

    it('shortens a column span that overlaps a row span', () => {
        const rows = [
            [createCell('a'), createCell('b', { rowSpan: 2 })],
            [createCell('c', { columnSpan: 2 })],
        ];

        const [layout] = layOutTable(rows, LINE_WIDTH_EM);

        expect(layout?.cells[2]?.columnSpan).toBe(1);
    });

    it('marks only a column of numbers as numeric', () => {
        const rows = [[createCell('Rope'), createCell('Hemp'), createCell('€1,200.50')]];

        const [layout] = layOutTable(rows, LINE_WIDTH_EM);

        expect(layout?.cells.map(({ isNumeric }) => isNumeric)).toEqual([false, false, true]);
    });

    it('repeats the first column in each part of a table that is too wide', () => {
        const firstCell = createCell('Brest');
        const rows = [[firstCell, ...Array.from({ length: 12 }, () => createCell('123456'))]];

        const layouts = layOutTable(rows, LINE_WIDTH_EM);

        expect(layouts.map(({ cells }) => cells[0]?.blocks)).toEqual([
            firstCell.blocks,
            firstCell.blocks,
        ]);
    });

    it('does not repeat a header that spans into the body', () => {
        const rows = [[createCell('a', { isHeader: true, rowSpan: 2 })], [createCell('b')]];

        const [layout] = layOutTable(rows, LINE_WIDTH_EM);

        expect(layout?.headerRowCount).toBe(0);
    });
});
