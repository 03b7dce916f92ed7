import { getBlockText } from '../../articles/articleText.js';
import type { TableCell } from '../../articles/articleTree.js';
import { estimateLongestTokenWidthEm, estimateWidthEm } from './lineBreaks.js';
import { placeCells, selectColumns, type GridCell } from './tableGrid.js';

const REGULAR_FONT_SCALE = 0.8;
const SMALL_FONT_SCALE = 0.65;
/** Twice the horizontal `inset` in assets/pdf/blocks.typ. */
const CELL_PADDING_EM = 1;
/** A longer token is broken rather than given a wider column. */
const MAX_TOKEN_WIDTH_EM = 10;
const MIN_PROSE_WIDTH_EM = 6;
const MAX_PROSE_WIDTH_EM = 40;
const MAX_HEADER_ROW_COUNT = 2;
const MAX_HEADER_CELL_LENGTH = 100;
const NUMBER_PATTERN = /^[\p{Sc}\d\s.,%+−–—-]*$/u;

export interface PlacedCell extends GridCell {
    /** Set in a column of numbers, which is aligned to the end. */
    isNumeric: boolean;
}

export interface TableLayout<Cell = PlacedCell> {
    /** Relative to the body text. */
    fontScale: number;
    /** In em of the table's font, padding included. */
    columnWidthsEm: number[];
    /** Leading rows that are repeated on every page. */
    headerRowCount: number;
    cells: Cell[];
}

interface Column {
    index: number;
    minWidthEm: number;
    preferredWidthEm: number;
    isNumeric: boolean;
}

/**
 * Fits a table to `lineWidthEm`. One that is too wide even in the small font becomes several
 * tables, each of which repeats the first column.
 */
export function layOutTable(rows: TableCell[][], lineWidthEm: number): TableLayout[] {
    const gridCells = placeCells(rows);
    const columns = measureColumns(gridCells, rows.length);
    const cells = gridCells.map((cell) => ({
        ...cell,
        isNumeric: cell.columnSpan === 1 && columns[cell.columnIndex]?.isNumeric === true,
    }));
    const fitsRegularFont = sumMinWidths(columns) <= lineWidthEm / REGULAR_FONT_SCALE;
    const fontScale = fitsRegularFont ? REGULAR_FONT_SCALE : SMALL_FONT_SCALE;
    const tableWidthEm = lineWidthEm / fontScale;
    return groupColumns(columns, tableWidthEm).map((group) => ({
        fontScale,
        columnWidthsEm: distributeWidth(group, tableWidthEm),
        headerRowCount: countHeaderRows(gridCells),
        cells: selectColumns(
            cells,
            group.map(({ index }) => index),
        ),
    }));
}

export function getCellWidthEm(cell: GridCell, { columnWidthsEm }: TableLayout): number {
    const spannedWidthsEm = columnWidthsEm.slice(
        cell.columnIndex,
        cell.columnIndex + cell.columnSpan,
    );
    return sumValues(spannedWidthsEm) - CELL_PADDING_EM;
}

function measureColumns(cells: GridCell[], rowCount: number): Column[] {
    const columns: Column[] = [];
    for (const cell of cells) {
        const { minWidthEm, preferredWidthEm } = measureCell(cell);
        const isLabel = cell.isHeader || (cell.rowIndex === 0 && rowCount > 1);
        for (let index = cell.columnIndex; index < cell.columnIndex + cell.columnSpan; index += 1) {
            const column = columns[index] ?? {
                minWidthEm: 0,
                preferredWidthEm: 0,
                isNumeric: index > 0,
            };
            columns[index] = {
                index,
                minWidthEm: Math.max(column.minWidthEm, minWidthEm / cell.columnSpan),
                preferredWidthEm: Math.max(
                    column.preferredWidthEm,
                    preferredWidthEm / cell.columnSpan,
                ),
                isNumeric: column.isNumeric && (isLabel || NUMBER_PATTERN.test(getCellText(cell))),
            };
        }
    }
    return columns;
}

function measureCell(cell: TableCell): Pick<Column, 'minWidthEm' | 'preferredWidthEm'> {
    const text = getCellText(cell);
    const isText = cell.blocks.every(({ type }) => type === 'paragraph');
    const textWidthEm = Math.min(estimateWidthEm(text), MAX_PROSE_WIDTH_EM);
    const tokenWidthEm = Math.min(
        isText ? estimateLongestTokenWidthEm(text) : Infinity,
        MAX_TOKEN_WIDTH_EM,
    );
    const minWidthEm = Math.max(tokenWidthEm, Math.min(textWidthEm / 2, MIN_PROSE_WIDTH_EM));
    return {
        minWidthEm: minWidthEm + CELL_PADDING_EM,
        preferredWidthEm: Math.max(textWidthEm, minWidthEm) + CELL_PADDING_EM,
    };
}

function groupColumns(columns: Column[], tableWidthEm: number): Column[][] {
    const firstColumn = columns.slice(0, 1);
    const repeatedColumns = sumMinWidths(firstColumn) <= tableWidthEm / 3 ? firstColumn : [];
    const groups: Column[][] = [];
    for (const column of columns) {
        const group = groups.at(-1);
        if (!group) groups.push([column]);
        else if (sumMinWidths([...group, column]) <= tableWidthEm) group.push(column);
        else groups.push([...repeatedColumns, column]);
    }
    return groups;
}

/** Gives each column its minimum, and most of the rest to the columns whose text wraps. */
function distributeWidth(columns: Column[], tableWidthEm: number): number[] {
    const minTableWidthEm = sumMinWidths(columns);
    if (minTableWidthEm > tableWidthEm) {
        return columns.map(({ minWidthEm }) => (minWidthEm * tableWidthEm) / minTableWidthEm);
    }
    const getWeight = (column: Column): number => column.preferredWidthEm - column.minWidthEm + 1;
    const widthPerWeightEm = (tableWidthEm - minTableWidthEm) / sumValues(columns.map(getWeight));
    return columns.map((column) => column.minWidthEm + getWeight(column) * widthPerWeightEm);
}

/** Returns 0 unless the leading header rows are short and no cell spans beyond them. */
function countHeaderRows(cells: GridCell[]): number {
    const firstBodyCell = cells.find((cell) => !cell.isHeader && cell.blocks.length > 0);
    const headerRowCount = firstBodyCell?.rowIndex ?? 0;
    const isRepeatable = cells
        .filter(({ rowIndex }) => rowIndex < headerRowCount)
        .every(
            (cell) =>
                cell.rowIndex + cell.rowSpan <= headerRowCount &&
                getCellText(cell).length <= MAX_HEADER_CELL_LENGTH,
        );
    return isRepeatable && headerRowCount <= MAX_HEADER_ROW_COUNT ? headerRowCount : 0;
}

function getCellText({ blocks }: TableCell): string {
    return blocks.map(getBlockText).join('\n');
}

function sumMinWidths(columns: Column[]): number {
    return sumValues(columns.map(({ minWidthEm }) => minWidthEm));
}

function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}
