export function ShareReceiver(): null {
    return null;
}
