import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { TestServer, TestUser } from './testServer.js';

export function createEmailAddress(domain = 'example.org'): string {
    return `${randomUUID()}@${domain}`;
}

/** Requests a sign-in code and returns it as mailed. */
export async function requestSignInCode(server: TestServer, email: string): Promise<string> {
    await server.api.post('/auth/email/code').send({ email }).expect(204);
    return server.sink.messages.at(-1)?.subject?.match(/\d{6}/)?.[0] ?? '';
}

export async function signInByEmail(
    server: TestServer,
    email: string,
    fields: { timezone?: string; linkToken?: string } = {},
): Promise<supertest.Response> {
    const code = await requestSignInCode(server, email);
    return server.api.post('/auth/email/verify').send({ email, code, timezone: 'UTC', ...fields });
}

export function createBearerAgent(server: Pick<TestServer, 'url'>, token: string): supertest.Agent {
    return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

/** Creates an assistant token for `subscriber`, by default a new one. */
export async function createAssistant(
    server: TestServer,
    subscriber?: TestUser,
): Promise<{ id: string; token: string; api: supertest.Agent }> {
    const user = subscriber ?? (await server.createUser({ isSubscribed: true }));
    const { body } = await user.api.post('/assistant-tokens').send({ name: 'Laptop' }).expect(201);
    return { id: body.id, token: body.token, api: createBearerAgent(server, body.token) };
}
