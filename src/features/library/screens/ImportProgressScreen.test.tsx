import { screen } from '@testing-library/react-native';

import type { Import } from '@/api/generated/schema';
import type { FakeApi } from '@test/fakeApi';
import { createImport } from '@test/fixtures/libraryImport';
import { createSourceApi } from '@test/fixtures/source';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const FAILURE = { reason: 'invalid_url', title: 'Broken feed', url: 'nonsense' } as const;

async function renderImport(overrides: Partial<Import>): Promise<FakeApi> {
    const libraryImport = createImport(overrides);
    const api = createSourceApi();
    api.setHandler('get', '/imports/{id}', () => libraryImport);
    await renderApp({
        api,
        route: { name: 'ImportProgress', params: { importId: libraryImport.id } },
    });
    return api;
}

it('counts added, skipped and failed entries as progress', async () => {
    await renderImport({
        status: 'running',
        totalCount: 4_000,
        addedCount: 1_000,
        skippedCount: 150,
        failedCount: 50,
    });

    expect(await screen.findByText('1,200 of 4,000')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Importing' })).toHaveAccessibilityValue({
        now: 30,
    });
});

it('polls until the import completes', async () => {
    jest.useFakeTimers();
    const api = await renderImport({ status: 'running', totalCount: null });
    await screen.findByText('Reading your file…');

    api.setHandler('get', '/imports/{id}', () => createImport({ addedCount: 1 }));

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

it('acceptance check 4: reports 9 added feeds and 1 failed feed with its reason', async () => {
    await renderImport({ addedCount: 9, failedCount: 1, failures: [FAILURE] });

    expect(await screen.findByLabelText('9 added')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 failed')).toBeOnTheScreen();
    expect(screen.getByText('It has no valid web address.')).toBeOnTheScreen();
});

it('counts the failures that the server does not list', async () => {
    await renderImport({ failedCount: 250, failures: [FAILURE] });

    expect(await screen.findByText('And 249 more')).toBeOnTheScreen();
});

it.each([
    [{ skippedCount: 3 }, 'Skipped feeds are ones you already follow.'],
    [{ failedCount: 1 }, 'None of the entries could be added. The reasons are below.'],
    [{}, 'This file has no articles or feeds in it.'],
])('explains why an import with %j added nothing', async (counts, expectedText) => {
    await renderImport(counts);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
    ['opml', 'Sources'],
    ['pocket', 'Inbox'],
] as const)('navigates from format=%s to the %s tab', async (format, expectedTab) => {
    await renderImport({ format, addedCount: 1 });

    await pressButton(`Go to ${expectedTab}`);

    expect(getCurrentRouteName()).toBe(expectedTab);
});
