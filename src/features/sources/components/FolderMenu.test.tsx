import { screen, userEvent } from '@testing-library/react-native';

import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { createFolder, createSource, createSourceApi } from '@test/fixtures/source';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

async function openFolderMenu(): Promise<void> {
    const folder = createFolder('Long reads');
    const api = createSourceApi({
        folders: [folder],
        sources: [createSource({ folderId: folder.id })],
    });
    await renderScreen(<SourcesScreen />, { api });
    await pressButton('Options for folder Long reads');
}

it('renames the folder', async () => {
    await openFolderMenu();

    await pressButton('Rename folder');
    await userEvent.paste(await screen.findByLabelText('Folder name'), 'Essays');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Essays' })).toBeOnTheScreen();
});

it("lists a deleted folder's sources under Unfiled", async () => {
    await openFolderMenu();

    await pressButton('Delete folder');
    await screen.findByText('Delete Long reads?');
    await pressButton('Delete folder');

    expect(await screen.findByRole('heading', { name: 'Unfiled' })).toBeOnTheScreen();
    expect(screen.getByText('Field Notes')).toBeOnTheScreen();
});
