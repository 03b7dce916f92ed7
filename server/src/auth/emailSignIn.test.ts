import { eq } from 'drizzle-orm';
import type { Response, Test } from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { refuseMail } from '../../test/fixtures/deviceFixtures.js';
import {
    createBearerAgent,
    createEmailAddress,
    requestSignInCode,
    signInByEmail,
} from '../../test/fixtures/signInFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { signInCodes, sessions } from './authTables.js';

const server = await startTestServer();

function postCodeRequest(email: string): Test {
    return server.api.post('/auth/email/code').send({ email });
}

function verifyCode(email: string, code: string): Promise<Response> {
    return server.api.post('/auth/email/verify').send({ email, code, timezone: 'UTC' });
}

function createIncorrectCode(code: string): string {
    return code === '000000' ? '000001' : '000000';
}

async function fetchAccount(session: Response): Promise<unknown> {
    return (await createBearerAgent(server, session.body.token).get('/account')).body;
}

describe('POST /auth/email/code', () => {
    it('mails the code to the trimmed, lowercase address', async () => {
        const email = createEmailAddress();

        await requestSignInCode(server, ` ${email.toUpperCase()} `);

        expect(server.sink.messages.at(-1)?.recipients).toEqual([email]);
    });

    it.each([
        ['r&d@example.org', 204],
        ['ada@example.xn--p1ai', 204],
        ['ada@example', 400],
    ])('answers the address %s with %i', async (email, expectedStatus) => {
        const response = await postCodeRequest(email);

        expect(response.status).toBe(expectedStatus);
    });

    it('stores a hash of the code', async () => {
        const email = createEmailAddress();

        await requestSignInCode(server, email);

        const rows = await server.context.database
            .select()
            .from(signInCodes)
            .where(eq(signInCodes.email, email));
        expect(rows).toMatchObject([{ codeHash: expect.stringMatching(/^[\da-f]{64}$/) }]);
    });

    it('refuses the sixth code for one address in an hour', async () => {
        const email = createEmailAddress();
        await Promise.all(Array.from({ length: 5 }, () => requestSignInCode(server, email)));

        const response = await postCodeRequest(email);

        expect(response).toMatchObject({ status: 429, body: { code: 'too_many_codes' } });
    });

    it('refuses the 101st code for one client address in an hour', async () => {
        vi.spyOn(server.context.mailTransport, 'sendMail').mockResolvedValue(undefined);
        const requestCode = (): Promise<Response> =>
            postCodeRequest(createEmailAddress()).set('X-Forwarded-For', '192.0.2.1');

        const responses = await Promise.all(Array.from({ length: 101 }, requestCode));

        const refusals = responses.filter(({ status }) => status !== 204);
        expect(refusals).toMatchObject([{ body: { code: 'too_many_codes' } }]);
    });

    it('reports a relay that refuses the message', async () => {
        refuseMail(server, 451);

        const response = await postCodeRequest(createEmailAddress());

        expect(response).toMatchObject({ status: 502, body: { code: 'mail_unavailable' } });
    });

    it('does not count a code that the relay refused', async () => {
        const email = createEmailAddress();
        const { acceptMail } = refuseMail(server, 451);
        await Promise.all(Array.from({ length: 5 }, () => postCodeRequest(email).expect(502)));
        acceptMail();

        const response = await postCodeRequest(email);

        expect(response.status).toBe(204);
    });

    it('keeps the previous code when the relay refuses a new one', async () => {
        const email = createEmailAddress();
        const code = await requestSignInCode(server, email);
        refuseMail(server, 451);

        await postCodeRequest(email).expect(502);

        expect((await verifyCode(email, code)).status).toBe(200);
    });
});

describe('POST /auth/email/verify', () => {
    it('creates an account at the first sign-in', async () => {
        const email = createEmailAddress();

        const session = await signInByEmail(server, email, { timezone: 'Europe/Lisbon' });

        expect(await fetchAccount(session)).toMatchObject({
            email,
            authProvider: 'email',
            timezone: 'Europe/Lisbon',
            forwardingAddress: expect.stringMatching(/^[a-z\d]{10}@in\.inkfold\.test$/),
            subscription: { plan: 'none', isEntitled: false, isTrialEligible: true },
        });
    });

    it('returns the same account at the second sign-in', async () => {
        const user = await server.createUser();

        const session = await signInByEmail(server, user.email);

        expect(session.body.userId).toBe(user.id);
    });

    it('replaces an unknown time zone with UTC', async () => {
        const session = await signInByEmail(server, createEmailAddress(), {
            timezone: 'Mars/Gale',
        });

        expect(await fetchAccount(session)).toMatchObject({ timezone: 'UTC' });
    });

    it('refuses an incorrect code', async () => {
        const email = createEmailAddress();
        const code = await requestSignInCode(server, email);

        const response = await verifyCode(email, createIncorrectCode(code));

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
    });

    it('refuses a code that is 10 minutes old', async () => {
        const email = createEmailAddress();
        const code = await requestSignInCode(server, email);
        advanceClock({ minutes: 10 });

        const response = await verifyCode(email, code);

        expect(response).toMatchObject({ status: 400, body: { code: 'expired_code' } });
    });

    it('accepts a code once when it is sent twice concurrently', async () => {
        const email = createEmailAddress();
        const code = await requestSignInCode(server, email);

        const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    });

    it.each([
        { failureCount: 4, expectedStatus: 200 },
        { failureCount: 5, expectedStatus: 429 },
    ])(
        'answers $expectedStatus to the correct code after $failureCount failures',
        async ({ failureCount, expectedStatus }) => {
            const email = createEmailAddress();
            const code = await requestSignInCode(server, email);
            await Promise.all(
                Array.from({ length: failureCount }, () =>
                    verifyCode(email, createIncorrectCode(code)),
                ),
            );

            const response = await verifyCode(email, code);

            expect(response.status).toBe(expectedStatus);
        },
    );
});

describe('sessions', () => {
    it('does not store the session token', async () => {
        const user = await server.createUser();

        const rows = await server.context.database.select().from(sessions);

        expect(JSON.stringify(rows)).not.toContain(user.token);
    });

    it('refuses a token after sign-out', async () => {
        const user = await server.createUser();

        await user.api.delete('/auth/session');

        expect((await user.api.get('/account')).status).toBe(401);
    });

    it('keeps the other sessions of a user who signs out', async () => {
        const user = await server.createUser();
        const otherSession = await signInByEmail(server, user.email);

        await user.api.delete('/auth/session');

        expect(await fetchAccount(otherSession)).toMatchObject({ id: user.id });
    });
});
