import { describe, expect, it } from 'vitest';
import { createSampleNewsletters } from './sampleNewsletters.js';

describe('createSampleNewsletters', () => {
    it('attaches the image that each body references by cid', async () => {
        const newsletters = await createSampleNewsletters();

        expect(newsletters).toHaveLength(2);
        for (const { html, attachments } of newsletters) {
            expect(html).toContain(`src="cid:${attachments?.[0]?.cid}"`);
        }
    });
});
