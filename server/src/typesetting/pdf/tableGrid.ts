import type { TableCell } from '../../articles/articleTree.js';

export interface GridCell extends TableCell {
    rowIndex: number;
    columnIndex: number;
}

/** Positions cells as a browser does, but shortens a span that overlaps, which Typst rejects. */
export function placeCells(rows: TableCell[][]): GridCell[] {
    const firstFreeRowByColumn: number[] = [];
    return rows.flatMap((cells, rowIndex) => {
        const isFree = (index: number): boolean => (firstFreeRowByColumn[index] ?? 0) <= rowIndex;
        let columnIndex = 0;
        return cells.map((cell) => {
            while (!isFree(columnIndex)) columnIndex += 1;
            let columnSpan = 0;
            while (columnSpan < cell.columnSpan && isFree(columnIndex + columnSpan)) {
                firstFreeRowByColumn[columnIndex + columnSpan] = rowIndex + cell.rowSpan;
                columnSpan += 1;
            }
            return { ...cell, rowIndex, columnIndex, columnSpan };
        });
    });
}

/** Returns the table that consists of `columnIndexes` alone, with spans cut to fit. */
export function selectColumns<Cell extends GridCell>(
    cells: Cell[],
    columnIndexes: number[],
): Cell[] {
    return cells.flatMap((cell) => {
        const isSpanned = (index: number): boolean =>
            index >= cell.columnIndex && index < cell.columnIndex + cell.columnSpan;
        const columnSpan = columnIndexes.filter(isSpanned).length;
        const columnIndex = columnIndexes.findIndex(isSpanned);
        return columnSpan > 0 ? [{ ...cell, columnIndex, columnSpan }] : [];
    });
}
