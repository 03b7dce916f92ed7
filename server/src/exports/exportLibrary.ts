import type { ServerContext } from '../serverContext.js';
import { listFolders } from '../sources/folderQueries.js';
import { readArticleFiles } from './articleFiles.js';
import { listItemIds, readLibraryItems, type LibraryItem } from './exportedItems.js';
import { EXPORT_DATA_PATHS } from './exportFormat.js';
import { listExportedSources, renderOpml } from './exportSources.js';
import {
    renderHighlightsMarkdown,
    renderIndexPage,
    renderItemsCsv,
    renderItemsJson,
} from './libraryLists.js';
import type { ZipEntry } from './writeZip.js';

/** Yields the files of a library export. Each list reads the items again, so none is held whole. */
export async function* readLibraryFiles(
    context: ServerContext,
    userId: string,
): AsyncGenerator<ZipEntry> {
    const folders = await listFolders(context.database, userId);
    const sources = await listExportedSources(context.database, userId);
    const itemIds = await listItemIds(context.database, userId);
    const readItems = (): AsyncIterable<LibraryItem> => readLibraryItems(context, userId, itemIds);

    yield { path: 'index.html', content: renderIndexPage(readItems()) };
    yield { path: 'articles.csv', content: renderItemsCsv(readItems()) };
    yield { path: 'highlights.md', content: renderHighlightsMarkdown(readItems()) };
    yield { path: 'feeds.opml', content: renderOpml(sources) };
    yield {
        path: EXPORT_DATA_PATHS.folders,
        content: JSON.stringify(folders.map(({ name }) => ({ name }))),
    };
    yield { path: EXPORT_DATA_PATHS.sources, content: JSON.stringify(sources) };
    yield { path: EXPORT_DATA_PATHS.items, content: renderItemsJson(readItems()) };
    for await (const libraryItem of readItems()) yield* readArticleFiles(context, libraryItem);
}
