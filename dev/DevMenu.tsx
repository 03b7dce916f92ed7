export function DevMenu(): null {
    return null;
}
