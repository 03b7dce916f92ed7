import pMap from 'p-map';
import { listArticleImages, replaceArticleImages } from '../articles/articleImages.js';
import type { ArticleTree } from '../articles/articleTree.js';
import type { ConvertedImage, ExtractedArticle, ImageSize } from '../extraction/extractionTasks.js';
import type { Item } from '../items/itemTables.js';
import { parseWebUrl } from '../items/parseLink.js';
import type { ServerContext } from '../serverContext.js';
import { writeDataFile } from '../storage/dataFiles.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { createImageId, getImagePath } from './imagePaths.js';

const MAX_IMAGE_COUNT = 200;
const DOWNLOAD_CONCURRENCY = 6;
/** No download starts later, so a hanging image host cannot delay the text for long. */
const DOWNLOAD_DEADLINE_MS = 55_000;
const MIN_LEAD_IMAGE_PIXELS = 150;
const MAX_LEAD_IMAGE_ASPECT_RATIO = 3;

type StoredImage = ConvertedImage & { id: string };

async function downloadImage(
    context: ServerContext,
    item: Item,
    src: string,
): Promise<Uint8Array | undefined> {
    const url = parseWebUrl(src);
    if (!url) return undefined;
    // Hosts that refuse hotlinking serve an image only with their own site as the referrer.
    const headers = {
        accept: 'image/jpeg,image/png,image/*;q=0.8,*/*;q=0.5',
        ...(item.url && { referer: `${new URL(item.url).origin}/` }),
    };
    const resource = await context.fetchUrl(url, headers).catch(() => undefined);
    return resource?.bytes;
}

async function storeImage(
    context: ServerContext,
    item: Item,
    bytes: Uint8Array,
    size: ImageSize,
): Promise<StoredImage | null> {
    const image = await catchResourceLimitError(
        context.extractionPool.runTask('convertImage', { bytes, size }),
    );
    if (!image) return null;

    const id = createImageId(item.id, image);
    await writeDataFile(getImagePath(context.config, item.userId, id), image.bytes);
    return { ...image, id };
}

async function storeBodyImages(
    context: ServerContext,
    item: Item,
    article: ExtractedArticle,
): Promise<Map<string, StoredImage>> {
    const srcs = [...new Set(listArticleImages(article.tree).map((image) => image.src))].slice(
        0,
        MAX_IMAGE_COUNT,
    );
    const deadline = AbortSignal.timeout(DOWNLOAD_DEADLINE_MS);
    const entries = await pMap(
        srcs,
        async (src) => {
            const bytes =
                article.embeddedImages.get(src) ??
                (deadline.aborted ? undefined : await downloadImage(context, item, src));
            const image = bytes && (await storeImage(context, item, bytes, 'article'));
            return image ? [[src, image] as const] : [];
        },
        { concurrency: DOWNLOAD_CONCURRENCY },
    );
    return new Map(entries.flat());
}

/** Excludes icons and banners. */
function isLeadImageCandidate({ width, height }: ConvertedImage): boolean {
    return (
        Math.min(width, height) >= MIN_LEAD_IMAGE_PIXELS &&
        width / height <= MAX_LEAD_IMAGE_ASPECT_RATIO
    );
}

/** Stores the images and a thumbnail. An unreachable or undecodable image becomes its alt text. */
export async function storeArticleImages(
    context: ServerContext,
    item: Item,
    article: ExtractedArticle,
): Promise<{ tree: ArticleTree; thumbnailImageId: string | null }> {
    const imagesBySrc = await storeBodyImages(context, item, article);
    const tree = replaceArticleImages(article.tree, ({ src, alt }) => {
        const image = imagesBySrc.get(src);
        return image
            ? { src: `/images/${image.id}`, alt, width: image.width, height: image.height }
            : null;
    });

    const leadImageBytes =
        [...imagesBySrc.values()].find(isLeadImageCandidate)?.bytes ??
        (article.leadImageUrl
            ? await downloadImage(context, item, article.leadImageUrl)
            : undefined);
    const thumbnail =
        leadImageBytes && (await storeImage(context, item, leadImageBytes, 'thumbnail'));
    return { tree, thumbnailImageId: thumbnail?.id ?? null };
}
