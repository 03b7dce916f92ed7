/*
 * Body text sets no font, size, colour, line height or alignment, so the reader's own settings and
 * dark mode apply. Selectors stay simple because Kindle's converter ignores complex ones.
 */
body {
    -webkit-hyphens: auto;
    hyphens: auto;
    overflow-wrap: break-word;
}
p {
    margin: 0;
    widows: 2;
    orphans: 2;
}
p + p {
    text-indent: 1.4em;
}
a {
    color: inherit;
}

h1,
h2,
h3,
h4 {
    margin: 1.5em 0 0.5em;
    line-height: 1.2;
    text-align: left;
    -webkit-hyphens: none;
    hyphens: none;
    page-break-after: avoid;
    page-break-inside: avoid;
}
h1 {
    margin: 0.3em 0 0.4em;
    font-size: 1.7em;
}
h2 {
    font-size: 1.25em;
}
h3 {
    font-size: 1.1em;
}
h4 {
    font-size: 1em;
}
.bold-heading {
    margin-top: 1.2em;
    page-break-after: avoid;
}
.bold-heading + h2,
.bold-heading + h3 {
    margin-top: 0.3em;
}
.line-group {
    margin: 0.8em 0;
}
.bold-heading,
.bold-heading + p,
.line-group,
.line-group + p {
    text-indent: 0;
}

blockquote {
    margin: 1em 0;
    padding: 0 1em;
    border-left: 2px solid #9a3412;
    font-style: italic;
}
blockquote em {
    font-style: normal;
}
ul,
ol {
    margin: 0.8em 0;
}
li {
    margin: 0.35em 0;
}
li p,
td p,
li ul,
li ol {
    margin: 0.35em 0;
    text-indent: 0;
}
hr {
    width: 16%;
    margin: 1.6em 42%;
    border: 0;
    border-top: 1px solid #8a837d;
}
sub,
sup,
a[role='doc-noteref'] {
    font-size: 0.72em;
    line-height: 0;
}
a[role='doc-noteref'] {
    padding: 0 0.15em;
    vertical-align: super;
    font-weight: bold;
    text-decoration: none;
}

code {
    font-family: monospace;
    font-size: 0.85em;
    -webkit-hyphens: none;
    hyphens: none;
}
pre {
    margin: 1em 0;
    padding: 0.6em 0;
    border-top: 1px solid #a8a29e;
    border-bottom: 1px solid #a8a29e;
    line-height: 1.3;
    text-align: left;
    white-space: pre-wrap;
}
math[display='block'] {
    margin: 1em 0;
}

figure {
    margin: 1.2em 0;
    text-align: center;
    page-break-inside: avoid;
}
img {
    max-width: 100%;
}
figcaption,
caption {
    margin: 0.5em 0;
    font-family: sans-serif;
    line-height: 1.35;
    text-align: left;
}
figcaption {
    font-size: 0.78em;
}

table {
    width: 100%;
    margin: 1.4em 0;
    border-collapse: collapse;
    font-family: sans-serif;
    font-size: 0.78em;
    line-height: 1.35;
}
th,
td {
    padding: 0.45em 0.4em;
    border-top: 1px solid #a8a29e;
    border-bottom: 1px solid #a8a29e;
    text-align: left;
    vertical-align: top;
}

/* The only section in an article holds its footnotes. */
section {
    margin-top: 2em;
    font-size: 0.85em;
}
aside {
    margin: 0.5em 0;
}

.label,
.detail {
    font-family: sans-serif;
    line-height: 1.4;
    text-align: left;
    text-indent: 0;
}
.label {
    color: #b4481f;
    font-size: 0.72em;
    font-weight: bold;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}
.detail {
    font-size: 0.78em;
}
.label a,
.entry a,
.ending a {
    text-decoration: none;
}

.cover {
    text-align: center;
}
.cover img {
    max-height: 100%;
}
.page-title {
    margin-top: 0.7em;
    font-size: 2.1em;
}
.contents-section {
    margin: 2em 0 0;
    padding-top: 1.1em;
    border-top: 1px solid #a8a29e;
}
.entry {
    margin: 0.8em 0;
    page-break-inside: avoid;
}
.entry-title {
    margin-bottom: 0.15em;
    font-weight: bold;
    line-height: 1.3;
    text-align: left;
    -webkit-hyphens: none;
    hyphens: none;
}
.divider,
.opener {
    margin: 2em 0 1.3em;
    padding-bottom: 1.1em;
    border-bottom: 1px solid;
}
.divider-art {
    width: 36%;
}
.ending {
    margin-top: 1.6em;
    border-top: 1px solid #a8a29e;
    page-break-inside: avoid;
}
.ending p {
    margin-top: 0.9em;
    -webkit-hyphens: none;
    hyphens: none;
}

[dir='rtl'] h1,
[dir='rtl'] h2,
[dir='rtl'] h3,
[dir='rtl'] h4,
[dir='rtl'] th,
[dir='rtl'] td,
[dir='rtl'] caption,
[dir='rtl'] figcaption,
[dir='rtl'] .opener p {
    text-align: right;
}
[dir='rtl'] blockquote {
    border-right: 2px solid #9a3412;
    border-left: 0;
    font-style: normal;
}
