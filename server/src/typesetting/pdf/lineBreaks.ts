/** Equals `line-width` in assets/pdf/theme.typ. */
export const LINE_WIDTH_EM = 33;

export const ZERO_WIDTH_SPACE = '\u200B';
/** Text in which Typst may find no break: no space, and no script that breaks without spaces. */
const TOKEN_PATTERN =
    /[^ \n\u200B\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]+/gu;
/** Wider tokens, such as URLs, leave gaps in justified text unless they break at separators. */
const MAX_UNBROKEN_WIDTH_EM = 12;
const AFTER_SEPARATOR_PATTERN = /(?<=[/\\._=&?:,(\u00A0])(?=\p{Letter})/u;
/** A character with its combining marks, or a joined emoji. `Intl.Segmenter` is quadratic. */
const CHARACTER_PATTERN = /.(?:\p{Mark}|\p{Emoji_Modifier}|\u200D.?)*/gsu;

const NARROW_CHARACTER_PATTERN = /[ !"'(),./:;[\]a-ln-vx-z-]/;
const WIDE_CHARACTER_PATTERN = /[mwMW@%—ЖШЩЮжшщю\u2100-\u{10FFFF}]/u;
const CHARACTER_WIDTHS_EM = { narrow: 0.6, regular: 0.72, wide: 1.15 };

/** Returns an estimate that is rarely below the printed width, in any of the fonts. */
export function estimateWidthEm(text: string): number {
    let widthEm = 0;
    for (const character of text) widthEm += estimateCharacterWidthEm(character);
    return widthEm;
}

export function estimateLongestTokenWidthEm(text: string): number {
    const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
    return tokens.reduce((widthEm, token) => Math.max(widthEm, estimateWidthEm(token)), 0);
}

export function hasOverflowingToken(text: string, lineWidthEm: number): boolean {
    return text.match(TOKEN_PATTERN)?.some((token) => !fitsWidth(token, lineWidthEm)) ?? false;
}

/** Inserts zero-width spaces, because Typst lets a token wider than the line run off the page. */
export function addLineBreaks(text: string, lineWidthEm: number): string {
    return text.replace(TOKEN_PATTERN, (token) => {
        if (fitsWidth(token, Math.min(MAX_UNBROKEN_WIDTH_EM, lineWidthEm))) return token;
        const parts = token.split(AFTER_SEPARATOR_PATTERN);
        return parts.flatMap((part) => splitToFit(part, lineWidthEm)).join(ZERO_WIDTH_SPACE);
    });
}

function splitToFit(text: string, lineWidthEm: number): string[] {
    return fitsWidth(text, lineWidthEm) ? [text] : (text.match(CHARACTER_PATTERN) ?? []);
}

/** Most words fit even in the widest characters, so their length alone decides. */
function fitsWidth(text: string, widthEm: number): boolean {
    return text.length * CHARACTER_WIDTHS_EM.wide <= widthEm || estimateWidthEm(text) <= widthEm;
}

function estimateCharacterWidthEm(character: string): number {
    if (NARROW_CHARACTER_PATTERN.test(character)) return CHARACTER_WIDTHS_EM.narrow;
    if (WIDE_CHARACTER_PATTERN.test(character)) return CHARACTER_WIDTHS_EM.wide;
    return CHARACTER_WIDTHS_EM.regular;
}
