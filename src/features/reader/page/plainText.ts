/** Returns the text of `node` without footnote numbers, with one line for each nested block. */
export function getPlainText(node: Node): string {
    const copy = document.createElement('div');
    copy.append(node.cloneNode(true));

    copy.querySelectorAll('[role="doc-noteref"]').forEach((reference) => reference.remove());
    copy.querySelectorAll('td, th').forEach((cell) => cell.after(' '));
    copy.querySelectorAll('br, p, li, tr, caption, h2, h3, h4, pre').forEach((line) =>
        line.after('\n'),
    );
    return copy.textContent.trim();
}
