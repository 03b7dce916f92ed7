import { expect, it } from 'vitest';
import { findRefreshUrl } from './findRefreshUrl.js';

it.each([
    ['5; url=/post', 'https://example.org/post'],
    ['1800;url=/session-expired', null],
])('resolves content=%j to %j', (content, expectedUrl) => {
    const bytes = Buffer.from(`<meta http-equiv="refresh" content="${content}">`);

    expect(findRefreshUrl({ bytes, url: 'https://example.org/s' })).toBe(expectedUrl);
});
