import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { zipSync, type Zippable } from 'fflate';
import { ASSETS_DIRECTORY } from '../assetPaths.js';
import {
    createNavigationDocument,
    createNcx,
    listPages,
    NCX_NAME,
    type NavigationEntry,
} from './navigation.js';
import { escapeXml, STYLESHEET_NAME, XML_DECLARATION, type EpubFile } from './xhtml.js';

const PACKAGE_PATH = 'EPUB/package.opf';
const CONTAINER_XML = `${XML_DECLARATION}
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="${PACKAGE_PATH}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;
const MEDIA_TYPES_BY_EXTENSION: Record<string, string> = {
    '.css': 'text/css',
    '.jpg': 'image/jpeg',
    '.ncx': 'application/x-dtbncx+xml',
    '.png': 'image/png',
    '.xhtml': 'application/xhtml+xml',
};
const UNCOMPRESSED = { level: 0 } as const;

const stylesheet = {
    name: STYLESHEET_NAME,
    bytes: readFileSync(join(ASSETS_DIRECTORY, 'epub.css')),
};

interface Publication {
    identifier: string;
    title: string;
    languageTag: string;
    /** Every page, in reading order. */
    entries: NavigationEntry[];
    images: EpubFile[];
}

export function packageEpub(publication: Publication): Uint8Array {
    const { identifier, title, entries, images } = publication;
    const files = [
        stylesheet,
        createNavigationDocument(entries),
        createNcx(identifier, title, entries),
        ...listPages(entries),
        ...images,
    ];
    const archive: Zippable = {
        // E-readers identify the format by this entry, which must be first and uncompressed.
        mimetype: [Buffer.from('application/epub+zip'), UNCOMPRESSED],
        'META-INF/container.xml': Buffer.from(CONTAINER_XML),
        [PACKAGE_PATH]: Buffer.from(renderPackageDocument(publication, files)),
    };
    for (const file of files) {
        archive[`EPUB/${file.name}`] = [file.bytes, images.includes(file) ? UNCOMPRESSED : {}];
    }
    return zipSync(archive);
}

function renderPackageDocument(publication: Publication, files: EpubFile[]): string {
    const cover = files.find(({ properties }) => properties === 'cover-image');
    const spineItems = listPages(publication.entries).map(
        ({ name }) => `<itemref idref="${name}"/>`,
    );
    const modifiedAt = new Date().toISOString().replace(/\.\d+Z$/, 'Z');
    return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="identifier">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">${escapeXml(publication.identifier)}</dc:identifier>
<dc:title>${escapeXml(publication.title)}</dc:title>
<dc:creator>Inkfold</dc:creator>
<dc:language>${publication.languageTag}</dc:language>
<meta property="dcterms:modified">${modifiedAt}</meta>
${cover ? `<meta name="cover" content="${cover.name}"/>` : ''}
</metadata>
<manifest>${files.map(renderManifestItem).join('\n')}</manifest>
<spine toc="${NCX_NAME}">${spineItems.join('\n')}</spine>
</package>`;
}

function renderManifestItem({ name, properties }: EpubFile): string {
    const mediaType = MEDIA_TYPES_BY_EXTENSION[extname(name)];
    const propertiesAttribute = properties ? ` properties="${properties}"` : '';
    return `<item id="${name}" href="${name}" media-type="${mediaType}"${propertiesAttribute}/>`;
}
