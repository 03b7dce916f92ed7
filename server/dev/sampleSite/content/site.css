:root {
    --paper: #fbf8f1;
    --ink: #25211f;
    --muted: #665f57;
    --rule: #ddd5c5;
    --panel: #f0eadb;
    --accent: #9a3412;
}
body {
    margin: 0;
    background: var(--paper);
    color: var(--ink);
    font:
        1.125rem/1.6 Georgia,
        serif;
}
main {
    max-width: 60rem;
    margin: auto;
    padding: 0 1.25rem;
}
article {
    max-width: 42rem;
    margin: 0 auto 3rem;
}
a {
    color: var(--accent);
}
h1,
h2,
h3 {
    line-height: 1.2;
}
h1 {
    font-size: 2.25rem;
}
h2 a,
h3 a,
.masthead a,
.site-nav a {
    color: inherit;
    text-decoration: none;
}
img {
    width: 100%;
    height: auto;
}
figure {
    margin: 1.5rem 0;
}
blockquote {
    margin: 1.5rem 0;
    padding-left: 1.25rem;
    border-left: 3px solid var(--accent);
    font-style: italic;
}
table {
    width: 100%;
    border-collapse: collapse;
    font-size: 1rem;
}
th,
td {
    padding: 0.4rem;
    border-bottom: 1px solid var(--rule);
    text-align: left;
}
pre {
    overflow-x: auto;
    padding: 1rem;
    background: var(--panel);
    font-size: 0.875rem;
}
.hljs-keyword {
    color: var(--accent);
}
.hljs-number,
.hljs-string {
    color: #3f5a3c;
}
.hljs-comment {
    color: var(--muted);
}
input,
button {
    padding: 0.5rem 0.75rem;
    font: inherit;
}
figcaption,
caption,
.byline,
.share-bar,
.site-nav,
.site-footer,
.cookie-notice {
    color: var(--muted);
    font:
        0.875rem/1.5 system-ui,
        sans-serif;
}
.site-nav,
.share-bar {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem 1.25rem;
}
.site-nav {
    justify-content: center;
    padding: 0.75rem;
    background: var(--panel);
}
.masthead,
.site-footer,
.newsletter-signup {
    padding: 1.5rem;
    text-align: center;
}
.masthead {
    border-bottom: 1px solid var(--rule);
}
.masthead a {
    font-size: 2rem;
    font-weight: bold;
}
.masthead p,
.cards p {
    margin: 0;
    color: var(--muted);
    font-size: 1rem;
}
.cards {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
    gap: 1.5rem;
    margin-bottom: 3rem;
    padding: 0;
    list-style: none;
}
.cards h3 {
    margin: 0.5rem 0;
}
.newsletter-signup {
    background: var(--panel);
}
.cookie-notice {
    position: fixed;
    bottom: 1rem;
    border: 1px solid var(--rule);
}
