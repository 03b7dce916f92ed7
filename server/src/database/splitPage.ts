/** Takes the result of a query with the limit `pageSize + 1`, whose extra row proves a next page. */
export function splitPage<Row>(
    rows: Row[],
    pageSize: number,
    formatCursor: (lastRow: Row) => string,
): { page: Row[]; nextCursor: string | null } {
    const page = rows.slice(0, pageSize);
    const lastRow = rows.length > pageSize ? page.at(-1) : undefined;
    return { page, nextCursor: lastRow ? formatCursor(lastRow) : null };
}
