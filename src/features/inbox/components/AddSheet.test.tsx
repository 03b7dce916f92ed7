import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { MAX_FILE_SIZE_BYTES } from '@/features/inbox/validateDocument';
import type { FileTransfer, PickedDocument } from '@/services/fileTransfer/fileTransfer';
import { createItem } from '@test/fixtures/item';
import { createItemApi, type ItemApi } from '@test/fixtures/itemApi';
import { findRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let api: ItemApi;
let fileTransfer: jest.Mocked<FileTransfer>;

beforeEach(async () => {
    api = createItemApi();
    fileTransfer = jest.mocked((await renderApp({ api })).services.fileTransfer);
    await pressButton('Add');
});

async function submitLink(text: string): Promise<void> {
    await userEvent.paste(screen.getByLabelText('Web address'), text);
    await pressButton('Save link');
}

async function pickFile(overrides: Partial<PickedDocument> = {}): Promise<void> {
    const document = { uri: 'file:///picked', name: 'Tides.PDF', sizeBytes: 100, ...overrides };
    fileTransfer.pickDocument.mockResolvedValue(document);
    await userEvent.press(screen.getByRole('radio', { name: 'File' }));
    await pressButton('Choose a file');
}

describe('link', () => {
    it('saves an address that is typed with spaces and without a scheme', async () => {
        await submitLink(' Example.org/a ');

        await waitFor(() => expect(api.items).toMatchObject([{ url: 'https://example.org/a' }]));
    });

    it('shows an inline error for text that is not an address', async () => {
        await submitLink('field notes maps');

        expect(screen.getByRole('alert')).toHaveTextContent(
            'That doesn’t look like a web address.',
        );
    });

    it('pastes only the link of the clipboard text', async () => {
        jest.mocked(getStringAsync).mockResolvedValue('Headline\nhttps://example.org/a');

        await pressButton('Paste');

        expect(await screen.findByDisplayValue('https://example.org/a')).toBeOnTheScreen();
    });

    it('keeps the draft when the sheet is closed and opened', async () => {
        await userEvent.paste(screen.getByLabelText('Web address'), 'example.o');

        await pressButton('Close');
        await pressButton('Add');

        expect(await screen.findByDisplayValue('example.o')).toBeOnTheScreen();
    });
});

describe('file', () => {
    it('lists the uploaded file', async () => {
        const item = createItem({ title: 'Tides', status: 'processing' });
        fileTransfer.uploadDocument.mockImplementation(async () => {
            api.items = [item];
            return { status: 201, body: JSON.stringify(item) };
        });

        await pickFile({ sizeBytes: MAX_FILE_SIZE_BYTES });

        expect(await findRow('Tides', 'Processing')).toBeOnTheScreen();
    });

    it.each([
        [{ sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, /The limit is 20 MB/],
        [{ name: 'photo.png', mimeType: 'image/png' }, /Choose a PDF/],
    ])('refuses a file with %j before the upload', async (overrides, expectedMessage) => {
        await pickFile(overrides);

        expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
        expect(fileTransfer.uploadDocument).not.toHaveBeenCalled();
    });

    it('shows the cause of a refusal by the server', async () => {
        const body = JSON.stringify({ code: 'file_encrypted' });
        fileTransfer.uploadDocument.mockResolvedValue({ status: 422, body });

        await pickFile();

        expect(await screen.findByRole('alert')).toHaveTextContent(/locked with a password/);
    });

    it('returns to the picker button without an error when the upload is cancelled', async () => {
        fileTransfer.uploadDocument.mockImplementation(
            ({ signal }) =>
                new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
        );
        await pickFile();

        await pressButton('Cancel');

        expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeEnabled();
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});
