import type { IssuePreview, Item } from '@/api/generated/schema';
import { sumMinutes } from '@/features/issues/sumMinutes';
import { i18n } from '@/i18n/i18n';

const MAX_ISSUE_ITEM_COUNT = 200;

/** Only uploads have no source title. */
function getSectionTitle({ sourceTitle }: Item): string {
    return sourceTitle ?? i18n.t('inbox:filters.files');
}

function createSections(items: Item[]): IssuePreview['sections'] {
    return [...new Set(items.map(getSectionTitle))].map((sectionTitle) => {
        const articles = items
            .filter((item) => getSectionTitle(item) === sectionTitle)
            .map(({ id, title, author, minutes }) => ({ itemId: id, title, author, minutes }));
        return { title: sectionTitle, minutes: sumMinutes(articles), articles };
    });
}

/** Predicts the server's preview for `queuedItems`, with the number and date of `lastPreview`. */
export function predictPreview(lastPreview: IssuePreview, queuedItems: Item[]): IssuePreview {
    const includedItems = queuedItems
        .filter(({ status }) => status === 'ready')
        .slice(0, MAX_ISSUE_ITEM_COUNT);

    return {
        ...lastPreview,
        itemCount: includedItems.length,
        totalMinutes: sumMinutes(includedItems),
        sections: createSections(includedItems),
        omittedItems: queuedItems
            .filter((item) => !includedItems.includes(item))
            .map(({ id, title, status }) => ({
                itemId: id,
                title,
                reason: status === 'ready' ? 'item_limit_reached' : status,
            })),
    };
}
