import { getText, replaceElement, selectAll } from './dom.js';

const MIN_DATA_ROW_COUNT = 2;
const MIN_DATA_COLUMN_COUNT = 2;
/** Without header cells, a cell with more characters than this is a column of the page. */
const MAX_DATA_CELL_LENGTH = 600;
const BLOCK_CONTENT_SELECTOR = 'p, div, br, h1, h2, h3, h4, ul, ol';
const MAX_ROW_LABEL_LENGTH = 30;

/** Replaces tables that only position content with their cells, in reading order. */
export function unwrapLayoutTables(root: Element): void {
    const layoutTables = selectAll(root, 'table').filter((table) => !isDataTable(table));
    for (const table of layoutTables.reverse()) {
        const rows = listRows(table).map(unwrapRow);
        replaceElement(table, 'div', [...listChildren(table, 'caption'), ...rows]);
    }
}

function isDataTable(table: Element): boolean {
    if (table.querySelector('table')) return false;
    const filledRows = listRows(table)
        .map((row) => [...row.children].map(getText).filter((text) => text !== ''))
        .filter((cellTexts) => cellTexts.length >= MIN_DATA_COLUMN_COUNT);
    if (filledRows.length < MIN_DATA_ROW_COUNT) return table.querySelector('thead th') !== null;
    if (table.querySelector('th, thead, caption')) return true;
    return (
        !table.matches('[role="presentation"], [role="none"]') &&
        !table.querySelector('h1, h2, h3') &&
        filledRows.flat().every((text) => text.length <= MAX_DATA_CELL_LENGTH)
    );
}

/** A row such as a bullet and its text, or a label and its value, stays on one line. */
function unwrapRow(row: Element): Element {
    const isOneLine =
        !row.querySelector(BLOCK_CONTENT_SELECTOR) &&
        getText(row.firstElementChild).length <= MAX_ROW_LABEL_LENGTH;
    for (const cell of [...row.children]) {
        replaceElement(cell, isOneLine ? 'span' : 'div').after(' ');
    }
    return replaceElement(row, 'div');
}

function listRows(table: Element): Element[] {
    return listChildren(table, 'thead, tbody, tfoot').flatMap((section) =>
        listChildren(section, 'tr'),
    );
}

function listChildren(element: Element, selector: string): Element[] {
    return [...element.children].filter((child) => child.matches(selector));
}
