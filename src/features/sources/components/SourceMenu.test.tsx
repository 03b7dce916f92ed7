import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Source } from '@/api/generated/schema';
import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createFolder, createSource, createSourceApi } from '@test/fixtures/source';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const UNSUBSCRIBE_URL = 'https://example.org/unsubscribe';
const folder = createFolder('Long reads');
const feed = createSource({ title: 'Field Notes' });
const newsletter = createSource({
    kind: 'newsletter',
    unsubscribeUrl: UNSUBSCRIBE_URL,
    hasOneClickUnsubscribe: true,
});

async function openSourceMenu(source: Source): Promise<FakeApi> {
    const api = createSourceApi({ sources: [source], folders: [folder] });
    await renderScreen(<SourcesScreen />, { api });
    await screen.findByText(source.title);
    await pressButton('More');
    await pressButton(/^Edit sources/);
    await pressButton(`Options for ${source.title}`);
    return api;
}

/** Presses the menu entry `label`, then the button with that label under `question`. */
async function confirmRemoval(label: string, question: string): Promise<void> {
    await pressButton(label);
    await screen.findByText(question);
    await pressButton(label);
}

it('moves the source to the selected folder', async () => {
    const api = await openSourceMenu(feed);

    await pressButton('Move to folder');
    await userEvent.press(await screen.findByRole('radio', { name: 'Long reads' }));

    expect(await screen.findByText('Moved to Long reads')).toBeOnTheScreen();
    expect(api.getRequests('patch', '/sources/{id}')[0]?.body).toEqual({ folderId: folder.id });
});

it('moves the source to a folder created from the move sheet', async () => {
    await openSourceMenu(feed);

    await pressButton('Move to folder');
    await pressButton('New folder');
    await userEvent.paste(await screen.findByLabelText('Folder name'), 'Maps');
    await pressButton('Create folder');

    expect(await screen.findByText('Moved to Maps')).toBeOnTheScreen();
});

it('renames the source', async () => {
    await openSourceMenu(feed);

    await pressButton('Rename');
    await userEvent.paste(await screen.findByLabelText('Source name'), 'Notes');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Options for Notes' })).toBeOnTheScreen();
});

it('removes the row once unfollowing is confirmed', async () => {
    await openSourceMenu(feed);

    await confirmRemoval('Unfollow', 'Unfollow Field Notes?');

    expect(await screen.findByText('Unfollowed Field Notes')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Field Notes')).not.toBeOnTheScreen());
});

it('ends edit mode when the last source is unfollowed', async () => {
    await openSourceMenu(feed);

    await confirmRemoval('Unfollow', 'Unfollow Field Notes?');

    expect(await screen.findByText('Feeds and newsletters')).toBeOnTheScreen();
});

it("leaves the source's items after unfollowing it there", async () => {
    await renderApp({ api: createSourceApi({ sources: [feed] }), route: { name: 'Sources' } });
    await pressButton(/^Field Notes/);

    await pressButton('Options for Field Notes');
    await confirmRemoval('Unfollow', 'Unfollow Field Notes?');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Sources'));
});

it('unsubscribes through the server when hasOneClickUnsubscribe is true', async () => {
    const api = await openSourceMenu(newsletter);

    await confirmRemoval('Unsubscribe', 'Unsubscribe from Field Notes?');

    expect(await screen.findByText('Unsubscribed from Field Notes')).toBeOnTheScreen();
    expect(api.getRequests('post', '/sources/{id}/unsubscribe')).toHaveLength(1);
});

it('keeps the confirmation open when the publisher refuses to unsubscribe', async () => {
    const api = await openSourceMenu(newsletter);
    api.setHandler('post', '/sources/{id}/unsubscribe', () =>
        createErrorResponse(502, 'unsubscribe_failed'),
    );

    await confirmRemoval('Unsubscribe', 'Unsubscribe from Field Notes?');

    expect(await screen.findByText(/publisher didn’t accept/)).toBeOnTheScreen();
    expect(screen.getByText('Unsubscribe from Field Notes?')).toBeOnTheScreen();
});

it('opens unsubscribeUrl when hasOneClickUnsubscribe is false', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openSourceMenu({ ...newsletter, hasOneClickUnsubscribe: false });

    await pressButton(/^Unsubscribe/);

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(UNSUBSCRIBE_URL));
});
