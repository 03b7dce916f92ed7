import type { ArticleHighlights, LocalHighlight } from '@/features/highlights/pendingHighlights';
import { joinMetadata } from '@/i18n/formatters';

/** Escapes inline syntax, and the list and heading markers at the start of a line. */
function escapeMarkdown(text: string): string {
    return text
        .replace(/[\\`*_~[\]<>]|&(?=#?\w+;)/g, '\\$&')
        .replace(/^( *)([#+=-])/gm, '$1\\$2')
        .replace(/^( *\d+)([.)] )/gm, '$1\\$2');
}

/** A note is left as typed, since its author may have written Markdown. */
function formatHighlight({ text, note }: LocalHighlight): string {
    const quote = escapeMarkdown(text)
        .split('\n')
        .map((line) => `> ${line}`.trimEnd())
        .join('\n');
    return note ? `${quote}\n\n${note}` : quote;
}

export function formatHighlightsMarkdown({
    title,
    author,
    sourceTitle,
    url,
    highlights,
}: ArticleHighlights): string {
    const byline = joinMetadata([
        escapeMarkdown(joinMetadata([author, sourceTitle])),
        url && `<${url}>`,
    ]);
    const blocks = [`# ${escapeMarkdown(title)}`, byline, ...highlights.map(formatHighlight)];
    return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
