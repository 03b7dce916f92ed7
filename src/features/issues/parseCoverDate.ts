/** Parses `YYYY-MM-DD` as a local date. `new Date(coverDate)` is the previous day west of UTC. */
export function parseCoverDate(coverDate: string): Date {
    return new Date(`${coverDate}T12:00:00`);
}
