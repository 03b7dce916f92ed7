import type { ArticleTree } from '../articles/articleTree.js';
import type { FeedDocument } from './feeds/parsedFeed.js';

export interface ExtractedArticle {
    /** Null if the input has none; the caller then keeps the title it already has. */
    title: string | null;
    author: string | null;
    siteName: string | null;
    /** A well-formed BCP 47 tag. */
    language: string | null;
    publishedAt: Date | null;
    tree: ArticleTree;
    wordCount: number;
    /** The page's social preview image, if it declares one. */
    leadImageUrl: string | null;
    /** Bytes of the `cid:` and `data:` images in `tree`, keyed by `src`. */
    embeddedImages: Map<string, Uint8Array>;
    /** Set if the input was a PDF. */
    pdfPageCount: number | null;
}

export const EXTRACTION_FAILURE_CAUSES = [
    'no_article',
    'unsupported_type',
    'too_large',
    'too_deeply_nested',
    'encrypted',
    'damaged',
    'scanned',
] as const;

export type ExtractionFailureCause = (typeof EXTRACTION_FAILURE_CAUSES)[number];

export type ExtractionResult<Value> =
    { ok: true; value: Value } | { ok: false; cause: ExtractionFailureCause };

export type DocumentFormat = 'pdf' | 'docx' | 'text';

export interface ExtractedMail {
    article: ExtractedArticle;
    /** The lowercase `List-Id`, else the original sender's lowercase address. */
    sourceKey: string;
    sourceTitle: string;
    /** The "view in browser" address. */
    webUrl: string | null;
}

export interface FetchedPage {
    bytes: Uint8Array;
    url: string;
    contentType: string | null;
}

/** Starts supplied HTML that is already in the article format, which is then only sanitized. */
export const ARTICLE_FORMAT_MARKER = '<!--inkfold-article-->';

export interface HtmlFragment {
    html: string;
    baseUrl: string | null;
    title: string;
}

export type ImageSize = 'article' | 'thumbnail';

export interface ConvertedImage {
    bytes: Uint8Array;
    extension: 'jpg' | 'png';
    width: number;
    height: number;
}

/** The functions that the extraction worker process exposes. */
export interface ExtractionTasks {
    /** Extracts a fetched HTML page, PDF or text; fails with `no_article` under 150 words. */
    extractPage: (page: FetchedPage) => Promise<ExtractionResult<ExtractedArticle>>;
    /** Converts HTML that is already the article (a feed entry, an export) and keeps all of it. */
    extractFragment: (fragment: HtmlFragment) => Promise<ExtractionResult<ExtractedArticle>>;
    /** Identifies an upload by content, quickly enough to run during the request. */
    detectDocumentFormat: (bytes: Uint8Array) => Promise<ExtractionResult<DocumentFormat>>;
    extractDocument: (document: {
        bytes: Uint8Array;
        format: DocumentFormat;
    }) => Promise<ExtractionResult<ExtractedArticle>>;
    /** Returns the messages that a mail forwards as attachments, else the mail itself. */
    splitMail: (rawMessage: Uint8Array) => Promise<Uint8Array[]>;
    extractMail: (rawMessage: Uint8Array) => Promise<ExtractionResult<ExtractedMail>>;
    parseFeed: (page: FetchedPage) => Promise<FeedDocument>;
    /** Returns null for an undecodable image, a tracking pixel, or one over 100 megapixels. */
    convertImage: (image: { bytes: Uint8Array; size: ImageSize }) => Promise<ConvertedImage | null>;
}
