import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { readFileBytes, type ImportFile } from '../importFiles.js';
import { readTextChunks } from './textChunks.js';

const MAX_DEPTH = 512;

/** Keyed by lowercase name. */
export type MarkupAttributes = Partial<Record<string, string>>;

type MarkupEvent =
    | { type: 'open'; name: string; attributes: MarkupAttributes }
    | { type: 'close'; name: string; isImplied: boolean }
    | { type: 'text'; text: string };

export async function readMarkup(file: ImportFile): Promise<string> {
    return decodeBuffer(await readFileBytes(file), { defaultEncoding: 'utf-8' });
}

/** Parses by HTML's rules, since real OPML has bare ampersands and HTML entities too. */
export async function* readMarkupEvents(markup: string): AsyncGenerator<MarkupEvent> {
    const events: MarkupEvent[] = [];
    let depth = 0;
    const parser = new Parser(
        {
            onopentag: (name, attributes) => {
                depth += 1;
                if (depth > MAX_DEPTH) throw new Error(`Markup exceeds maxDepth=${MAX_DEPTH}`);
                events.push({ type: 'open', name, attributes });
            },
            onclosetag: (name, isImplied) => {
                depth -= 1;
                events.push({ type: 'close', name, isImplied });
            },
            ontext: (text) => events.push({ type: 'text', text }),
        },
        { recognizeSelfClosing: true },
    );

    for await (const chunk of readTextChunks(markup)) {
        parser.write(chunk);
        yield* events.splice(0);
    }
    parser.end();
    yield* events;
}
