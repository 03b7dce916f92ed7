export interface Network {
    /** Reports the current state, then each change. Returns a function that unsubscribes. */
    onConnectionChange(listener: (isConnected: boolean) => void): () => void;
}
