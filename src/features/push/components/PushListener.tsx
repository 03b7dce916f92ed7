export function PushListener(): null {
    return null;
}
