import { createTransport, type SendMailOptions } from 'nodemailer';
import { assert, describe, expect, it } from 'vitest';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import type { ExtractedMail } from '../extractionTasks.js';
import { extractMail, splitMail } from './extractMail.js';

const composer = createTransport({ streamTransport: true, buffer: true });
const FORWARD = { from: 'reader@example.com', subject: 'Fwd: Weekly' };
const HEADER_LINES = [
    'From: The Editor <editor@example.org>',
    'Date: Mon, 4 Jan 2027 at 13:00',
    'Subject: Weekly',
    'To: reader@example.com',
];
const HTML_HEADER_LINES = HEADER_LINES.map((line) => line.replace('<', '&lt;'));
const GMAIL_MARKER = '---------- Forwarded message ---------';

async function composeMessage(options: SendMailOptions): Promise<Buffer> {
    const { message } = await composer.sendMail({
        from: 'The Editor <Editor@example.org>',
        to: 'inbox@example.net',
        subject: 'Weekly',
        ...options,
    });
    assert(Buffer.isBuffer(message));
    return message;
}

async function extractMessage(options: SendMailOptions): Promise<ExtractedMail & { html: string }> {
    const mail = await extractMail(await composeMessage(options));
    return { ...mail, html: renderArticleHtml(mail.article.tree) };
}

describe('body', () => {
    it('keeps three sibling layout tables in order', async () => {
        const sections = ['One', 'Two', 'Three'].map((name) => `<h2>${name}</h2><p>Text</p>`);

        const { html } = await extractMessage({
            html: sections.map((section) => `<table><tr><td>${section}</td></tr></table>`).join(''),
        });

        expect(html).toBe(sections.join(''));
    });

    it.each([
        '<div style="display:none">Preview</div>',
        '<div style="max-height:0;overflow:hidden">Preview</div>',
        '<span class="preheader">Preview</span>',
        '<img src="https://example.org/open.gif" style="width:1px;height:1px">',
        '<a href="https://example.org/12">View in browser</a>',
        '<a href="https://example.org/app">READ IN APP</a>',
    ])('removes %s', async (markup) => {
        expect((await extractMessage({ html: `${markup}<p>Text</p>` })).html).toBe('<p>Text</p>');
    });

    it('returns the bytes of a cid: image', async () => {
        const content = Buffer.from([1, 2, 3]);

        const { article } = await extractMessage({
            html: '<img src="cid:map@example.org">',
            attachments: [{ cid: 'map@example.org', filename: 'map.png', content }],
        });

        expect(article.embeddedImages.get('cid:map@example.org')).toEqual(content);
    });

    it('links the URL in a plain-text confirmation', async () => {
        const url = 'https://mail.example.com/mail/vf-%5BANGj_8%5D-x0Yz';

        const { html } = await extractMessage({ text: `Confirm the request:\n\n${url}\n` });

        expect(html).toBe(`<p>Confirm the request:</p><p><a href="${url}">${url}</a></p>`);
    });

    it('keeps the button of an HTML confirmation as a link', async () => {
        const { html } = await extractMessage({
            html: '<a class="button" href="https://example.org/confirm"><button>Confirm</button></a>',
        });

        expect(html).toBe('<p><a href="https://example.org/confirm">Confirm</a></p>');
    });

    it('reads the text part when the HTML part shows nothing', async () => {
        expect((await extractMessage({ html: '<div></div>', text: 'Text' })).html).toBe(
            '<p>Text</p>',
        );
    });
});

describe('source', () => {
    it('is the lowercase sender address', async () => {
        expect(await extractMessage({ text: 'Text' })).toMatchObject({
            sourceKey: 'editor@example.org',
            sourceTitle: 'The Editor',
        });
    });

    it('is the List-Id when there is one', async () => {
        const mail = await extractMessage({
            text: 'Text',
            headers: { 'List-Id': 'Weekly <Weekly.example.org>' },
        });

        expect(mail.sourceKey).toBe('weekly.example.org');
    });

    it('ignores a quoted header when the subject has no forward prefix', async () => {
        const mail = await extractMessage({
            text: `${GMAIL_MARKER}\nFrom: other@example.com\nSubject: Hi\n\nText`,
        });

        expect(mail.sourceKey).toBe('editor@example.org');
    });
});

describe('webUrl', () => {
    it.each<[string, SendMailOptions]>([
        ['List-Post', { text: 'Text', headers: { 'List-Post': '<https://example.org/12>' } }],
        [
            'a link',
            { html: '<a href="https://example.org/12">View this email in your browser</a>' },
        ],
    ])('is read from %s', async (_title, options) => {
        expect((await extractMessage(options)).webUrl).toBe('https://example.org/12');
    });
});

describe('forwards', () => {
    it.each<[string, SendMailOptions]>([
        [
            'Gmail text',
            { text: ['Look', '', GMAIL_MARKER, ...HEADER_LINES, '', 'Text'].join('\n') },
        ],
        [
            'Gmail HTML',
            { html: `<div>${[GMAIL_MARKER, ...HTML_HEADER_LINES].join('<br>')}</div><p>Text</p>` },
        ],
        [
            'Gmail text with a wrapped sender',
            {
                text: [GMAIL_MARKER, ...HEADER_LINES, '', 'Text'].join('\n').replace('<', '<\n'),
                html: `<div>${[GMAIL_MARKER, ...HTML_HEADER_LINES].join('<br>')}</div><p>Text</p>`,
            },
        ],
        [
            'a quoted message with a web link',
            {
                html: `Begin forwarded message:<blockquote>${HTML_HEADER_LINES.join('<br>')}<p><a href="https://example.org/12">View in browser</a></p><p>Text</p></blockquote>`,
            },
        ],
        [
            'Apple Mail text',
            { text: `Begin forwarded message:\n\n> ${[...HEADER_LINES, '', 'Text'].join('\n> ')}` },
        ],
        [
            'Apple Mail HTML',
            {
                html: `<blockquote><div>${['Begin forwarded message:', ...HTML_HEADER_LINES, 'Text'].join('</div><div>')}</div></blockquote>`,
            },
        ],
        [
            'Outlook text',
            {
                subject: 'FW: Weekly',
                text: 'From: The Editor [mailto:editor@example.org]\nSent: Monday, January 4, 2027 1:00 PM\nTo: Reader\nSubject: Weekly\n\nText',
            },
        ],
        [
            'a header with a bare address',
            { text: `${GMAIL_MARKER}\nFrom: editor@example.org\n\nText` },
        ],
    ])('restores the title, source and body from %s', async (_title, options) => {
        const mail = await extractMessage({ ...FORWARD, ...options });

        expect(mail).toMatchObject({
            article: { title: 'Weekly' },
            sourceKey: 'editor@example.org',
            html: '<p>Text</p>',
        });
    });

    it('keeps an opening paragraph that resembles a header field', async () => {
        const text = [GMAIL_MARKER, ...HEADER_LINES, '', 'Tonight: doors open at 19:30'].join('\n');

        expect((await extractMessage({ ...FORWARD, text })).html).toBe(
            '<p>Tonight: doors open at 19:30</p>',
        );
    });
});

describe('splitMail', () => {
    it('returns a message without attached messages unchanged', async () => {
        const message = await composeMessage({ text: 'Text' });

        expect(await splitMail(message)).toEqual([message]);
    });

    it.each(['attachment', 'inline'] as const)(
        'returns each message attached with disposition %s',
        async (contentDisposition) => {
            const contents = await Promise.all(
                ['One', 'Two'].map((subject) => composeMessage({ subject, text: 'Text' })),
            );
            const attachments = contents.map((content) => ({
                content,
                contentType: 'message/rfc822',
                contentDisposition,
            }));

            const messages = await splitMail(
                await composeMessage({ ...FORWARD, text: 'Look', attachments }),
            );

            const mails = await Promise.all(messages.map(extractMail));
            expect(mails.map(({ article }) => article.title)).toEqual(['One', 'Two']);
        },
    );
});
