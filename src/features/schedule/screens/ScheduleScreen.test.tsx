import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/services/timePicker/timePicker';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createIssueApi } from '@test/fixtures/issueApi';
import { createSchedule } from '@test/fixtures/schedule';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const disabledSchedule = createSchedule({ enabled: false, nextRunAt: null });

function TimePicker({ accessibilityLabel, time, onChange }: TimePickerProps): ReactElement {
    return <TextInput aria-label={accessibilityLabel} value={time} onChangeText={onChange} />;
}

async function renderSchedule(api = createIssueApi()): Promise<FakeApi> {
    await renderApp({ api, services: { TimePicker }, route: { name: 'Schedule' } });
    await screen.findByText('Unfiled');
    return api;
}

function toggleCheckbox(name: string): Promise<void> {
    return userEvent.press(screen.getByRole('checkbox', { name }));
}

async function waitForSavedSettings(api: FakeApi): Promise<unknown> {
    await waitFor(() => expect(api.getRequests('put', '/schedule')).toHaveLength(1));
    return api.getRequests('put', '/schedule')[0]?.body;
}

it('saves every edited field', async () => {
    const api = createIssueApi();
    api.setHandler('get', '/folders', () => ({
        folders: [{ id: 'folder-1', name: 'Long reads', sortOrder: 0 }],
    }));
    await renderSchedule(api);

    await toggleCheckbox('Sunday');
    fireEvent.changeText(screen.getByLabelText('Time'), '18:30');
    fireEvent(screen.getByLabelText('Longest issue, in minutes'), 'change', 90);
    await toggleCheckbox('Long reads');
    await toggleCheckbox('Unfiled');
    await pressButton('Save schedule');

    expect(await waitForSavedSettings(api)).toEqual({
        enabled: true,
        weekdays: [0, 6],
        time: '18:30',
        maxMinutes: 90,
        folderIds: ['folder-1'],
        includeUnfiled: false,
    });
});

it("shows the server's next run after saving", async () => {
    await renderSchedule(createIssueApi({ schedule: disabledSchedule }));

    await userEvent.press(screen.getByRole('switch'));
    await pressButton('Save schedule');

    expect(await screen.findByText(/^Next: Saturday, Jan 9.* at 07:00$/)).toBeOnTheScreen();
});

it('enables a schedule that was saved as disabled from the toast action', async () => {
    const api = await renderSchedule(createIssueApi({ schedule: disabledSchedule }));
    await pressButton('Save schedule');

    await pressButton('Turn on');

    await waitFor(() =>
        expect(api.getRequests('put', '/schedule')[1]?.body).toMatchObject({ enabled: true }),
    );
});

it('shows why the last run was skipped', async () => {
    const schedule = createSchedule({
        lastRun: { ranAt: '2027-01-02T07:00:00.000Z', result: 'nothing_to_send', issue: null },
    });

    await renderSchedule(createIssueApi({ schedule }));

    expect(screen.getByText('Skipped: nothing to send')).toBeOnTheScreen();
});

it('offers to link a device before the schedule is enabled', async () => {
    await renderSchedule(createIssueApi({ schedule: disabledSchedule }));

    await pressButton('Link one');

    expect(getCurrentRouteName()).toBe('Devices');
});

it('refuses an enabled schedule without a weekday', async () => {
    const api = await renderSchedule();

    await toggleCheckbox('Saturday');
    await pressButton('Save schedule');

    expect(screen.getAllByText('Choose at least one day.')[0]).toBeOnTheScreen();
    expect(api.getRequests('put', '/schedule')).toEqual([]);
});

it('keeps the edits when saving fails', async () => {
    const api = await renderSchedule();
    api.setHandler('put', '/schedule', () => createErrorResponse(500, 'internal_error'));

    await toggleCheckbox('Sunday');
    await pressButton('Save schedule');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
});

it('opens Paywall when saving an enabled schedule without a subscription', async () => {
    await renderSchedule(createIssueApi({ isEntitled: false }));

    await pressButton('Save schedule');

    expect(getCurrentRouteName()).toBe('Paywall');
});

it('disables the schedule without a subscription', async () => {
    const api = await renderSchedule(createIssueApi({ isEntitled: false }));

    await userEvent.press(screen.getByRole('switch'));
    await pressButton('Save schedule');

    expect(await waitForSavedSettings(api)).toMatchObject({ enabled: false });
});

it.each([
    { answer: 'Keep editing', expectedRouteName: 'Schedule' },
    { answer: 'Discard changes', expectedRouteName: 'Inbox' },
])(
    'shows $expectedRouteName after Back with edits and "$answer"',
    async ({ answer, expectedRouteName }) => {
        await renderSchedule();
        await toggleCheckbox('Sunday');

        await pressButton('Back');
        await pressButton(answer);

        expect(getCurrentRouteName()).toBe(expectedRouteName);
    },
);

it('goes back without a confirmation when the edits were reverted', async () => {
    await renderSchedule();
    await toggleCheckbox('Sunday');
    await toggleCheckbox('Sunday');

    await pressButton('Back');

    expect(getCurrentRouteName()).toBe('Inbox');
});
