export function sumMinutes(entries: { minutes: number }[]): number {
    return entries.reduce((totalMinutes, { minutes }) => totalMinutes + minutes, 0);
}
