import { configureApi, getApi } from '@/api/client';
import { monitorConnectivity } from '@/api/connectivity';
import { ConnectionError } from '@/api/errors';
import { createFakeApi, type FakeApi } from '@test/fakeApi';
import { createTestNetwork } from '@test/testServices';

import { addOfflineSwitch, setSimulatedOffline } from './network.fake';

const API_URL = 'http://localhost';

let api: FakeApi;
let stopMonitoring: () => void;

beforeEach(() => {
    api = createFakeApi();
    configureApi(API_URL);
    stopMonitoring = monitorConnectivity(addOfflineSwitch(createTestNetwork()), API_URL);
    setSimulatedOffline(true);
});

afterEach(() => stopMonitoring());

describe('addOfflineSwitch', () => {
    it('prevents requests while it is on', async () => {
        await expect(getApi().GET('/account')).rejects.toThrow(ConnectionError);

        expect(api.getRequests('get', '/account')).toEqual([]);
    });

    it('allows requests after it is turned off', async () => {
        setSimulatedOffline(false);

        await getApi().GET('/account');

        expect(api.getRequests('get', '/account')).toHaveLength(1);
    });
});
