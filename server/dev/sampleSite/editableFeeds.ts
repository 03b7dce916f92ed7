import { json, Router } from 'express';
import { generateRssFeed } from 'feedsmith';
import { z } from 'zod';
import { getOrigin, readArticleHtml } from './sampleContent.js';

const POST_BODY_SLUG = 'cloud-weight';

const postSchema = z.object({ title: z.string() });

/** Serves an initially empty feed at `/{key}/feed.xml`, to which `POST /{key}/posts` appends. */
export function createEditableFeedRouter(): Router {
    const posts: { key: string; title: string; pubDate: Date }[] = [];

    return Router()
        .post('/:key/posts', json(), (request, response) => {
            const { title } = postSchema.parse(request.body);
            posts.push({ key: request.params.key, title, pubDate: new Date() });
            response.status(204).end();
        })
        .get('/:key/feed.xml', (request, response) => {
            const origin = getOrigin(request);
            const items = posts
                .filter(({ key }) => key === request.params.key)
                .map(({ title, pubDate }, index) => ({
                    title,
                    pubDate,
                    guid: { value: `post-${index}`, isPermaLink: false },
                    content: { encoded: readArticleHtml(POST_BODY_SLUG, origin) },
                }));
            response.type('application/rss+xml').send(
                generateRssFeed({
                    title: 'Late Edition',
                    description: 'Posts published on request',
                    link: origin,
                    items,
                }),
            );
        });
}
