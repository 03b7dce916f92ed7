import { describe, expect, it } from 'vitest';
import { startGoogleTokenMock } from '../../test/mocks/googleTokenMock.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestSite } from '../../test/testSite.js';
import { createAccessTokenProvider } from './accessTokens.js';
import { serviceAccountFileSchema } from './serviceAccount.js';

const site = await startTestSite();
const { keyFilePath } = await startGoogleTokenMock(site);
const account = serviceAccountFileSchema.parse(keyFilePath);

describe('createAccessTokenProvider', () => {
    it('reuses a token that is far from expiry', async () => {
        const getAccessToken = createAccessTokenProvider(account, 'scope');
        const firstToken = await getAccessToken();

        advanceClock({ minutes: 50 });

        expect(await getAccessToken()).toBe(firstToken);
    });

    it('replaces a token in its last minute', async () => {
        const getAccessToken = createAccessTokenProvider(account, 'scope');
        const firstToken = await getAccessToken();

        advanceClock({ minutes: 59.5 });

        expect(await getAccessToken()).not.toBe(firstToken);
    });

    it('rejects with the status of a refused request', async () => {
        const tokenUrl = site.serveHandler((_request, response) => response.sendStatus(400));

        const getAccessToken = createAccessTokenProvider({ ...account, tokenUrl }, 'scope');

        await expect(getAccessToken()).rejects.toThrow('status=400');
    });
});
