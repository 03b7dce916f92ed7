import { screen } from '@testing-library/react-native';

import { NextIssueCard } from '@/features/issues/components/NextIssueCard';
import { createIssueApi } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { renderScreen } from '@test/renderScreen';

const queuedItems = [createItem({ state: 'queued', minutes: 47 })];

it('shows the next run and the queued minutes against maxMinutes', async () => {
    await renderScreen(<NextIssueCard />, { api: createIssueApi({ queuedItems }) });

    expect(await screen.findByRole('button')).toHaveAccessibleName(
        'Issue 12 goes out Sat, 07:00 · 1 queued · 47 of 60 min',
    );
});

it('shows no run time when the subscription has expired', async () => {
    await renderScreen(<NextIssueCard />, {
        api: createIssueApi({ queuedItems, isEntitled: false }),
    });

    expect(await screen.findByText('Issue 12 is taking shape')).toBeOnTheScreen();
});
