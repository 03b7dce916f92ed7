import type { HtmlFont } from '@/services/htmlView/htmlView';

export function createFontFace(
    { family, weight, style }: Omit<HtmlFont, 'asset'>,
    base64: string,
): string {
    const source = `url("data:font/ttf;base64,${base64}")`;
    return `@font-face{font-family:"${family}";font-weight:${weight};font-style:${style};src:${source}}`;
}

export function insertFontFaces(html: string, fontFaces: string[]): string {
    return html.replace('</head>', `<style>${fontFaces.join('')}</style></head>`);
}
