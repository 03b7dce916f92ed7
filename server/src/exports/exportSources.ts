import { escapeUTF8 } from 'entities';
import { sanitizeText } from '../articles/safeValues.js';
import type { Database } from '../database/database.js';
import { listFolders } from '../sources/folderQueries.js';
import { listSources } from '../sources/sourceQueries.js';
import type { ExportedSource } from './exportFormat.js';

/** Returns the user's sources in the order of their folders, unfiled ones last. */
export async function listExportedSources(
    database: Database,
    userId: string,
): Promise<ExportedSource[]> {
    const folders = await listFolders(database, userId);
    const sources = await listSources(database, userId);
    return [...folders, { id: null, name: null }].flatMap((folder) =>
        sources
            .filter(({ folderId }) => folderId === folder.id)
            .map(({ kind, url, title, muted }) => ({
                kind: kind === 'newsletter' ? kind : 'feed',
                url,
                title,
                muted,
                folderName: folder.name,
            })),
    );
}

function renderFeedOutline({ title, url }: ExportedSource): string {
    const text = escapeUTF8(sanitizeText(title));
    return `<outline type="rss" text="${text}" title="${text}" xmlUrl="${escapeUTF8(url)}"/>\n`;
}

/** feedsmith's generator refuses a list without feeds, which an export must allow. */
export function renderOpml(sources: ExportedSource[]): string {
    const feeds = sources.filter(({ kind }) => kind === 'feed');
    const groups = [...new Set(feeds.map(({ folderName }) => folderName))].map((name) => {
        const outlines = feeds
            .filter(({ folderName }) => folderName === name)
            .map(renderFeedOutline)
            .join('');
        return name
            ? `<outline text="${escapeUTF8(sanitizeText(name))}">\n${outlines}</outline>\n`
            : outlines;
    });
    return `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
<head><title>Inkfold feeds</title></head>
<body>
${groups.join('')}</body>
</opml>
`;
}
