export async function readBase64(content: Blob | Response): Promise<string> {
    const bytes = new Uint8Array(await content.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
