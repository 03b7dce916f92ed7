import { describe, expect, it } from 'vitest';
import { createIssueArticle, createIssueContent } from '../../../test/sampleIssue.js';
import { shortenLongArticles } from './shortenLongArticles.js';

const SHORT_HTML = '<p>Ebb</p>';
const LONG_HTML = '<p>Flood</p>'.repeat(100);

function listShortenedHtml(maxTotalLength: number): string[] {
    const articles = [SHORT_HTML, LONG_HTML].map((html) => createIssueArticle({ html }));
    const { sections } = shortenLongArticles(createIssueContent(articles), maxTotalLength);
    return sections.flatMap((section) => section.articles).map(({ html }) => html);
}

describe('shortenLongArticles', () => {
    it('changes nothing when the total equals maxTotalLength', () => {
        expect(listShortenedHtml(SHORT_HTML.length + LONG_HTML.length)).toEqual([
            SHORT_HTML,
            LONG_HTML,
        ]);
    });

    it('ends only the longest article early, with a notice', () => {
        expect(listShortenedHtml(40)).toEqual([
            SHORT_HTML,
            expect.stringMatching(/^.{20,30}…<blockquote>This article is too long/),
        ]);
    });
});
