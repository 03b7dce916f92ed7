import { renderArticle } from '@/features/reader/document/articleMarkup';

const ARTICLE = { source: 'Field Notes', title: 'Tides', details: [], language: null, html: '' };

it('includes the author in the byline', () => {
    const { html } = renderArticle({ ...ARTICLE, author: 'Ada Marsh' });

    expect(html).toContain('Ada Marsh');
});

it('omits an author that equals the source', () => {
    const { html } = renderArticle({ ...ARTICLE, author: 'Field Notes' });

    expect(html.match(/Field Notes/g)).toHaveLength(1);
});
