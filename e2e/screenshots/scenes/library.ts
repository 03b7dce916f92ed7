import type { Import } from '@/api/generated/schema';

import { createTextFile, OPML_FILE } from '../../support/sampleFiles';
import { createAccount } from '../../support/TestAccount';
import { defineScenes } from '../defineScenes';
import {
    editResponses,
    enableAirplaneMode,
    openTab,
    pickFile,
    scrollToText,
    stallRequests,
    tapButtons,
} from '../steps';

const openImportExport = [openTab('Account'), tapButtons('Import and export')];
const importFeeds = [...openImportExport, pickFile('Choose a file', OPML_FILE)];

const keepImportRunning = editResponses<Import>(/^\/imports\/./, (body) => ({
    ...body,
    status: 'running',
    totalCount: 10,
    addedCount: 4,
    failedCount: 0,
}));

defineScenes('library', [
    { name: 'import', steps: openImportExport, text: 'Bring your library' },
    {
        name: 'import-guide',
        steps: [...openImportExport, tapButtons('Instapaper')],
        text: 'Import from Instapaper',
    },
    {
        name: 'import-error',
        steps: [
            ...openImportExport,
            pickFile('Choose a file', createTextFile('Notes.csv', 'Tides')),
        ],
        text: /Choose an OPML file/,
    },
    {
        name: 'import-running',
        account: createAccount,
        network: keepImportRunning,
        steps: importFeeds,
        text: /^The import carries on/,
    },
    {
        name: 'import-finished',
        account: createAccount,
        steps: importFeeds,
        text: 'Import finished',
    },
    {
        name: 'import-uploading',
        account: createAccount,
        network: stallRequests('/imports'),
        steps: importFeeds,
        text: /^Uploading/,
        isTransient: true,
    },
    {
        name: 'import-offline',
        steps: [...openImportExport, enableAirplaneMode],
        text: 'Needs connection',
    },
    {
        name: 'recent-imports',
        account: createAccount,
        steps: [
            ...importFeeds,
            scrollToText('Import finished'),
            tapButtons('Back'),
            scrollToText(/9 added/),
        ],
    },
]);
