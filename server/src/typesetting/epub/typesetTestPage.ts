import { randomUUID } from 'node:crypto';
import { packageEpub } from './packageEpub.js';
import { createXhtmlFile } from './xhtml.js';

const TITLE = 'Inkfold test page';
const BODY = `<div class="opener">
<p class="label">Inkfold</p>
<h1>Your e-reader is connected</h1>
<p class="detail">Test page</p>
</div>
<p>If you can read this, everything is set up. Your issues will arrive here the same way, each with
its own cover and contents.</p>
<p>Queue a few articles in the app and tap Build &amp; send, or set a schedule and let them come to
you. You can remove this page from your library.</p>`;

export async function typesetTestPage(): Promise<Uint8Array> {
    const page = createXhtmlFile({ name: 'test-page.xhtml', title: TITLE, body: BODY });
    return packageEpub({
        identifier: `urn:uuid:${randomUUID()}`,
        title: TITLE,
        languageTag: 'en',
        entries: [{ title: TITLE, page, children: [] }],
        images: [],
    });
}
