import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { IssueContent } from '@/api/generated/schema';
import { navigationRef } from '@/navigation/navigationRef';
import type { FakeApi } from '@test/fakeApi';
import { createItemApi } from '@test/fixtures/itemApi';
import { createTestPage, type TestPage } from '@test/fixtures/readerPage';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const ARTICLE = {
    itemId: crypto.randomUUID(),
    title: 'A winter with the ferrymen',
    author: null,
    minutes: 7,
    url: null,
    language: 'en',
    html: '<p>The river froze.</p>',
};
const ISSUE: IssueContent = {
    id: crypto.randomUUID(),
    number: 12,
    title: 'Issue 12',
    date: '2027-01-09',
    itemCount: 1,
    totalMinutes: 7,
    sections: [{ title: 'D&D <5e>', minutes: 7, articles: [ARTICLE] }],
};

async function renderIssueReader(): Promise<{ api: FakeApi; page: TestPage }> {
    const api = createItemApi();
    const page = createTestPage();
    api.setHandler('get', '/issues/{id}/content', () => ISSUE);
    await renderApp({
        api,
        services: { HtmlView: page.HtmlView },
        route: { name: 'IssueReader', params: { issueId: ISSUE.id } },
    });
    await page.loadDocument([{ blockIndex: 3, level: 2, title: ARTICLE.title }]);
    return { api, page };
}

async function reopenIssue(page: TestPage): Promise<void> {
    await pressButton('Back');
    await waitFor(() => expect(page.getHtml()).toBeUndefined());
    await act(async () => navigationRef.navigate('IssueReader', { issueId: ISSUE.id }));
    await page.loadDocument();
}

it('escapes a section title everywhere in the document', async () => {
    const { page } = await renderIssueReader();

    expect(page.getHtml()).toContain('D&#38;D &#60;5e&#62;');
    expect(page.getHtml()).not.toContain('<5e>');
});

it('shows the page number', async () => {
    const { page } = await renderIssueReader();

    await page.sendLocation({ pagination: { pageIndex: 4, pageCount: 20 } });

    expect(screen.getByText('5 of 20')).toBeOnTheScreen();
});

it('shows the article title as the running head after its first page', async () => {
    const { page } = await renderIssueReader();

    await page.sendLocation({ position: 6 });

    expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
});

it('turns the page on the increment accessibility action', async () => {
    const { page } = await renderIssueReader();
    await page.sendLocation({ pagination: { pageIndex: 4, pageCount: 20 } });

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });

    expect(page.getLastCommand('turnPage')).toMatchObject({ step: 1 });
});

it('restores the position when the issue is opened again', async () => {
    const { page } = await renderIssueReader();
    await page.sendLocation({ position: 6.5 });

    await reopenIssue(page);

    expect(page.getLastCommand('restorePosition')).toMatchObject({ position: 6.5 });
});

it('opens an issue again while the server is unreachable', async () => {
    const { api, page } = await renderIssueReader();
    api.setReachable(false);

    await reopenIssue(page);

    expect(page.getHtml()).toContain(ARTICLE.html);
});
