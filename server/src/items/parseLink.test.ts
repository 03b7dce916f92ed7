import { describe, expect, it } from 'vitest';
import { parseLink } from './parseLink.js';

describe('parseLink', () => {
    it.each([
        ['Headline https://example.org/a', 'https://example.org/a'],
        [' Example.org/a ', 'https://example.org/a'],
        ['HTTPS://Example.org/A', 'https://example.org/A'],
        ['Read this (https://example.org/a).', 'https://example.org/a'],
        [
            'See https://example.org/wiki/Ink_(film), then sleep',
            'https://example.org/wiki/Ink_(film)',
        ],
        ['Ink (https://example.org/wiki/Ink_(film))', 'https://example.org/wiki/Ink_(film)'],
        ['see (a (https://example.org/a))', 'https://example.org/a'],
        ['[https://example.org/a](https://example.org/a)', 'https://example.org/a'],
        ['**https://example.org/a**', 'https://example.org/a'],
        ['Read https://example.org/a…', 'https://example.org/a'],
        ['<https://example.org/a>', 'https://example.org/a'],
        ['\u200Bhttps://example.org/a\n', 'https://example.org/a'],
        ['记事https://example.org/a。好', 'https://example.org/a'],
        ['https://example.org/wiki/Ink_Inc.', 'https://example.org/wiki/Ink_Inc.'],
        ['example.org:8080/a?b=c', 'https://example.org:8080/a?b=c'],
    ])('finds the link in %j', (input, expectedUrl) => {
        expect(parseLink(input)).toBe(expectedUrl);
    });

    it.each([
        '',
        'field notes maps',
        '3.14',
        'reader@example.org',
        'https://',
        'javascript:alert(1)',
        'file:///notes.txt',
        'https://name:password@example.org/',
    ])('returns null for %j', (input) => {
        expect(parseLink(input)).toBeNull();
    });
});
