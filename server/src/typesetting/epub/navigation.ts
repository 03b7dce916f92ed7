import { createXhtmlFile, escapeXml, XML_DECLARATION, type EpubFile } from './xhtml.js';

export const NCX_NAME = 'toc.ncx';

export interface NavigationEntry {
    title: string;
    page: EpubFile;
    children: NavigationEntry[];
}

/** Returns the pages of `entries` in reading order. */
export function listPages(entries: NavigationEntry[]): EpubFile[] {
    return entries.flatMap(({ page, children }) => [page, ...listPages(children)]);
}

export function createNavigationDocument(entries: NavigationEntry[]): EpubFile {
    const body = `<nav epub:type="toc"><h1>Contents</h1>${renderEntryList(entries)}</nav>`;
    return {
        ...createXhtmlFile({ name: 'nav.xhtml', title: 'Contents', body }),
        properties: 'nav',
    };
}

/** Returns the EPUB 2 form of the navigation, which older e-readers use. */
export function createNcx(identifier: string, title: string, entries: NavigationEntry[]): EpubFile {
    const pages = listPages(entries);
    const ncx = `${XML_DECLARATION}
<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/" version="2005-1">
<head><meta name="dtb:uid" content="${escapeXml(identifier)}"/></head>
<docTitle><text>${escapeXml(title)}</text></docTitle>
<navMap>${entries.map((entry) => renderNavPoint(entry, pages)).join('')}</navMap>
</ncx>`;
    return { name: NCX_NAME, bytes: Buffer.from(ncx) };
}

function renderEntryList(entries: NavigationEntry[]): string {
    const items = entries.map(
        ({ title, page, children }) =>
            `<li><a href="${page.name}">${escapeXml(title)}</a>${renderEntryList(children)}</li>`,
    );
    return items.length > 0 ? `<ol>${items.join('')}</ol>` : '';
}

function renderNavPoint({ title, page, children }: NavigationEntry, pages: EpubFile[]): string {
    return `<navPoint id="${page.name}" playOrder="${pages.indexOf(page) + 1}">
<navLabel><text>${escapeXml(title)}</text></navLabel>
<content src="${page.name}"/>${children.map((child) => renderNavPoint(child, pages)).join('')}
</navPoint>`;
}
