import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { renderArticleHtml } from '../articles/renderArticleHtml.js';
import { getImagePath } from '../images/imagePaths.js';
import { extractStoredContent } from '../items/extractStoredContent.js';
import { getOriginalFilePath } from '../items/itemFiles.js';
import { itemContents, type Item } from '../items/itemTables.js';
import type { ServerContext } from '../serverContext.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { listPageImageIds, renderArticlePage } from './articlePage.js';
import type { LibraryItem } from './exportedItems.js';
import type { ZipEntry } from './writeZip.js';

/** A deferred item has no article HTML yet, so it is extracted here and keeps its remote images. */
async function loadArticleHtml(context: ServerContext, item: Item): Promise<string | null> {
    const [content] = await context.database
        .select({ html: itemContents.html, suppliedHtml: itemContents.suppliedHtml })
        .from(itemContents)
        .where(eq(itemContents.itemId, item.id));
    if (!content) return null;
    if (content.html !== null) return content.html;

    const result = await catchResourceLimitError(
        extractStoredContent(context, item, content.suppliedHtml),
    );
    return result?.ok ? renderArticleHtml(result.value.tree) : null;
}

/** Yields nothing if the file was deleted, with its item, during the export. */
async function* readStoredFile(filePath: string, entryPath: string): AsyncGenerator<ZipEntry> {
    const content = await readFile(filePath).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
    });
    if (content) yield { path: entryPath, content };
}

/** Yields the item's uploaded original, its page and the page's images. */
export async function* readArticleFiles(
    context: ServerContext,
    { item, exported: { articlePath, originalPath } }: LibraryItem,
): AsyncGenerator<ZipEntry> {
    if (originalPath) {
        yield* readStoredFile(getOriginalFilePath(context.config, item), originalPath);
    }

    const html = articlePath && (await loadArticleHtml(context, item));
    if (!html) return;
    const page = renderArticlePage(item, html);
    yield { path: articlePath, content: page };

    for (const imageId of new Set(listPageImageIds(page))) {
        const imagePath = getImagePath(context.config, item.userId, imageId);
        yield* readStoredFile(imagePath, `${path.posix.dirname(articlePath)}/${imageId}`);
    }
}
