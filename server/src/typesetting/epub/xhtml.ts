import { escapeUTF8 } from 'entities';
import { sanitizeText } from '../../articles/safeValues.js';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
export const STYLESHEET_NAME = 'style.css';

export interface EpubFile {
    /** Also the file's manifest id, so it starts with a letter and has no directory. */
    name: string;
    bytes: Uint8Array;
    properties?: 'cover-image' | 'mathml' | 'nav';
}

interface XhtmlPage {
    name: string;
    title: string;
    body: string;
    languageTag?: string;
    direction?: 'ltr' | 'rtl';
}

export function escapeXml(text: string): string {
    return escapeUTF8(sanitizeText(text));
}

export function createXhtmlFile(page: XhtmlPage): EpubFile {
    const { name, title, body, languageTag = 'en', direction = 'ltr' } = page;
    const xhtml = `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${languageTag}" xml:lang="${languageTag}" dir="${direction}">
<head>
<meta charset="UTF-8"/>
<title>${escapeXml(title)}</title>
<link rel="stylesheet" type="text/css" href="${STYLESHEET_NAME}"/>
</head>
<body>${body}</body>
</html>`;
    return { name, bytes: Buffer.from(xhtml) };
}
