const DENSE_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const DENSE_CHARACTER_WEIGHT = 2;

/** Returns the length of `text`, with CJK characters weighted so that one limit suits any script. */
export function measureLength(text: string): number {
    const denseCharacterCount = text.match(DENSE_SCRIPT_PATTERN)?.length ?? 0;
    return text.length + denseCharacterCount * (DENSE_CHARACTER_WEIGHT - 1);
}
