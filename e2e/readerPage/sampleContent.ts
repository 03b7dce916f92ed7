import { renderArticle, type ArticleView } from '@/features/reader/document/articleMarkup';
import { renderIssue } from '@/features/reader/document/issueMarkup';
import type { Markup } from '@/features/reader/document/markup';

export const PARAGRAPH_WORD_COUNT = 50;

const WORDS = (
    'the survey hut stands an hour above last road where two drawing tables face a window full ' +
    'of rock and each summer surveyors walk every valley again notebook in hand'
).split(' ');

/** Returns paragraphs of `PARAGRAPH_WORD_COUNT` words. Each starts with "Paragraph <index>:". */
export function createParagraphs(paragraphCount: number): string {
    return Array.from({ length: paragraphCount }, (_, paragraphIndex) => {
        const words = Array.from(
            { length: PARAGRAPH_WORD_COUNT - 2 },
            (_, wordIndex) => WORDS[(paragraphIndex + wordIndex) % WORDS.length],
        );
        return `<p>Paragraph ${paragraphIndex}: ${words.join(' ')}.</p>`;
    }).join('');
}

export function createFigure(imageId: string): string {
    return `<figure><img src="/images/${imageId}" alt="A map" width="1200" height="600"/></figure>`;
}

export function createFootnotedParagraph(noteHtml: string): string {
    return (
        '<p>High water<a role="doc-noteref" href="#note-1">1</a> comes later.</p>' +
        `<section role="doc-endnotes"><ol><li id="note-1"><p>${noteHtml}</p></li></ol></section>`
    );
}

function createArticleView(html: string, title: string): ArticleView {
    return { source: 'Field Notes', title, details: ['Ada Marsh'], language: 'en', html };
}

export function createArticle(html: string, title = 'The last mapmakers'): Markup {
    return renderArticle(createArticleView(html, title));
}

/** Returns an issue with one section, whose articles have the titles "Article <index>". */
export function createIssue(articleHtmls: string[]): Markup {
    const articles = articleHtmls.map((html, articleIndex) => ({
        ...createArticleView(html, `Article ${articleIndex}`),
        duration: '12 min',
    }));

    return renderIssue({
        cover: {
            title: 'Cover',
            masthead: 'Inkfold',
            issueNumber: 12,
            numberLabel: 'No. 12',
            summary: 'Jan 9',
        },
        contentsTitle: 'Contents',
        sections: [{ title: 'Field Notes', summary: '24 min', articles }],
        ending: {
            title: 'End of issue 12',
            message: '24 min',
            buttons: [{ action: 'close', label: 'Close issue' }],
        },
    });
}
