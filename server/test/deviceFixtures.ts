import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import type { SinkMessage } from '../dev/smtpSink.js';
import { linkDevice } from '../src/devices/linkDevice.js';
import { decryptLinkToken } from '../src/devices/tabletLink.js';
import type { PushMessage } from '../src/push/pushSender.js';
import type { TestServer, TestUser } from './testServer.js';

export async function linkKindle(
    { context, sink }: TestServer,
    user: TestUser,
): Promise<{ id: string; listMessages: () => SinkMessage[] }> {
    const address = `${randomUUID()}@kindle.com`;
    const { id } = await linkDevice(context, user.id, { kind: 'mailin', address });
    return {
        id,
        listMessages: () => sink.messages.filter(({ recipients }) => recipients.includes(address)),
    };
}

export async function linkTablet(
    { context }: TestServer,
    user: TestUser,
): Promise<{ id: string; deviceToken: string }> {
    const device = await linkDevice(context, user.id, { kind: 'tablet', code: 'abcdefgh' });
    return { id: device.id, deviceToken: await decryptLinkToken(context.config, device) };
}

/** Links a tablet and then revokes its token at the service, as the tablet's web page would. */
export async function linkRevokedTablet(
    server: TestServer,
    user: TestUser,
): Promise<{ id: string }> {
    const { id, deviceToken } = await linkTablet(server, user);
    await server.dependencies.tabletClient.unpairDevice(deviceToken);
    return { id };
}

export async function registerPhone(
    { dependencies }: TestServer,
    user: TestUser,
    token: string = randomUUID(),
): Promise<{ token: string; takePushes: () => PushMessage[] }> {
    await user.api.put('/push-token').send({ platform: 'ios', token }).expect(204);
    return { token, takePushes: () => dependencies.pushSender.takeMessages(token) };
}

/** Makes the relay answer the matching messages with `responseCode`, until the test ends. */
export function refuseMail(
    { sink }: TestServer,
    responseCode: number,
    subjectPattern = /./,
): { acceptMail: () => void } {
    const spy = vi.spyOn(sink, 'onMessage').mockImplementation(({ subject = '' }) => {
        if (subjectPattern.test(subject))
            throw Object.assign(new Error('Refused'), { responseCode });
    });
    const acceptMail = (): void => spy.mockRestore();
    onTestFinished(acceptMail);
    return { acceptMail };
}
