import { parseWebUrl } from '../../articles/safeValues.js';
import { countCharacters, replaceElement, selectAll } from './dom.js';

const HEADING_SELECTOR = 'h2, h3, h4, h5, h6';

/** Each pattern captures the media id in the URL of an embedded player. */
const PLAYERS = [
    {
        name: 'YouTube',
        pattern: /\byoutube(?:-nocookie)?\.com\/embed\/(?!videoseries)([\w-]+)/,
        pageUrl: 'https://www.youtube.com/watch?v=',
    },
    { name: 'Vimeo', pattern: /\bplayer\.vimeo\.com\/video\/(\d+)/, pageUrl: 'https://vimeo.com/' },
    {
        name: 'Dailymotion',
        pattern: /\bdailymotion\.com\/embed\/video\/(\w+)/,
        pageUrl: 'https://www.dailymotion.com/video/',
    },
    { name: 'Loom', pattern: /\bloom\.com\/embed\/(\w+)/, pageUrl: 'https://www.loom.com/share/' },
    {
        name: 'TED',
        pattern: /\bembed\.ted\.com\/talks\/([\w/]+)/,
        pageUrl: 'https://www.ted.com/talks/',
    },
];

/** Makes links absolute, except that a link into the same page becomes a bare fragment. */
export function resolveLinks(root: Element, baseUrl: string | undefined): void {
    const [pageUrl] = baseUrl?.split('#') ?? [];
    for (const link of selectAll(root, 'a[href]')) {
        const url = URL.parse(link.getAttribute('href') ?? '', baseUrl);
        if (url) {
            link.setAttribute(
                'href',
                url.href.startsWith(`${pageUrl}#`) ? url.hash || '#' : url.href,
            );
        }
    }
}

/** Removes controls, except where a button is the label of a link, a heading or a picture. */
export function removeButtons(root: Element): void {
    const buttons = selectAll(root, 'button');
    const labels = new Set(buttons.filter(isLabel));
    for (const button of buttons) {
        if (labels.has(button)) {
            replaceElement(button, 'span');
        } else {
            replaceElement(
                button,
                'span',
                button.closest('figure') ? selectAll(button, 'img') : [],
            );
        }
    }
}

function isLabel(button: Element): boolean {
    if (button.querySelector(HEADING_SELECTOR)) return true;
    const owner = button.closest(`a[href], ${HEADING_SELECTOR}`);
    const characterCount = countCharacters(button);
    return (
        owner !== null &&
        characterCount > 0 &&
        countCharacters(owner, characterCount) === characterCount
    );
}

/** Replaces video players, which paper cannot show, with links. */
export function replaceVideoEmbeds(root: Element, baseUrl: string | undefined): void {
    for (const frame of selectAll(root, 'iframe, embed')) {
        // A lazy loader or consent manager keeps the player's URL in an attribute of its own.
        const attributeValues = [...frame.attributes].map(({ value }) => value).join(' ');
        const player = PLAYERS.find(({ pattern }) => pattern.test(attributeValues));
        const mediaId = player?.pattern.exec(attributeValues)?.[1];
        if (player) {
            replaceWithLink(frame, `${player.pageUrl}${mediaId}`, `Watch on ${player.name}`);
        } else {
            frame.remove();
        }
    }
    for (const video of selectAll(root, 'video')) {
        const source = video.hasAttribute('src') ? video : video.querySelector('source[src]');
        const url = source && parseWebUrl(source.getAttribute('src') ?? '', baseUrl);
        if (url) replaceWithLink(video, url.href, 'Watch the video');
        else video.remove();
    }
}

function replaceWithLink(player: Element, href: string, label: string): void {
    const link = player.ownerDocument.createElement('a');
    link.setAttribute('href', href);
    link.textContent = label;
    replaceElement(player, 'figure', [link]);
}
