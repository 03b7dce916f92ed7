import { unescape } from 'node:querystring';
import { countCharacters, getText, replaceElement, selectAll } from './dom.js';

const MARKER_PATTERN = /^[[(]?(?:(?:note )?\d{1,3}|[a-z]|[ivx]{1,5}|[*†‡§]{1,3})[\]).:]{0,2}$/i;
export const FOOTNOTE_NAME_PATTERN = /fn|ftn|edn|note/i;
const BACK_LINK_PATTERN = /^(?:[^\p{L}]*|[a-z]|back|return|jump (?:up|back).*)$/iu;
const NOTE_CONTAINER_SELECTOR = 'li, p, aside, dd, tr, div';
const SIDENOTE_SELECTOR = 'span.sidenote, span.marginnote';
const MAX_MARKER_LENGTH = 12;
const MAX_NOTE_LENGTH = 10_000;

interface Reference {
    link: Element;
    target: Element;
    note: Element;
}

/**
 * Rewrites footnote references in the article format and removes their notes from `root`, where
 * content selection could drop them. Returns the notes as the HTML of an endnotes section.
 */
export function detachFootnotes(root: Element): string {
    linkMarkersById(root);
    const idsByNote = new Map<Element, string>();
    for (const { link, note } of [...findLinkedNotes(root), ...linkSidenotes(root)]) {
        const id = idsByNote.get(note) ?? `note-${idsByNote.size + 1}`;
        idsByNote.set(note, id);
        rewriteReference(link, id);
    }
    const items = [...idsByNote].map(([note, id]) => {
        note.remove();
        removeMarkers(note);
        return `<li id="${id}">${note.innerHTML}</li>`;
    });
    // The parser reads one endnotes section, so whatever remains in the input's own is text.
    for (const section of selectAll(root, '[role="doc-endnotes"]')) section.removeAttribute('role');
    return `<section role="doc-endnotes"><ol>${items.join('')}</ol></section>`;
}

/** Whether `text` is a footnote's number or symbol, such as `[3]` or `†`. */
export function isMarkerText(text: string): boolean {
    return MARKER_PATTERN.test(text);
}

/**
 * Mail clients do not follow links within a message, so newsletters send markers without `href`.
 * Two markers with one number and ids such as `footnote-anchor-1` and `footnote-1` are a pair.
 */
function linkMarkersById(root: Element): void {
    const referencesByText = new Map<string, Element>();
    for (const marker of selectAll(root, '[id*="footnote"]')) {
        const text = getText(marker);
        if (!isMarkerText(text) || marker.matches('[href^="#"], :has([href^="#"])')) continue;
        const reference = referencesByText.get(text);
        if (reference) {
            replaceElement(reference, 'a', [text]).setAttribute('href', `#${marker.id}`);
            referencesByText.delete(text);
        } else {
            referencesByText.set(text, marker);
        }
    }
}

function findLinkedNotes(root: Element): Reference[] {
    const links = selectAll(root, 'a[href^="#"]').filter(isReferenceLink);
    if (links.length === 0) return [];
    const targetsByName = new Map(
        selectAll(root, '[id], a[name]').map((target) => [
            target.id || target.getAttribute('name'),
            target,
        ]),
    );
    const references: Reference[] = [];
    const referenceElements = new Set<Element | null>();
    for (const link of links) {
        const target = targetsByName.get(unescape(link.getAttribute('href') ?? '').slice(1));
        // A link to an earlier reference is a note's back link.
        if (!target || referenceElements.has(target)) continue;
        const note = findNote(target);
        if (!note || note.contains(link)) continue;
        if (selectAll(note, 'a').some((other) => referenceElements.has(other))) continue;
        referenceElements.add(link).add(link.parentElement);
        references.push({ link, target, note });
    }
    return omitSharedNotes(references);
}

function isReferenceLink(link: Element): boolean {
    if (!isMarkerText(getText(link))) return false;
    const names = ['href', 'class', 'role', 'rel'].map((name) => link.getAttribute(name)).join(' ');
    const isBracketed = `${link.previousSibling?.textContent?.at(-1)}${getText(link)}`.includes(
        '[',
    );
    const isSuperscript = Boolean(link.closest('sup') ?? link.querySelector('sup'));
    return isSuperscript || isBracketed || FOOTNOTE_NAME_PATTERN.test(names);
}

/** The target is the note itself, or a marker at the start of the note. */
function findNote(target: Element): Element | null {
    const note = isMarker(target) ? target.closest(NOTE_CONTAINER_SELECTOR) : target;
    if (!note || isMarker(note) || note.matches('h1, h2, h3, h4, h5, h6')) return null;
    return countCharacters(note, MAX_NOTE_LENGTH) <= MAX_NOTE_LENGTH ? note : null;
}

/** An element with several targets holds several notes, so it stays in the text. */
function omitSharedNotes(references: Reference[]): Reference[] {
    const lastTargetsByNote = new Map(references.map(({ note, target }) => [note, target]));
    const sharedNotes = new Set(
        references
            .filter(({ note, target }) => lastTargetsByNote.get(note) !== target)
            .map(({ note }) => note),
    );
    return references.filter(({ note }) => !sharedNotes.has(note));
}

/** A sidenote stands inside its sentence and has no link, so one is inserted before it. */
function linkSidenotes(root: Element): Reference[] {
    return selectAll(root, SIDENOTE_SELECTOR).map((note) => {
        const link = root.ownerDocument.createElement('a');
        note.before(link);
        return { link, target: note, note };
    });
}

function rewriteReference(link: Element, noteId: string): void {
    const { previousSibling, nextSibling } = link;
    if (previousSibling?.nodeValue?.endsWith('[') && nextSibling?.nodeValue?.startsWith(']')) {
        previousSibling.nodeValue = previousSibling.nodeValue.slice(0, -1);
        nextSibling.nodeValue = nextSibling.nodeValue.slice(1);
    }
    for (const name of link.getAttributeNames()) link.removeAttribute(name);
    link.setAttribute('role', 'doc-noteref');
    link.setAttribute('href', `#${noteId}`);
}

/** Removes the note's own number and its links back to the text. */
function removeMarkers(note: Element): void {
    for (const link of selectAll(note, 'a[href^="#"]')) {
        if (isMarker(link) || BACK_LINK_PATTERN.test(getText(link))) link.remove();
    }
    const label = note.querySelector('sup, a, span');
    if (label && isMarker(label) && getText(note).startsWith(getText(label))) label.remove();
    note.normalize();
    const { firstChild } = note;
    if (firstChild?.nodeValue) {
        firstChild.nodeValue = firstChild.nodeValue.replace(/^\s*(?:\[\d*\]|\d{0,3}[.:)])\s/, '');
    }
}

function isMarker(element: Element): boolean {
    if (countCharacters(element, MAX_MARKER_LENGTH) > MAX_MARKER_LENGTH) return false;
    const text = getText(element);
    return isMarkerText(text) || /^[\^↑↩\s]*$/.test(text);
}
