import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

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

/** Hashes a secret that is short enough to be recovered from an unkeyed hash. */
export function computeHmac(secret: string, key: Uint8Array): string {
    return createHmac('sha256', key).update(secret).digest('hex');
}
