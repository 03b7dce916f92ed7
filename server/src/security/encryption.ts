import { CompactEncrypt, compactDecrypt } from 'jose';

/** Returns `plaintext` as a compact JWE, encrypted with AES-256-GCM. */
export function encryptText(plaintext: string, key: Uint8Array): Promise<string> {
    return new CompactEncrypt(Buffer.from(plaintext))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key);
}

export async function decryptText(ciphertext: string, key: Uint8Array): Promise<string> {
    const { plaintext } = await compactDecrypt(ciphertext, key);
    return Buffer.from(plaintext).toString();
}
