import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import { extractDocx } from './extractDocx.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships" xmlns:v="urn:schemas-microsoft-com:vml"`;
const STYLE_NAMES = ['Title', 'heading 1', 'heading 2', 'Quote', 'caption', 'Preformatted Text'];
const IMAGE_BYTES = Buffer.from([1, 2, 3]);
const IMAGE_XML =
    '<w:p><w:r><w:pict><v:shape><v:imagedata r:id="image"/></v:shape></w:pict></w:r></w:p>';

function createPart(rootName: string, content: string): Uint8Array {
    return strToU8(`<w:${rootName} ${NAMESPACES}>${content}</w:${rootName}>`);
}

function createParagraph(text: string, properties = ''): string {
    return `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

function createStyledParagraph(text: string, styleName: string): string {
    return createParagraph(text, `<w:pStyle w:val="${styleName}"/>`);
}

function createDocx(bodyXml: string): Uint8Array {
    const styles = STYLE_NAMES.map(
        (name) =>
            `<w:style w:type="paragraph" w:styleId="${name}"><w:name w:val="${name}"/></w:style>`,
    );
    return zipSync({
        'word/document.xml': createPart('document', `<w:body>${bodyXml}</w:body>`),
        'word/styles.xml': createPart('styles', styles.join('')),
        'word/numbering.xml': createPart(
            'numbering',
            `<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/></w:lvl></w:abstractNum>
            <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`,
        ),
        'word/footnotes.xml': createPart(
            'footnotes',
            `<w:footnote w:id="2">${createParagraph('Low water.')}</w:footnote>`,
        ),
        'word/_rels/document.xml.rels': strToU8(
            `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="image" Type="image" Target="media/a.png"/></Relationships>`,
        ),
        'docProps/core.xml': strToU8(
            '<cp:coreProperties><dc:creator>Ana Ruiz</dc:creator><dc:language>de-DE</dc:language></cp:coreProperties>',
        ),
        'word/media/a.png': IMAGE_BYTES,
    });
}

describe('extractDocx', () => {
    it.each([
        [
            'headings',
            createParagraph('Text') +
                createStyledParagraph('Ebb', 'heading 1') +
                createStyledParagraph('Range', 'heading 2'),
            '<h2>Ebb</h2><h3>Range</h3>',
        ],
        ['a quote', createStyledParagraph('Ebb', 'Quote'), '<blockquote><p>Ebb</p></blockquote>'],
        [
            'a list',
            createParagraph('Ebb', '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>'),
            '<ul><li>Ebb</li></ul>',
        ],
        [
            'a merged table cell',
            `<w:tbl><w:tr><w:tc><w:tcPr><w:gridSpan w:val="2"/></w:tcPr>${createParagraph('Ebb')}</w:tc></w:tr></w:tbl>`,
            '<td colspan="2">Ebb</td>',
        ],
        [
            'a footnote',
            '<w:p><w:r><w:t>Ebb</w:t><w:footnoteReference w:id="2"/></w:r></w:p>',
            '<li id="note-1"><p>Low water.</p></li>',
        ],
        [
            'an image with its caption',
            IMAGE_XML + createStyledParagraph('Pier', 'caption'),
            '<img src="cid:image-1" alt=""/><figcaption>Pier</figcaption>',
        ],
        [
            'preformatted text from LibreOffice',
            createStyledParagraph('ebb()', 'Preformatted Text'),
            '<pre><code>ebb()</code></pre>',
        ],
        ['an equation', '<w:p><m:oMath><m:r><m:t>h=2</m:t></m:r></m:oMath></w:p>', '<p>h=2</p>'],
    ])('converts %s', async (_title, bodyXml, expectedHtml) => {
        const { tree } = await extractDocx(createDocx(bodyXml));

        expect(renderArticleHtml(tree)).toContain(expectedHtml);
    });

    it('reads the author and the language from the document properties', async () => {
        const article = await extractDocx(createDocx(createParagraph('Ebbe')));

        expect(article).toMatchObject({ author: 'Ana Ruiz', language: 'de-DE' });
    });

    it('returns the bytes of an image', async () => {
        const { embeddedImages } = await extractDocx(createDocx(IMAGE_XML));

        expect(embeddedImages.get('cid:image-1')).toEqual(IMAGE_BYTES);
    });

    it.each(['Title', 'heading 1'])(
        'moves an opening %s from the text to the title',
        async (styleName) => {
            const article = await extractDocx(
                createDocx(createStyledParagraph('Tides', styleName) + createParagraph('Text')),
            );

            expect(article.title).toBe('Tides');
            expect(renderArticleHtml(article.tree)).toBe('<p>Text</p>');
        },
    );

    it('refuses a text part of more than 50 MB', async () => {
        const part = new Uint8Array(50 * 1024 * 1024 + 1);

        const extraction = extractDocx(zipSync({ 'word/document.xml': part }, { level: 0 }));

        await expect(extraction).rejects.toMatchObject({ failureCause: 'too_large' });
    });

    it('reports malformed XML as damaged', async () => {
        await expect(
            extractDocx(zipSync({ 'word/document.xml': strToU8('<w:doc') })),
        ).rejects.toMatchObject({ failureCause: 'damaged' });
    });
});
