export interface Utterance {
    text: string;
    /** A BCP 47 tag. `null` selects the phone's language. */
    language: string | null;
    /** 1 is the normal speed. */
    rate: number;
    onDone: () => void;
    onError: () => void;
}

/** There is no pause, because Android's speech engine has none. */
export interface Speech {
    /** Returns a function that cancels `utterance`, after which neither of its callbacks runs. */
    speakUtterance(utterance: Utterance): () => void;
}
