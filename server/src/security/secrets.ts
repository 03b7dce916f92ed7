import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Lowercase letters and digits, without those that look alike. */
const READABLE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export function generateToken(): string {
    return randomBytes(32).toString('hex');
}

/** Returns a random string for people to type, with about 5 bits of entropy per character. */
export function generateReadableSecret(length: number): string {
    return Array.from(
        { length },
        () => READABLE_ALPHABET[randomInt(READABLE_ALPHABET.length)],
    ).join('');
}

export function computeSha256(data: string | Uint8Array): string {
    return createHash('sha256').update(data).digest('hex');
}
