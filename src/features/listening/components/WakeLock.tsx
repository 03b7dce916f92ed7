import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted, because a locked phone suspends the app and its narration. */
export function WakeLock(): null {
    // On Android, releasing the lock rejects if the activity has already been destroyed.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}
