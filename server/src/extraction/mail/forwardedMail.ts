import EmailForwardParser from 'email-forward-parser';
import { getBlockText } from '../../articles/articleText.js';
import type { Block } from '../../articles/articleTree.js';

/** The parser's patterns can backtrack, so it receives only the start of the text. */
const MAX_HEADER_SEARCH_LENGTH = 4000;
const MAX_SUBJECT_LENGTH = 500;
const SENDER_LABEL_PATTERN = /(?:^|\n)\p{L}{1,12} ?[:：]\s*.{0,100}$|<$/u;
const HEADER_FIELD_PATTERN = /^[\p{L} -]{1,20}[:：]/u;
/** The value of an address field or a date field. */
const HEADER_VALUE_PATTERN = /\S@\S|\d[:.]\d\d/;

interface Mailbox {
    address: string;
    name: string;
}

interface Forward {
    subject: string;
    /** Null if the quoted header is missing or has no address. */
    sender: Mailbox | null;
}

/** Reads the header that a mail client quotes in a manual forward. Returns null for other mail. */
export function parseForward(text: string, subject: string): Forward | null {
    const { forwarded, email } = new EmailForwardParser().read(
        text.slice(0, MAX_HEADER_SEARCH_LENGTH),
        subject.slice(0, MAX_SUBJECT_LENGTH),
    );
    if (!forwarded) return null;
    const { address, name } = email.from;
    return {
        subject: email.subject ?? subject,
        sender: address ? { address, name: name ?? '' } : null,
    };
}

/** Returns the forwarded message alone: without the quoted header and whatever precedes it. */
export function removeForwardHeader(blocks: Block[], forward: Forward): Block[] {
    const { sender, subject } = forward;
    if (!sender) return blocks;
    const headerIndex = blocks.findIndex((block) => getBlockText(block).includes(sender.address));
    const header = blocks[headerIndex];
    if (!header) return blocks;
    const followingBlocks = blocks.slice(headerIndex + 1);
    // Apple Mail quotes the header together with the message.
    if (header.type === 'quote') {
        return removeForwardHeader(
            [...header.blocks, ...followingBlocks.flatMap(unwrapQuote)],
            forward,
        );
    }
    const [textBeforeAddress = '', textAfterAddress = ''] = getBlockText(header).split(
        sender.address,
    );
    // The address may also occur in the message, such as in its footer.
    if (!SENDER_LABEL_PATTERN.test(textBeforeAddress)) return blocks;
    // The other fields are either further lines of the same block or one block each.
    const bodyIndex = textAfterAddress.includes('\n')
        ? 0
        : followingBlocks.findIndex((block) => !isHeaderField(block, subject));
    return followingBlocks[bodyIndex] ? followingBlocks.slice(bodyIndex) : blocks;
}

function unwrapQuote(block: Block): Block[] {
    return block.type === 'quote' ? block.blocks : [block];
}

function isHeaderField(block: Block, subject: string): boolean {
    const text = getBlockText(block);
    return (
        HEADER_FIELD_PATTERN.test(text) &&
        (HEADER_VALUE_PATTERN.test(text) || text.endsWith(subject))
    );
}
