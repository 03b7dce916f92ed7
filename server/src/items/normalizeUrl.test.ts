import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeUrl } from './normalizeUrl.js';

const PROPERTY_OPTIONS = { seed: 1 };

describe('normalizeUrl', () => {
    it('lowercases the host and keeps the case of the path', () => {
        expect(normalizeUrl('https://Example.ORG/Post')).toBe('https://example.org/Post');
    });

    it('keeps other parameters in their order and encoding', () => {
        expect(normalizeUrl('https://example.org/?b=a%20b&UTM_source=x&a')).toBe(
            'https://example.org/?b=a%20b&a',
        );
    });

    it('is idempotent', () => {
        const property = fc.property(
            fc.webUrl({ withQueryParameters: true, withFragments: true }),
            (url) => {
                expect(normalizeUrl(normalizeUrl(url))).toBe(normalizeUrl(url));
            },
        );

        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('ignores an added utm parameter and fragment', () => {
        const property = fc.property(
            fc.webUrl({ withQueryParameters: true }),
            fc.webFragments(),
            (url, fragment) => {
                const taggedUrl = `${url}${url.includes('?') ? '&' : '?'}utm_medium=mail#${fragment}`;

                expect(normalizeUrl(taggedUrl)).toBe(normalizeUrl(url));
            },
        );

        fc.assert(property, PROPERTY_OPTIONS);
    });
});
