import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { createFontFace, insertFontFaces } from '@/services/htmlView/fontFaces';
import type { HtmlFont } from '@/services/htmlView/htmlView';

type AssetReader = (asset: number) => Promise<string>;

/** Omits an unreadable font, so that the document falls back to a system font. */
async function loadFontFaces(fonts: HtmlFont[], readAssetBase64: AssetReader): Promise<string[]> {
    const results = await Promise.allSettled(
        fonts.map(async (font) => createFontFace(font, await readAssetBase64(font.asset))),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Returns `html` with `fonts` embedded, or undefined until their files have been read. */
export function useEmbeddedFonts(
    html: string,
    fonts: HtmlFont[],
    readAssetBase64: AssetReader,
): string | undefined {
    const { data: fontFaces } = useQuery({
        queryKey: [...queryKeys.fontFaces, fonts],
        queryFn: () => loadFontFaces(fonts, readAssetBase64),
        networkMode: 'always',
        staleTime: 'static',
        meta: { isPersisted: false },
    });

    return useMemo(() => fontFaces && insertFontFaces(html, fontFaces), [html, fontFaces]);
}
