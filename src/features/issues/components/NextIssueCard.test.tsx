import { screen } from '@testing-library/react-native';

import { NextIssueCard } from '@/features/issues/components/NextIssueCard';
import { createIssuePreview } from '@test/fixtures/issue';
import { createIssueApi } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { createSchedule } from '@test/fixtures/schedule';
import { renderScreen } from '@test/renderScreen';

const queuedItems = [createItem({ state: 'queued', minutes: 47 })];
const disabledSchedule = createSchedule({ enabled: false, nextRunAt: null });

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

it('omits the minutes while no queued item has a reading time', async () => {
    const failedItem = createItem({ state: 'queued', status: 'failed', minutes: 0 });

    await renderScreen(<NextIssueCard />, {
        api: createIssueApi({ queuedItems: [failedItem], schedule: disabledSchedule }),
    });

    expect(await screen.findByText('1 queued')).toBeOnTheScreen();
});

it('shows the queue hint while the first issue is empty and unscheduled', async () => {
    const api = createIssueApi({
        preview: createIssuePreview({ number: 1 }),
        schedule: disabledSchedule,
    });

    await renderScreen(<NextIssueCard />, { api });

    expect(await screen.findByText('Swipe right on an article to queue it')).toBeOnTheScreen();
});
