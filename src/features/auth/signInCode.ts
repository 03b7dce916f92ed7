export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the complete code in `text`, which may be the whole e-mail, or null. */
export function findCode(text: string): string | null {
    return COMPLETE_CODE_PATTERN.exec(text)?.[0].replace(/\D/g, '') ?? null;
}

/** Returns the digits of a typed, pasted or autofilled code, which may be incomplete. */
export function normalizeCode(text: string): string {
    return findCode(text) ?? text.replace(/\D/g, '').slice(-CODE_LENGTH);
}
