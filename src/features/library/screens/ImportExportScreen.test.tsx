import { screen, waitFor } from '@testing-library/react-native';

import { ImportExportScreen } from '@/features/library/screens/ImportExportScreen';
import type {
    FileTransfer,
    UploadRequest,
    UploadResponse,
} from '@/services/fileTransfer/fileTransfer';
import { createImport } from '@test/fixtures/libraryImport';
import { createSourceApi } from '@test/fixtures/source';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

const DOCUMENT = { uri: 'file:///cache/pocket.zip', name: 'pocket.zip', sizeBytes: 1_000 };

function createFileTransfer(): jest.Mocked<FileTransfer> {
    return {
        pickDocument: jest.fn().mockResolvedValue(DOCUMENT),
        uploadDocument: jest
            .fn()
            .mockResolvedValue({ status: 201, body: JSON.stringify(createImport()) }),
        shareFile: jest.fn(),
    };
}

async function renderImportExport(api = createSourceApi()): Promise<jest.Mocked<FileTransfer>> {
    const fileTransfer = createFileTransfer();
    await renderScreen(<ImportExportScreen />, { api, services: { fileTransfer } });
    return fileTransfer;
}

function uploadHalfUntilAborted({ onProgress, signal }: UploadRequest): Promise<UploadResponse> {
    onProgress?.(0.5);
    return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

it('opens the progress screen after the upload', async () => {
    const services = { fileTransfer: createFileTransfer() };
    await renderApp({ api: createSourceApi(), services, route: { name: 'ImportExport' } });

    await pressButton('Choose a file');

    await waitFor(() => expect(getCurrentRouteName()).toBe('ImportProgress'));
});

it('disables the picker while offline', async () => {
    const network = createTestNetwork({ isConnected: false });

    await renderScreen(<ImportExportScreen />, { services: { network } });

    expect(screen.getByLabelText('Needs connection')).toBeDisabled();
});

it('shows the progress of the upload', async () => {
    const fileTransfer = await renderImportExport();
    fileTransfer.uploadDocument.mockImplementation(uploadHalfUntilAborted);

    await pressButton('Choose a file');

    const progressBar = await screen.findByRole('progressbar', { name: 'Uploading pocket.zip' });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});

it('shows no error for a cancelled upload', async () => {
    const fileTransfer = await renderImportExport();
    fileTransfer.uploadDocument.mockImplementation(uploadHalfUntilAborted);
    await pressButton('Choose a file');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each([
    ['unsupported_import_format', /Pocket, Instapaper/],
    ['file_too_large', /The limit is 2 GB/],
])('explains a refusal with code=%s', async (code, expectedMessage) => {
    const fileTransfer = await renderImportExport();
    fileTransfer.uploadDocument.mockResolvedValue({ status: 422, body: JSON.stringify({ code }) });

    await pressButton('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses a file above 2 GB without uploading it', async () => {
    const fileTransfer = await renderImportExport();
    fileTransfer.pickDocument.mockResolvedValue({ ...DOCUMENT, sizeBytes: 2 * 1024 ** 3 + 1 });

    await pressButton('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The limit is 2 GB/);
    expect(fileTransfer.uploadDocument).not.toHaveBeenCalled();
});

it("shows the steps that produce an app's export", async () => {
    await renderImportExport();

    await pressButton('Instapaper');

    expect(await screen.findByText('Under Export, download the CSV file')).toBeOnTheScreen();
});

it('lists a recent import with its result', async () => {
    const api = createSourceApi();
    api.setHandler('get', '/imports', () => ({
        imports: [createImport({ addedCount: 9, failedCount: 1 })],
    }));

    await renderImportExport(api);

    expect(await screen.findByText(/ · 9 added · 1 failed$/)).toBeOnTheScreen();
});

it.each([
    ['/exports/library', /^Whole library/, 'inkfold-library.zip'],
    ['/exports/opml', /^Feeds only/, 'inkfold-feeds.opml'],
] as const)('shares the response of %s', async (path, buttonName, fileName) => {
    const api = createSourceApi();
    api.setHandler('get', path, () => new Response('content'));
    const { shareFile } = await renderImportExport(api);

    await pressButton(buttonName);

    await waitFor(() =>
        expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName })),
    );
});
