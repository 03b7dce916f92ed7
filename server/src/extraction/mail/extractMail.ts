import { unescape } from 'node:querystring';
import { simpleParser, type Attachment, type ParsedMail } from 'mailparser';
import { listArticleImages } from '../../articles/articleImages.js';
import { getArticleText } from '../../articles/articleText.js';
import type { ArticleTree } from '../../articles/articleTree.js';
import { createArticle, normalizeLabel } from '../createArticle.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedMail } from '../extractionTasks.js';
import { tidyTree } from '../tidyTree.js';
import { parseForward, removeForwardHeader } from './forwardedMail.js';
import { removeMailControls } from './mailControls.js';
import { getListId, getListPostUrl } from './mailingList.js';
import { readMailBody } from './readMailBody.js';

const MAX_ATTACHMENT_DEPTH = 3;
const UNKNOWN_SENDER = 'Unknown sender';
const PARSER_OPTIONS = {
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextToHtml: true,
    // Reports an inline message/rfc822 part as an attachment instead of merging it into the body.
    ignoreEmbedded: true,
};

/** Returns the messages that `rawMessage` forwards as attachments, else `rawMessage` itself. */
export async function splitMail(rawMessage: Uint8Array, depth = 0): Promise<Uint8Array[]> {
    const mail = await parseMail(rawMessage).catch(() => null);
    const attachedMessages = mail?.attachments.filter(isMessage) ?? [];
    if (attachedMessages.length === 0 || depth === MAX_ATTACHMENT_DEPTH) return [rawMessage];
    const messages: Uint8Array[] = [];
    for (const { content } of attachedMessages) {
        messages.push(...(await splitMail(content, depth + 1)));
    }
    return messages;
}

function parseMail(rawMessage: Uint8Array): Promise<ParsedMail> {
    return simpleParser(Buffer.from(rawMessage), PARSER_OPTIONS).catch((error: unknown) => {
        throw new ExtractionError('damaged', { cause: error });
    });
}

function isMessage({ contentType, filename = '' }: Attachment): boolean {
    return contentType === 'message/rfc822' || /\.eml$/i.test(filename);
}

export async function extractMail(rawMessage: Uint8Array): Promise<ExtractedMail> {
    const mail = await parseMail(rawMessage);
    const body = await readMailBody(mail);
    // A mail client may wrap the sender's line in the text part, so the HTML part is also read.
    const forwards = [mail.text ?? '', getArticleText(body.tree)].map((text) =>
        parseForward(text, mail.subject ?? ''),
    );
    const forward = forwards.find((candidate) => candidate?.sender) ?? forwards[0];
    const sender = forward?.sender ?? mail.from?.value[0];
    const senderAddress = normalizeLabel(sender?.address) ?? UNKNOWN_SENDER;
    const title = forward?.subject ?? mail.subject ?? null;
    const blocks = forward ? removeForwardHeader(body.tree.blocks, forward) : body.tree.blocks;
    const tree = tidyTree({ ...body.tree, blocks: removeMailControls(blocks) }, title);
    return {
        article: createArticle(tree, {
            title,
            author: sender?.name,
            language: body.language,
            publishedAt: mail.date,
            embeddedImages: collectInlineImages(tree, mail.attachments),
        }),
        sourceKey: (normalizeLabel(getListId(mail)) ?? senderAddress).toLowerCase(),
        sourceTitle: normalizeLabel(sender?.name) ?? senderAddress,
        webUrl: getListPostUrl(mail) ?? body.webUrl,
    };
}

function collectInlineImages(
    tree: ArticleTree,
    attachments: Attachment[],
): Map<string, Uint8Array> {
    const bytesBySrc = new Map<string, Uint8Array>();
    for (const { src } of listArticleImages(tree)) {
        const attachment = attachments.find(({ cid }) => `cid:${cid}` === unescape(src));
        if (attachment) bytesBySrc.set(src, attachment.content);
    }
    return bytesBySrc;
}
