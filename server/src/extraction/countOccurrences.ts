export function countOccurrences<Value>(values: Value[]): Map<Value, number> {
    const countsByValue = new Map<Value, number>();
    for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    return countsByValue;
}
