export function EntitlementSync(): null {
    return null;
}
