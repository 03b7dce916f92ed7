import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { getArticleText } from '../../articles/articleText.js';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import { extractText } from './extractText.js';

const WRAPPED_LINES = [
    'The harbour master reads the gauge at dawn, notes the height of the',
    'water in a green book, and posts it on the door of the office before',
    'the boats leave.',
];
const PARAGRAPH = WRAPPED_LINES.join(' ');

describe('extractText', () => {
    it.each([
        ['joins hard-wrapped lines', WRAPPED_LINES.join('\r\n'), `<p>${PARAGRAPH}</p>`],
        [
            'starts a paragraph at each long line',
            `${PARAGRAPH}\n${PARAGRAPH}`,
            `<p>${PARAGRAPH}</p><p>${PARAGRAPH}</p>`,
        ],
        [
            'keeps the line breaks of verse',
            'The tide rises,\nthe tide falls.',
            '<p>The tide rises,<br/>the tide falls.</p>',
        ],
        [
            'reads a bulleted list',
            'Bring:\n- Rope\n- Tea',
            '<p>Bring:</p><ul><li>Rope</li><li>Tea</li></ul>',
        ],
        [
            'keeps the numbers of a list',
            '3. Rope\n4. Tea',
            '<ol start="3"><li>Rope</li><li>Tea</li></ol>',
        ],
        [
            'reads an underlined heading',
            'Text.\n\nEbb\n---\nMore.',
            '<p>Text.</p><h2>Ebb</h2><p>More.</p>',
        ],
        ['reads quoted lines', '> Low water.', '<blockquote><p>Low water.</p></blockquote>'],
        [
            'keeps markup as text',
            '<b>D&D</b> #set page() $x$ ]',
            '<p>&lt;b&gt;D&amp;D&lt;/b&gt; #set page() $x$ ]</p>',
        ],
    ])('%s', (_title, text, expectedHtml) => {
        const { tree } = extractText(Buffer.from(text));

        expect(renderArticleHtml(tree)).toBe(expectedHtml);
    });

    it.each([
        ['utf-8', `The café is open. ${PARAGRAPH}`],
        ['utf-8', 'é'],
        ['iso-8859-2', 'Zażółć gęślą jaźń. Właśnie świeci słońce, a łodzie wracają z połowu.'],
        ['iso-8859-5', 'Начальник порта записывает высоту воды на рассвете.'],
        ['utf-16', 'Привет Łódź 中文 🙂'],
        ['windows-1252', `“Café” for 5 €. ${PARAGRAPH}`],
        [
            'windows-1251',
            'Начальник порта на рассвете проверяет уровень воды и записывает его в книгу.',
        ],
        [
            'shift_jis',
            '港の管理人は夜明けに潮の高さを読み、それを帳面に書いてから事務所の戸に貼ります。',
        ],
    ])('decodes %s', (encoding, text) => {
        const { tree } = extractText(iconv.encode(text, encoding));

        expect(getArticleText(tree)).toBe(text);
    });

    it.each(['utf-8', 'utf-16le', 'utf-16be'])('decodes %s after a byte order mark', (encoding) => {
        const { tree } = extractText(iconv.encode('潮の café', encoding, { addBOM: true }));

        expect(getArticleText(tree)).toBe('潮の café');
    });

    it('decodes UTF-8 whose first accent follows 300 kB of ASCII', () => {
        const { tree } = extractText(Buffer.from(`${'Ebb.\n\n'.repeat(50_000)}café`));

        expect(getArticleText(tree).slice(-4)).toBe('café');
    });

    it.each([
        ['Tide Tables', 'Tide Tables'],
        ['Dear Ana,', null],
        ['Chapter 1', null],
    ])('reads the first line "%s" as the title %s', (firstLine, expectedTitle) => {
        const { title } = extractText(Buffer.from(`${firstLine}\n\n${PARAGRAPH}`));

        expect(title).toBe(expectedTitle);
    });
});
