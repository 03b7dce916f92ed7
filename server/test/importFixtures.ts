import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { zipSync } from 'fflate';
import type supertest from 'supertest';
import type { ImportEntry } from '../src/imports/importEntries.js';
import type { ImportFile } from '../src/imports/importFiles.js';
import type { Import } from '../src/imports/importTables.js';
import { fetchItems } from './feedFixtures.js';
import type { TestServer, TestUser } from './testServer.js';

/** Returns a sample export with two links, whose addresses are below `baseUrl`. */
export async function readSampleExport(fileName: string, baseUrl: string): Promise<string> {
    const text = await readFile(new URL(`fixtures/imports/${fileName}`, import.meta.url), 'utf8');
    return text.replaceAll('http://site.invalid', baseUrl);
}

export function createZip(contentsByPath: Record<string, string | Uint8Array>): Buffer {
    const entries = Object.entries(contentsByPath).map(
        ([path, content]) => [path, Buffer.from(content)] as const,
    );
    return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function uploadImport(
    user: TestUser,
    content: string | Buffer,
): Promise<supertest.Response> {
    return user.api.post('/imports').attach('file', Buffer.from(content), 'export');
}

/** Uploads `content`, runs the due jobs and returns the import. */
export async function importFile(
    server: TestServer,
    user: TestUser,
    content: string | Buffer,
): Promise<Import> {
    const response = await uploadImport(user, content);
    if (!response.ok) throw new Error(`POST /imports failed with body=${response.text}`);
    await server.runDueJobs();
    return (await user.api.get(`/imports/${response.body.id}`)).body;
}

/** Returns the first page of the inbox, then that of the archive. */
export async function listLibraryItems(user: TestUser): ReturnType<typeof fetchItems> {
    return [...(await fetchItems(user)), ...(await fetchItems(user, 'archived'))];
}

/** Runs a format's reader on a file in memory. */
export async function collectEntries(
    readEntries: (file: ImportFile) => AsyncIterable<ImportEntry>,
    content: string | Buffer,
): Promise<ImportEntry[]> {
    const bytes = Buffer.from(content);
    const file: ImportFile = {
        byteCount: bytes.length,
        openStream: async () => Readable.from(bytes),
    };
    return Readable.from(readEntries(file)).toArray();
}
