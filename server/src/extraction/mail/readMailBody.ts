import type { ParsedMail } from 'mailparser';
import type { ArticleTree } from '../../articles/articleTree.js';
import { parseWebUrl } from '../../articles/safeValues.js';
import { parsePlainText } from '../documents/parsePlainText.js';
import { getText, parseDocument, selectAll } from '../html/dom.js';
import { convertVisibleContent } from '../html/extractFragment.js';
import { selectByStyle } from '../html/normalizeStyles.js';
import { isWebLinkText } from './mailControls.js';

const PREHEADER_SELECTOR = '.preheader, #preheader, .preview-text, .mcnPreviewText';
/** On a page these styles start an animation. Mail has no scripts, so the text stays invisible. */
const INVISIBLE_STYLE_PATTERN = /(?:^|;)\s*opacity\s*:\s*0(?![.\d])/i;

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
    return { tree, language: documentElement.getAttribute('lang'), webUrl };
}
