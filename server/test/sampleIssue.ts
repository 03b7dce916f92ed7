import { join } from 'node:path';
import sharp from 'sharp';
import temml from 'temml';
import { parseArticleHtml } from '../src/articles/parseArticleHtml.js';
import { renderArticleHtml } from '../src/articles/renderArticleHtml.js';
import { renderCoverArtSvg } from '../src/typesetting/coverArt.js';
import type { IssueArticle, IssueContent } from '../src/typesetting/issueContent.js';

const ESSAY_HTML = `
<p>The survey hut stands an hour above the last road. Inside, under a tin roof that ticks in the sun,
two drawing tables face a window full of rock.<a href="#note-1" role="doc-noteref">1</a></p>
<p>Satellites measured this valley long ago. What they cannot tell you is which stream runs in
August, or which path the shepherds gave up after the slide. So each summer the surveyors walk it
again, <em>a notebook at a time</em>, and each winter they argue over where the
<a href="https://example.org/legend">dotted lines</a> should go.<a href="#note-2" role="doc-noteref">2</a><a href="#note-1" role="doc-noteref">1</a></p>
<figure><img src="/images/peaks" alt="Two peaks"><figcaption>The ridge from the hut, early in the morning.</figcaption></figure>
<h2>What the notebooks hold</h2>
<p>The work is <strong>slow by design</strong>, and nobody here would <s>rush</s> hurry it.</p>
<blockquote><p>A map is a promise that someone has stood where you are about to stand.</p></blockquote>
<ul><li>Springs, with the month in which each runs dry</li>
<li>Shelters<ol start="3"><li>with a roof</li><li>with most of one</li></ol></li></ul>
<hr>
<h3>Written on the door</h3>
<p>Leave the lamp filled,<br>leave the ink capped,<br>leave the mountain as it was.</p>
<figure><img src="/images/waves" alt="Waves"></figure>
<section role="doc-endnotes"><ol>
<li id="note-1"><p>The hut was built for customs officers, who never came.</p></li>
<li id="note-2"><p>Two kinds of line are in use:</p><ul><li>dots for a path</li><li>dashes for a rumour of one</li></ul></li>
</ol></section>`;

const TECHNICAL_HTML = `
<p>A queue with arrival rate ${renderMath('\\lambda')} and load ${renderMath('\\rho = \\lambda / \\mu < 1')}
drains eventually. Call <code>drainQueue()</code> to see how long 10<sup>6</sup> jobs take at t<sub>0</sub>.</p>
${renderMath('W = \\frac{\\rho}{\\mu (1 - \\rho)} + \\sqrt{\\sum_{i=1}^{n} \\left( \\frac{x_i - \\bar{x}}{n} \\right)^2}', true)}
${renderMath('\\int_0^\\infty e^{-t} \\sin t \\, dt = \\det \\begin{pmatrix} 1 & 0 \\\\ 0 & \\frac{1}{2} \\end{pmatrix}', true)}
<pre><code>function drainQueue(jobs) {
    // The oldest job runs first, whatever its size, so that no job waits for ever.
    while (jobs.length !== 0) {

        runJob(jobs.shift());
    }
}</code></pre>
<h4>Measurements</h4>
<table><caption>Waiting time in seconds</caption>
<tr><th rowspan="2">Policy</th><th colspan="2">Load</th></tr><tr><th>50%</th><th>90%</th></tr>
<tr><td>First in, first out</td><td>1.0</td><td>9.0</td></tr>
<tr><td>Shortest job first</td><td>0.7</td><td>3.2</td></tr></table>`;

export function createIssueArticle(overrides: Partial<IssueArticle> = {}): IssueArticle {
    return {
        title: 'The last mapmakers of the high Pyrenees',
        author: 'Ada Marsh',
        url: 'https://example.org/mapmakers',
        language: 'en',
        minutes: 18,
        html: '<p>The survey hut stands an hour above the last road.</p>',
        originalPdf: null,
        ...overrides,
    };
}

/** Returns an issue whose one section holds `articles`. */
export function createIssueContent(
    articles: IssueArticle[],
    overrides: Partial<IssueContent> = {},
): IssueContent {
    return {
        id: '3f0c5c0e-6a55-4f0b-9a43-5d2f8f1b7c12',
        number: 12,
        date: '2027-01-09',
        sections: [{ title: 'Field Notes', articles }],
        imagePathsBySrc: {},
        ...overrides,
    };
}

/** Returns an issue that uses every block and inline type, and writes its images to `imageDirectory`. */
export async function createSampleIssue(imageDirectory: string): Promise<IssueContent> {
    const essay = createIssueArticle({ html: normalizeHtml(ESSAY_HTML) });
    const letter = createIssueArticle({
        title: 'رسالة من الجبل',
        author: 'ليلى حداد',
        language: 'ar',
        minutes: 2,
        html: '<p>يقع الكوخ على بعد ساعة من آخر طريق. في كل صيف يمشي المساحون في الوادي من جديد، وفي كل شتاء يرسمون ما رأوه.</p><blockquote><p>الخريطة وعد.</p></blockquote>',
    });
    const technicalArticle = createIssueArticle({
        title: 'Queues all the way down',
        author: null,
        minutes: 11,
        html: normalizeHtml(TECHNICAL_HTML),
    });
    return createIssueContent([], {
        sections: [
            { title: 'Field Notes', articles: [essay, letter] },
            { title: 'Slow Software', articles: [technicalArticle] },
        ],
        imagePathsBySrc: {
            '/images/peaks': await writeIllustration(join(imageDirectory, 'peaks.jpg'), 1),
            '/images/waves': await writeIllustration(join(imageDirectory, 'waves.png'), 2),
        },
    });
}

/** Returns `html` as an item stores it. */
export function normalizeHtml(html: string): string {
    return renderArticleHtml(parseArticleHtml(html));
}

function renderMath(tex: string, displayMode = false): string {
    return temml.renderToString(tex, { displayMode, annotate: true });
}

async function writeIllustration(path: string, designIndex: number): Promise<string> {
    await sharp(Buffer.from(renderCoverArtSvg(designIndex)))
        .resize(1200, 700)
        .toFile(path);
    return path;
}
