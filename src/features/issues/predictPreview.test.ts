import { predictPreview } from '@/features/issues/predictPreview';
import { createIssuePreview } from '@test/fixtures/issue';
import { createItem } from '@test/fixtures/item';
import { createItems } from '@test/fixtures/itemApi';

it('groups items by source in order of first appearance, with uploads under Files', () => {
    const items = ['Tides', null, 'Tides'].map((sourceTitle) =>
        createItem({ sourceTitle, minutes: 5 }),
    );

    const { sections } = predictPreview(createIssuePreview(), items);

    expect(sections).toMatchObject([
        { title: 'Tides', minutes: 10 },
        { title: 'Files', minutes: 5 },
    ]);
});

it.each([
    { reason: 'processing', items: [createItem({ status: 'processing' })] },
    { reason: 'failed', items: [createItem({ status: 'failed' })] },
    { reason: 'item_limit_reached', items: createItems(201) },
])('omits an item with reason=$reason', ({ reason, items }) => {
    const { omittedItems } = predictPreview(createIssuePreview(), items);

    expect(omittedItems).toMatchObject([{ reason }]);
});
