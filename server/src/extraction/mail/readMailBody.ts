import type { ParsedMail } from 'mailparser';
import { getBlockText } from '../../articles/articleText.js';
import type { ArticleTree, Block } from '../../articles/articleTree.js';
import { parseWebUrl } from '../../articles/safeValues.js';
import { parsePlainText } from '../documents/parsePlainText.js';
import { getText, parseDocument, selectAll } from '../html/dom.js';
import { convertVisibleContent } from '../html/extractFragment.js';
import { selectByStyle } from '../html/normalizeStyles.js';

const PREHEADER_SELECTOR = '.preheader, #preheader, .preview-text, .mcnPreviewText';
/** On a page these styles start an animation. Mail has no scripts, so the text stays invisible. */
const INVISIBLE_STYLE_PATTERN = /(?:^|;)\s*opacity\s*:\s*0(?![.\d])/i;
const WEB_LINK_PATTERN =
    /\b(?:view|read|open|see)\b.{0,30}\b(?:browser|online|on the web|web ?page)\b|\b(?:web|online) version\b|im browser|dans (?:le|votre) navigateur|en (?:el|tu|su) navegador/i;
const MAX_WEB_LINK_LENGTH = 80;
const MAX_WEB_LINK_INDEX = 4;

interface MailBody {
    tree: ArticleTree;
    language: string | null;
    webUrl: string | null;
}

/** Converts the HTML part of `mail`, or its text part if the HTML is missing or shows nothing. */
export async function readMailBody(mail: ParsedMail): Promise<MailBody> {
    const htmlBody = mail.html ? await readHtmlBody(mail.html) : null;
    if (htmlBody && htmlBody.tree.blocks.length > 0) return htmlBody;
    return { tree: parsePlainText(mail.text ?? ''), language: null, webUrl: null };
}

async function readHtmlBody(html: string): Promise<MailBody> {
    const { body, documentElement } = parseDocument(html);
    const webLink = selectAll(body, 'a[href]').find((link) => isWebLinkText(getText(link)));
    const webUrl = parseWebUrl(webLink?.getAttribute('href') ?? '')?.href ?? null;
    const preheaders = [
        ...selectAll(body, PREHEADER_SELECTOR),
        ...selectByStyle(body, '', INVISIBLE_STYLE_PATTERN),
    ];
    for (const preheader of preheaders) preheader.remove();
    const tree = await convertVisibleContent(body);
    const blocks = webUrl ? removeWebLinkLine(tree.blocks) : tree.blocks;
    return { tree: { ...tree, blocks }, language: documentElement.getAttribute('lang'), webUrl };
}

/** "Open original" replaces this line. The footer stays, because it holds the way to unsubscribe. */
function removeWebLinkLine(blocks: Block[]): Block[] {
    const line = blocks
        .slice(0, MAX_WEB_LINK_INDEX)
        .find((block) => block.type === 'paragraph' && isWebLinkText(getBlockText(block)));
    return blocks.length > 1 ? blocks.filter((block) => block !== line) : blocks;
}

function isWebLinkText(text: string): boolean {
    return text.length <= MAX_WEB_LINK_LENGTH && WEB_LINK_PATTERN.test(text);
}
