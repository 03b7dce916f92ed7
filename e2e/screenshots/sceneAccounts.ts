import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { SAMPLE_SITE_URL } from '../support/addresses';
import { readBody, sendNewsletter } from '../support/devServer';
import { ARTICLES } from '../support/sampleArticles';
import {
    createAccount,
    createEmailAddress,
    signInToAccount,
    type TestAccount,
} from '../support/TestAccount';

export const LONG_TEXTS = {
    latin: {
        source: 'The Quarterly Proceedings of the Society for Unhurried Correspondence',
        title: 'Everything we learned from walking the whole coast in winter, and why the Donaudampfschifffahrtsgesellschaft would not sell us a ticket home',
    },
    cyrillic: {
        source: 'Письма с севера',
        title: 'Почему смотритель маяка всё ещё ведёт дневник 🙂',
    },
    japanese: {
        source: '週刊よみもの',
        title: '潮の満ち引きとともに暮らす島で、二つの時計が教えてくれたこと',
    },
    korean: {
        source: '저녁의 편지',
        title: '밀물과 썰물에 맞추어 살아가는 섬에서 두 개의 시계가 가르쳐 준 것들',
    },
    arabic: {
        source: 'رسائل المساء',
        title: 'الجزيرة التي تعيش على إيقاع المد والجزر منذ مئات السنين',
    },
};

export function signInToDemoAccount(): Promise<TestAccount> {
    return signInToAccount('demo@inkfold.test');
}

export async function createSubscriber(
    status: Parameters<TestAccount['setMonthlyPlan']>[0] = 'active',
): Promise<TestAccount> {
    const account = await createAccount();
    await account.setMonthlyPlan(status);
    return account;
}

export async function createAccountWithArticle(
    article: { url: string } = ARTICLES.clocks,
): Promise<TestAccount> {
    const account = await createSubscriber();
    await account.saveArticle(article, { queue: true });
    return account;
}

export async function createAccountWithArchivedArticle(): Promise<TestAccount> {
    const account = await createAccount();
    const id = await account.saveArticle(ARTICLES.clocks);
    await account.api.PATCH('/items/{id}', {
        params: { path: { id } },
        body: { state: 'archived' },
    });
    return account;
}

export async function createAccountWithFailedItem(): Promise<TestAccount> {
    const account = await createAccountWithArticle();
    await account.saveArticle({ url: `${SAMPLE_SITE_URL}/missing` }, { queue: true });
    return account;
}

export async function createAccountWithRevokedTablet(): Promise<TestAccount> {
    const account = await createAccountWithArticle();
    await account.api.POST('/devices', { body: { kind: 'tablet', code: 'abcdefgh' } });
    await account.revokeTabletLink();
    await account.buildIssue();
    await expect
        .poll(() => readBody(account.api.GET('/devices')))
        .toMatchObject({ devices: [{ status: 'error' }] });
    return account;
}

export async function createAccountWithAssistant(): Promise<TestAccount> {
    const account = await createSubscriber();
    await account.api.POST('/assistant-tokens', { body: { name: 'Claude on my laptop' } });
    return account;
}

export async function createAccountWithHighlight(): Promise<TestAccount> {
    const account = await createAccount();
    const text = 'The tower on Sallow Holm has two faces, one above the other';
    await account.api.PUT('/highlights/{id}', {
        params: { path: { id: randomUUID() } },
        body: {
            itemId: await account.saveArticle(ARTICLES.clocks),
            text,
            note: 'A good opening for the talk.',
            startBlockIndex: 1,
            startOffset: 0,
            endBlockIndex: 1,
            endOffset: text.length,
        },
    });
    return account;
}

/** Has a long address, a long folder name and one queued newsletter per entry of `LONG_TEXTS`. */
export async function createAccountWithLongText(): Promise<TestAccount> {
    const account = await createAccount(createEmailAddress('comparative-literature.inkfold.test'));
    const { api } = account;
    await account.setMonthlyPlan('active');
    await api.POST('/folders', { body: { name: 'Long reads for rainy Sunday afternoons' } });

    const { forwardingAddress } = await readBody(api.GET('/account'));
    for (const [script, { source, title }] of Object.entries(LONG_TEXTS)) {
        await sendNewsletter({
            to: forwardingAddress,
            from: `${source} <${script}@letters.test>`,
            subject: title,
            html: `<p>${`${title}. `.repeat(5)}</p>`.repeat(8),
        });
    }
    await expect
        .poll(() => account.listItems())
        .toMatchObject(Object.keys(LONG_TEXTS).map(() => ({ status: 'ready' })));

    for (const { id } of await account.listItems()) {
        await api.PATCH('/items/{id}', { params: { path: { id } }, body: { state: 'queued' } });
    }
    return account;
}
