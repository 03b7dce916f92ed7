import { stringify } from 'csv-stringify/sync';
import { escapeUTF8 } from 'entities';
import { renderLink, renderPageHead } from './articlePage.js';
import type { LibraryItem } from './exportedItems.js';

type LibraryItems = AsyncIterable<LibraryItem>;

const CSV_COLUMNS = [
    'Title',
    'URL',
    'Source',
    'Author',
    'Saved at',
    'State',
    'Reading progress',
    'File',
];
const MARKDOWN_SYNTAX_PATTERN = /[\\`*_[\]<>#|~&]|^[-+=]|(?<=^\d+)[.)]/gm;

export async function* renderItemsJson(libraryItems: LibraryItems): AsyncGenerator<string> {
    let separator = '';
    yield '[';
    for await (const { exported } of libraryItems) {
        yield `${separator}\n${JSON.stringify(exported)}`;
        separator = ',';
    }
    yield '\n]\n';
}

/** Excel needs the byte order mark to read UTF-8. */
export async function* renderItemsCsv(libraryItems: LibraryItems): AsyncGenerator<string> {
    const options = { escape_formulas: true, quoted_string: true, record_delimiter: '\r\n' };
    yield stringify([CSV_COLUMNS], { ...options, bom: true });
    for await (const { exported } of libraryItems) {
        const { title, url, sourceTitle, author, savedAt, state, readProgress } = exported;
        const filePath = exported.articlePath ?? exported.originalPath;
        yield stringify(
            [[title, url, sourceTitle, author, savedAt, state, readProgress, filePath]],
            options,
        );
    }
}

export async function* renderIndexPage(libraryItems: LibraryItems): AsyncGenerator<string> {
    yield renderPageHead('Your Inkfold library', 'en');
    for await (const { exported } of libraryItems) {
        const href = exported.articlePath ?? exported.originalPath ?? exported.url;
        const title = href ? renderLink(href, exported.title) : escapeUTF8(exported.title);
        const [savedDate] = exported.savedAt.split('T');
        const details = [exported.sourceTitle, savedDate].filter(Boolean).join(' · ');
        yield `<p dir="auto">${title}<br><small>${escapeUTF8(details)}</small></p>\n`;
    }
}

function escapeMarkdown(text: string): string {
    return text.replace(MARKDOWN_SYNTAX_PATTERN, '\\$&');
}

export async function* renderHighlightsMarkdown(
    libraryItems: LibraryItems,
): AsyncGenerator<string> {
    yield '# Highlights\n';
    for await (const { exported } of libraryItems) {
        if (exported.highlights.length === 0) continue;
        yield `\n## ${escapeMarkdown(exported.title)}\n`;
        if (exported.url) yield `\n<${exported.url}>\n`;
        for (const { text, note } of exported.highlights) {
            yield `\n${escapeMarkdown(text).replace(/^/gm, '> ')}\n`;
            if (note) yield `\n${escapeMarkdown(note)}\n`;
        }
    }
}
