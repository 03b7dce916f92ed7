import { listTextNodes, replaceElement, selectAll } from './dom.js';

/** KaTeX, MathJax 3 and MediaWiki put a visual copy beside the MathML in these. */
const MATHML_WRAPPER_SELECTOR = '.katex-display, .katex, mjx-container, .mwe-math-element';
const MATHJAX_COPY_SELECTOR =
    '.MathJax_Preview, .MathJax_Display, span.MathJax, .MathJax_SVG, .MathJax_CHTML';
const TEX_SELECTOR = 'script[type^="math/tex"], img.latex[alt]';

const DISPLAY_TEX_PATTERN =
    /\$\$([^$]{1,4000})\$\$|\\\[((?:[^\\]|\\[^[\]]){1,4000})\\\]|(\\begin\{(?:equation|align|gather)\*?\}.{1,4000}?\\end\{(?:equation|align|gather)\*?\})/s;
const INLINE_TEX_PATTERN = /\\\(((?:[^\\]|\\[^()]){1,1000})\\\)/;
/** Pandoc's rule, which leaves prices alone: no space inside a dollar sign, no digit after. */
const DOLLAR_TEX_PATTERN = /\$(?!\s)([^$]{1,300})(?<!\s)\$(?!\d)/;
const TEX_PATTERN = new RegExp(
    [DISPLAY_TEX_PATTERN, INLINE_TEX_PATTERN, DOLLAR_TEX_PATTERN]
        .map(({ source }) => source)
        .join('|'),
    'gs',
);
const TEX_SYNTAX_PATTERN = /^\\\(|\\[a-z]{2}|[\w)}]\^[\w{]|_\{|^(?:\$\$|\\\[).*=/is;

/** Rewrites KaTeX, MathJax and delimited TeX as plain `<math>` elements. */
export async function normalizeMath(root: Element): Promise<void> {
    for (const wrapper of selectAll(root, MATHML_WRAPPER_SELECTOR)) unwrapMathMl(wrapper);
    markDelimitedTex(root);
    const texElements = selectAll(root, TEX_SELECTOR);
    if (texElements.length === 0) return;

    const { default: temml } = await import('temml');
    for (const copy of selectAll(root, MATHJAX_COPY_SELECTOR)) copy.remove();
    for (const element of texElements) {
        const tex = element.getAttribute('alt') ?? element.textContent;
        const displayMode = element.matches('[type*="mode=display"]');
        const replacement = replaceElement(element, 'span', []);
        try {
            const options = { displayMode, annotate: true, throwOnError: true };
            replacement.innerHTML = temml.renderToString(tex, options);
        } catch {
            replaceElement(replacement, 'code', [tex]);
        }
    }
}

function unwrapMathMl(wrapper: Element): void {
    const math = wrapper.querySelector('math');
    if (!math) return;
    if (wrapper.matches('.katex-display, [display="true"]')) math.setAttribute('display', 'block');
    wrapper.replaceWith(math);
}

/** Delimiters count only if some delimited text in `root` is unmistakably TeX. */
function markDelimitedTex(root: Element): void {
    if (!containsTex(root)) return;
    const textNodes = listTextNodes(root).filter(
        (node) => !node.parentElement?.closest('pre, code, math, script'),
    );
    if (textNodes.some(containsTex)) textNodes.forEach(replaceDelimitedTex);
}

function containsTex(node: Node): boolean {
    const matches = node.textContent?.match(TEX_PATTERN) ?? [];
    return matches.some((match) => TEX_SYNTAX_PATTERN.test(match));
}

/** Rewrites each delimited expression in `textNode` as a MathJax script element. */
function replaceDelimitedTex(textNode: Text): void {
    const { ownerDocument, data: text } = textNode;
    let offset = 0;
    for (const match of text.matchAll(TEX_PATTERN)) {
        const script = ownerDocument.createElement('script');
        const isDisplay = DISPLAY_TEX_PATTERN.test(match[0]);
        script.setAttribute('type', isDisplay ? 'math/tex; mode=display' : 'math/tex');
        script.textContent = match.slice(1).find(Boolean) ?? '';
        textNode.before(text.slice(offset, match.index), script);
        offset = match.index + match[0].length;
    }
    textNode.textContent = text.slice(offset);
}
