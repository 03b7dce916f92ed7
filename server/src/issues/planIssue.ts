import { eq, max } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';
import { getUser } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import type { Item } from '../items/itemTables.js';
import { listQueuedItems } from '../items/queue.js';
import type { IssuePreview, OmittedItem } from './issueSchemas.js';
import { issues, type Issue } from './issueTables.js';
import { groupIntoSections, sumMinutes, type Section } from './sections.js';

export const MAX_ISSUE_ITEM_COUNT = 200;

interface IssuePlan extends Pick<Issue, 'number' | 'title' | 'date' | 'totalMinutes'> {
    sections: Section<Item>[];
}

/** Returns the queued items that the next issue can take. A deferred item has no text yet. */
export function selectBuildableItems(queuedItems: Item[]): Item[] {
    return queuedItems
        .filter((item) => item.status === 'ready' && !item.isDeferred)
        .slice(0, MAX_ISSUE_ITEM_COUNT);
}

/** Returns the cover and sections of the user's next issue, for both the preview and the build. */
export async function planIssue(
    database: Database,
    userId: string,
    selectedItems: Item[],
): Promise<IssuePlan> {
    const { timezone } = await getUser(database, userId);
    const { lastNumber } = getOnlyRow(
        await database
            .select({ lastNumber: max(issues.number) })
            .from(issues)
            .where(eq(issues.userId, userId)),
    );
    const number = (lastNumber ?? 0) + 1;
    return {
        number,
        title: `Issue ${number}`,
        date: Temporal.Now.plainDateISO(timezone).toString(),
        totalMinutes: sumMinutes(selectedItems),
        sections: groupIntoSections(selectedItems),
    };
}

function getOmissionReason({ status, isDeferred }: Item): OmittedItem['reason'] {
    if (status !== 'ready') return status;
    return isDeferred ? 'processing' : 'item_limit_reached';
}

export async function previewIssue(database: Database, userId: string): Promise<IssuePreview> {
    const queuedItems = await listQueuedItems(database, userId);
    const selectedItems = selectBuildableItems(queuedItems);
    const plan = await planIssue(database, userId, selectedItems);
    return {
        ...plan,
        itemCount: selectedItems.length,
        sections: plan.sections.map((section) => ({
            ...section,
            articles: section.articles.map(({ id, title, author, minutes }) => ({
                itemId: id,
                title,
                author,
                minutes,
            })),
        })),
        omittedItems: queuedItems
            .filter((item) => !selectedItems.includes(item))
            .map((item) => ({
                itemId: item.id,
                title: item.title,
                reason: getOmissionReason(item),
            })),
    };
}
