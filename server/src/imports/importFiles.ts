import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ApiError } from '../http/apiError.js';
import { BYTES_PER_MEGABYTE } from '../units.js';

const MAX_DECOMPRESSED_BYTES = 4096 * BYTES_PER_MEGABYTE;
const MAX_ZIP_ENTRY_COUNT = 250_000;
const HEAD_BYTE_COUNT = 16_384;
const ZIP_SIGNATURE = 'PK\x03\x04';

export interface ImportFile {
    byteCount: number;
    openStream: () => Promise<Readable>;
}

/** The files of an upload by path: the entries of a ZIP, or else the upload itself. */
export type ImportFiles = Map<string, ImportFile>;

export async function readFileBytes(file: ImportFile): Promise<Buffer> {
    return buffer(await file.openStream());
}

export async function readFileHead(file: ImportFile): Promise<Buffer> {
    let head = Buffer.alloc(0);
    for await (const chunk of await file.openStream()) {
        head = Buffer.concat([head, chunk as Buffer]);
        if (head.length >= HEAD_BYTE_COUNT) break;
    }
    return head.subarray(0, HEAD_BYTE_COUNT);
}

/** An export that was unpacked and compressed again has all its files in one directory. */
function stripCommonDirectory(files: ImportFiles): ImportFiles {
    const filePaths = [...files.keys()];
    const prefix = `${filePaths[0]?.split('/')[0]}/`;
    if (!filePaths.every((filePath) => filePath.startsWith(prefix))) return files;
    return new Map([...files].map(([filePath, file]) => [filePath.slice(prefix.length), file]));
}

async function listZipFiles(zipFile: yauzl.ZipFile): Promise<ImportFiles> {
    if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
        throw new ApiError('file_too_large', 'The ZIP exceeds the limit of 250,000 files');
    }

    const files: ImportFiles = new Map();
    let totalByteCount = 0;
    for await (const entry of zipFile.eachEntry()) {
        totalByteCount += entry.uncompressedSize;
        if (totalByteCount > MAX_DECOMPRESSED_BYTES) {
            throw new ApiError('file_too_large', 'The ZIP exceeds the limit of 4 GB decompressed');
        }
        if (entry.isEncrypted()) {
            throw new ApiError('file_encrypted', 'The ZIP is protected by a password');
        }
        if (entry.fileName.endsWith('/') || entry.fileName.startsWith('__MACOSX/')) continue;
        // yauzl ends a stream with an error if it exceeds the size that its entry declares.
        files.set(entry.fileName, {
            byteCount: entry.uncompressedSize,
            openStream: () => zipFile.openReadStreamPromise(entry),
        });
    }
    return stripCommonDirectory(files);
}

/** Opens an upload for the duration of `readFiles`. Nothing is unpacked to disk. */
export async function runWithImportFiles<Result>(
    uploadPath: string,
    readFiles: (files: ImportFiles) => Promise<Result>,
): Promise<Result> {
    const upload: ImportFile = {
        byteCount: (await stat(uploadPath)).size,
        openStream: async () => createReadStream(uploadPath),
    };
    const isZip = (await readFileHead(upload)).indexOf(ZIP_SIGNATURE) === 0;
    if (!isZip) return readFiles(new Map([[path.basename(uploadPath), upload]]));

    const zipFile = await yauzl.openPromise(uploadPath, { autoClose: false });
    try {
        return await readFiles(await listZipFiles(zipFile));
    } finally {
        zipFile.close();
    }
}
