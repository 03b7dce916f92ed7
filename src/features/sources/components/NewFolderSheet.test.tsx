import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { createDeferredResponse } from '@test/deferredResponse';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createSourceApi } from '@test/fixtures/source';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

async function enterFolderName(name: string): Promise<FakeApi> {
    const { api } = await renderScreen(<SourcesScreen />, { api: createSourceApi() });
    await pressButton('New folder');
    await userEvent.paste(await screen.findByLabelText('Folder name'), name);
    return api;
}

it('lists the created folder', async () => {
    await enterFolderName('Maps');

    await pressButton('Create folder');

    expect(await screen.findByRole('heading', { name: 'Maps' })).toBeOnTheScreen();
});

it('rejects a blank name', async () => {
    await enterFolderName('  ');

    await pressButton('Create folder');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('shows folder_name_taken beside the field', async () => {
    const api = await enterFolderName('Maps');
    api.setHandler('post', '/folders', () => createErrorResponse(409, 'folder_name_taken'));

    await pressButton('Create folder');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already have a folder/);
});

it('shows an error that arrives after a dismissal as a toast', async () => {
    const { response, sendResponse } = createDeferredResponse();
    const api = await enterFolderName('Maps');
    api.setHandler('post', '/folders', () => response);
    await pressButton('Create folder');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Folder name')).not.toBeOnTheScreen());

    sendResponse(createErrorResponse(409, 'folder_name_taken'));

    expect(await screen.findByText(/already have a folder/)).toBeOnTheScreen();
});

it('keeps the draft after a dismissal', async () => {
    await enterFolderName('Maps');

    await pressButton('Close');
    await pressButton('New folder');

    expect(await screen.findByLabelText('Folder name')).toHaveDisplayValue('Maps');
});

it('clears the draft after the folder is created', async () => {
    await enterFolderName('Maps');

    await pressButton('Create folder');
    await screen.findByRole('heading', { name: 'Maps' });
    await pressButton('New folder');

    expect(await screen.findByLabelText('Folder name')).toHaveDisplayValue('');
});
