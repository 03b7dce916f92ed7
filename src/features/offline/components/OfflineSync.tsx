export function OfflineSync(): null {
    return null;
}
