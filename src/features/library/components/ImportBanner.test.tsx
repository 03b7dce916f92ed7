import { act, screen } from '@testing-library/react-native';

import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { createImport } from '@test/fixtures/libraryImport';
import { createSource, createSourceApi } from '@test/fixtures/source';
import { renderScreen } from '@test/renderScreen';

it('refetches the sources when a running import completes', async () => {
    jest.useFakeTimers();
    const api = createSourceApi();
    const runningImport = createImport({ status: 'running', totalCount: 1 });
    api.setHandler('get', '/imports', () => ({ imports: [runningImport] }));
    await renderScreen(<SourcesScreen />, { api });
    await screen.findByText('Importing · 0 of 1');

    api.setHandler('get', '/imports', () => ({ imports: [createImport({ addedCount: 1 })] }));
    api.setHandler('get', '/sources', () => ({ sources: [createSource({ title: 'Imported' })] }));
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(await screen.findByText('Imported')).toBeOnTheScreen();
});
