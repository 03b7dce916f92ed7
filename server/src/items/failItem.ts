import type { ServerContext } from '../serverContext.js';
import { matchProcessingItem } from './itemConditions.js';
import { items, type Item, type ItemFailureCause } from './itemTables.js';

export async function failItem(
    { database }: ServerContext,
    item: Item,
    failureCause: ItemFailureCause,
): Promise<void> {
    await database
        .update(items)
        .set({ status: 'failed', failureCause })
        .where(matchProcessingItem(item));
}
