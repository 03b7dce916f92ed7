import type { ArticleTree, Block } from './articleTree.js';

type BlockTransform = (block: Block) => Block[];

/** Returns a copy of `tree` in which `transform` has replaced every block, children first. */
export function transformBlocks(tree: ArticleTree, transform: BlockTransform): ArticleTree {
    return {
        blocks: transformEach(tree.blocks, transform),
        footnotes: tree.footnotes.map((footnote) => transformContainer(footnote, transform)),
    };
}

function transformEach(blocks: Block[], transform: BlockTransform): Block[] {
    return blocks.flatMap((block) => transform(transformChildren(block, transform)));
}

function transformChildren(block: Block, transform: BlockTransform): Block {
    switch (block.type) {
        case 'quote':
            return transformContainer(block, transform);
        case 'list':
            return { ...block, items: block.items.map((item) => transformEach(item, transform)) };
        case 'table': {
            const rows = block.rows.map((cells) =>
                cells.map((cell) => transformContainer(cell, transform)),
            );
            return { ...block, rows };
        }
        default:
            return block;
    }
}

function transformContainer<Container extends { blocks: Block[] }>(
    container: Container,
    transform: BlockTransform,
): Container {
    return { ...container, blocks: transformEach(container.blocks, transform) };
}
