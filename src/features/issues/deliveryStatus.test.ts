import { getDeliveryProblem, getDeliveryStatus } from '@/features/issues/deliveryStatus';
import { createKindle, createTablet } from '@test/fixtures/device';
import { createDelivery, createFailedDelivery } from '@test/fixtures/issue';

const retryingDelivery = createFailedDelivery({
    status: 'pending',
    error: 'tablet_unavailable',
    nextAttemptAt: new Date(2027, 0, 9, 17, 35).toISOString(),
});

describe('getDeliveryStatus', () => {
    it.each([
        { expectedLabel: 'Sent', delivery: createDelivery() },
        { expectedLabel: 'Ready', delivery: createDelivery({ target: 'app' }) },
        { expectedLabel: 'Sending', delivery: createDelivery({ status: 'pending' }) },
        { expectedLabel: 'Retrying at 17:35', delivery: retryingDelivery },
        { expectedLabel: 'Failed', delivery: createFailedDelivery() },
    ])(
        'returns "$expectedLabel" for status=$delivery.status target=$delivery.target',
        ({ delivery, expectedLabel }) => {
            expect(getDeliveryStatus(delivery, 'ready').label).toBe(expectedLabel);
        },
    );

    it('returns "Waiting" while the issue is building', () => {
        const delivery = createDelivery({ status: 'pending' });

        expect(getDeliveryStatus(delivery, 'building').label).toBe('Waiting');
    });
});

describe('getDeliveryProblem', () => {
    it('offers linking when the device no longer exists', () => {
        const problem = getDeliveryProblem(
            createFailedDelivery({ error: 'device_unlinked' }),
            undefined,
        );

        expect(problem?.remedy?.kind).toBe('link');
    });

    it('offers an address check when the relay rejected the address', () => {
        const delivery = createDelivery({ status: 'failed', error: 'address_rejected' });

        const problem = getDeliveryProblem(delivery, createKindle({ status: 'error' }));

        expect(problem?.remedy).toEqual({ kind: 'link', label: 'Check address' });
    });

    it('stops reporting a revoked link once the device is linked again', () => {
        const problem = getDeliveryProblem(createFailedDelivery(), createTablet());

        expect(problem?.message).toBe('Your reMarkable is linked again, but it missed this issue.');
    });

    it('offers an immediate attempt while a retry is pending', () => {
        const problem = getDeliveryProblem(retryingDelivery, createTablet());

        expect(problem?.remedy).toEqual({ kind: 'resend', label: 'Try now' });
    });

    it('offers no remedy for an issue that is too large', () => {
        const problem = getDeliveryProblem(
            createFailedDelivery({ error: 'too_large' }),
            createTablet(),
        );

        expect(problem?.remedy).toBeNull();
    });

    it('returns null while the next attempt is running', () => {
        const problem = getDeliveryProblem(
            { ...retryingDelivery, nextAttemptAt: null },
            createTablet(),
        );

        expect(problem).toBeNull();
    });
});
