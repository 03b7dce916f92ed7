import type { ArticleImage, ArticleTree, Block, Inline } from './articleTree.js';
import { transformBlocks } from './transformBlocks.js';

/** Returns the images of `tree` in document order, repeats included. */
export function listArticleImages(tree: ArticleTree): ArticleImage[] {
    const images: ArticleImage[] = [];
    transformBlocks(tree, (block) => {
        if (block.type === 'figure') images.push(block.image);
        return [block];
    });
    return images;
}

/** Where `replaceImage` returns null, the figure becomes its caption or alt text, if it has any. */
export function replaceArticleImages(
    tree: ArticleTree,
    replaceImage: (image: ArticleImage) => ArticleImage | null,
): ArticleTree {
    return transformBlocks(tree, (block) => {
        if (block.type !== 'figure') return [block];
        const image = replaceImage(block.image);
        return image ? [{ ...block, image }] : describeImage(block.image, block.caption);
    });
}

function describeImage({ alt }: ArticleImage, caption: Inline[]): Block[] {
    if (caption.length > 0) return [{ type: 'paragraph', children: caption }];
    return alt === '' ? [] : [{ type: 'paragraph', children: [{ type: 'text', text: alt }] }];
}
