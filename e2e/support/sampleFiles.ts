import { SAMPLE_SITE_URL } from './addresses';
import type { PickedFile } from './AppDriver';

export function createTextFile(name: string, text: string): PickedFile {
    return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

function renderFeedOutlines(feedPath: string, feedCount: number): string {
    return Array.from(
        { length: feedCount },
        (_, index) =>
            `<outline text="Edition ${index + 1}" xmlUrl="${SAMPLE_SITE_URL}${feedPath}?edition=${index}"/>`,
    ).join('');
}

/** Has 2 groups and 10 feeds, one of which answers 404. */
export const OPML_FILE = createTextFile(
    'subscriptions.opml',
    `<opml version="2.0"><body>
        <outline text="Travel">${renderFeedOutlines('/outland/feed.xml', 5)}</outline>
        <outline text="Science">
            ${renderFeedOutlines('/orbit/atom.xml', 4)}${renderFeedOutlines('/missing.xml', 1)}
        </outline>
    </body></opml>`,
);

/** Downloads a document from the sample site. */
export async function fetchSampleFile(name: string): Promise<PickedFile> {
    const response = await fetch(`${SAMPLE_SITE_URL}/files/${name}`);
    const content = await response.blob();
    return { name, mimeType: content.type, buffer: Buffer.from(await content.arrayBuffer()) };
}
