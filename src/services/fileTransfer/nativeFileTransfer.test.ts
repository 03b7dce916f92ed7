import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/services/fileTransfer/fileTransfer';
import { nativeFileTransfer } from '@/services/fileTransfer/nativeFileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Yields each string of `parts` as a chunk and throws each error. */
async function* createChunks(parts: (string | Error)[]): SharedFile['chunks'] {
    for (const part of parts) {
        if (part instanceof Error) throw part;
        yield new TextEncoder().encode(part);
    }
}

function shareParts(parts: (string | Error)[], fileName = 'feeds.opml'): Promise<void> {
    return nativeFileTransfer.shareFile({
        fileName,
        mimeType: 'text/xml',
        chunks: createChunks(parts),
    });
}

function listSharedFiles(): File[] {
    return jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

it('shares a file that holds every chunk in order', async () => {
    await shareParts(['first ', 'second']);

    expect(listSharedFiles()[0]?.textSync()).toBe('first second');
});

it.each([
    ['AC/DC: Live?.txt', 'AC-DC- Live-.txt'],
    ['Report [final] x^2.pdf', 'Report -final- x-2.pdf'],
])('replaces the reserved characters in fileName=%j', async (fileName, expectedName) => {
    await shareParts(['text'], fileName);

    expect(listSharedFiles()[0]?.name).toBe(expectedName);
});

it('keeps the files of concurrent transfers separate', async () => {
    await Promise.all([shareParts(['first']), shareParts(['second'])]);

    expect(listSharedFiles().map((file) => file.textSync())).toEqual(['first', 'second']);
});

it('does not share an incomplete file', async () => {
    const transfer = shareParts(['first', new Error('ECONNRESET')]);

    await expect(transfer).rejects.toThrow('ECONNRESET');
    expect(shareAsync).not.toHaveBeenCalled();
});

it("gives the picker's copy its original name", async () => {
    const pickerCopy = new File(Paths.cache, 'a1b2c3.txt');
    pickerCopy.write('notes');
    const asset = { uri: pickerCopy.uri, name: 'walking.txt', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const document = await nativeFileTransfer.pickDocument(['text/plain']);

    expect(document).toMatchObject({ uri: expect.stringMatching(/\/walking\.txt$/), sizeBytes: 5 });
});

it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    const document = await nativeFileTransfer.pickDocument(['text/plain']);

    expect(document).toBeNull();
});
