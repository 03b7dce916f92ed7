import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { itemContents, type Item } from '../items/itemTables.js';
import { issueArticles, type ArticleSnapshot } from './issueTables.js';
import { groupIntoSections, type Section } from './sections.js';

export async function insertSnapshot(
    transaction: Database,
    issueId: string,
    orderedItems: Item[],
): Promise<void> {
    await transaction.insert(issueArticles).values(
        orderedItems.map((item, position) => ({
            ...item,
            issueId,
            position,
            itemId: item.id,
            html: sql`(select ${itemContents.html} from ${itemContents} where ${eq(itemContents.itemId, item.id)})`,
        })),
    );
}

export async function listSnapshotSections(
    database: Database,
    issueId: string,
): Promise<Section<ArticleSnapshot>[]> {
    const articles = await database
        .select()
        .from(issueArticles)
        .where(eq(issueArticles.issueId, issueId))
        .orderBy(issueArticles.position);
    return groupIntoSections(articles);
}
