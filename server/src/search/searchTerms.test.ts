import { expect, it } from 'vitest';
import { listSearchTerms } from './searchTerms.js';

it('tokenizes only the first million characters', () => {
    const text = `${'weir '.repeat(200_000)}lighthouse`;

    expect(listSearchTerms(text)).toEqual(['weir']);
});
