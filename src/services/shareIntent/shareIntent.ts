export interface ShareIntent {
    /**
     * Reports the text of each share once, including the share that launched the app. The text is
     * empty if the shared content has none. Returns a function that unsubscribes.
     */
    onShare(listener: (text: string) => void): () => void;
}
