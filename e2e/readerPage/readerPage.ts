import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { PageAppearance, PageCommand } from '@/features/reader/bridge/pageCommands';
import {
    parsePageEvent,
    type PageEvent,
    type PageEventOf,
    type PageLocation,
} from '@/features/reader/bridge/pageEvents';
import type { Markup } from '@/features/reader/document/markup';
import { renderReaderDocument, type LayoutName } from '@/features/reader/document/readerDocument';
import { createFontFace, insertFontFaces } from '@/services/htmlView/fontFaces';

import { createArticle, createIssue } from './sampleContent';

export const APPEARANCE: PageAppearance = {
    fontSize: 18,
    typeface: 'serif',
    lineHeight: 1.61,
    isDark: false,
    colors: { background: 'white', surface: 'white', onSurface: 'black' },
    insets: { top: 80, bottom: 76 },
};

/** The files of `READER_FONTS`, which only Metro can import. */
const FONT_FILES = [
    { family: 'Literata', weight: 400, style: 'normal', variant: '400Regular' },
    { family: 'Literata', weight: 400, style: 'italic', variant: '400Regular_Italic' },
    { family: 'Literata', weight: 700, style: 'normal', variant: '700Bold' },
    { family: 'Inter', weight: 400, style: 'normal', variant: '400Regular' },
    { family: 'Inter', weight: 400, style: 'italic', variant: '400Regular_Italic' },
    { family: 'Inter', weight: 600, style: 'normal', variant: '600SemiBold' },
] as const;

const fontFaces = FONT_FILES.map(({ variant, ...font }) => {
    const path = `@expo-google-fonts/${font.family.toLowerCase()}/${variant}/${font.family}_${variant}.ttf`;
    return createFontFace(font, readFileSync(require.resolve(path), 'base64'));
});

/** The app's end of the message channel. */
export interface ReaderPage {
    sendCommand(command: PageCommand): Promise<void>;
    getEvents<Type extends PageEvent['type']>(type: Type): PageEventOf<Type>[];
    getLocation(): PageLocation | undefined;
}

export async function openDocument(
    page: Page,
    layout: LayoutName,
    content: Markup,
    position = 0,
): Promise<ReaderPage> {
    const events: PageEvent[] = [];
    const reader: ReaderPage = {
        async sendCommand(command) {
            await page.evaluate(
                (data) => window.dispatchEvent(new MessageEvent('message', { data })),
                JSON.stringify(command),
            );
        },
        getEvents: (type) =>
            events.filter((event): event is PageEventOf<typeof type> => event.type === type),
        getLocation: () => reader.getEvents('locationChanged').at(-1)?.location,
    };

    const emitter = new EventEmitter();
    await page.exposeFunction('postToApp', (data: string) => {
        const event = parsePageEvent(data);
        if (!event) return;
        events.push(event);
        emitter.emit(event.type);
    });
    await page.evaluate('window.ReactNativeWebView = { postMessage: postToApp }');

    const html = renderReaderDocument({
        layout,
        content,
        nonce: crypto.randomUUID(),
        closeLabel: 'Close',
    });
    await Promise.all([once(emitter, 'loaded'), page.setContent(insertFontFaces(html, fontFaces))]);
    await reader.sendCommand({ type: 'setAppearance', appearance: APPEARANCE });
    await Promise.all([
        once(emitter, 'locationChanged'),
        reader.sendCommand({ type: 'restorePosition', position }),
    ]);
    return reader;
}

export function openArticle(page: Page, html: string, position = 0): Promise<ReaderPage> {
    return openDocument(page, 'scrolling', createArticle(html), position);
}

export function openIssue(page: Page, articleHtmls: string[], position = 0): Promise<ReaderPage> {
    return openDocument(page, 'paged', createIssue(articleHtmls), position);
}

/** Drags one finger from the centre of the viewport. */
export async function dragFinger(page: Page, distanceX: number, distanceY: number): Promise<void> {
    const session = await page.context().newCDPSession(page);
    for (const fraction of [0, 0.25, 0.5, 0.75, 1]) {
        await session.send('Input.dispatchTouchEvent', {
            type: fraction === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: 195 + distanceX * fraction, y: 422 + distanceY * fraction }],
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
