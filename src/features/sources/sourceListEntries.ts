import type { Folder, Source } from '@/api/generated/schema';

/** One cell of the flat list. A `header` with `folder: null` starts Unfiled. */
export type SourceListEntry =
    | { type: 'header'; key: string; folder: Folder | null }
    | { type: 'source'; key: string; source: Source; isFirst: boolean; isLast: boolean }
    | { type: 'emptyFolder'; key: string };

/** Groups `sources` by folder, with Unfiled last. A search omits the folders without a match. */
export function createSourceListEntries(
    sources: Source[],
    folders: Folder[],
    searchText: string,
): SourceListEntry[] {
    const searchTerm = searchText.trim().toLowerCase();
    const sourcesByFolderId = new Map<string | null, Source[]>(folders.map(({ id }) => [id, []]));
    const unfiledSources: Source[] = [];

    for (const source of sources) {
        if (!`${source.title} ${source.url}`.toLowerCase().includes(searchTerm)) continue;
        // The lists load separately, so a source can still refer to a deleted folder.
        const groupSources = sourcesByFolderId.get(source.folderId) ?? unfiledSources;
        groupSources.push(source);
    }

    const folderEntries = folders.flatMap((folder) => {
        const folderSources = sourcesByFolderId.get(folder.id) ?? [];
        const isHidden = searchTerm !== '' && folderSources.length === 0;
        return isHidden ? [] : createGroupEntries(folder, folderSources);
    });
    if (unfiledSources.length === 0) return folderEntries;
    return [...folderEntries, ...createGroupEntries(null, unfiledSources)];
}

function createGroupEntries(folder: Folder | null, sources: Source[]): SourceListEntry[] {
    const header: SourceListEntry = { type: 'header', key: folder?.id ?? 'unfiled', folder };
    if (sources.length === 0) return [header, { type: 'emptyFolder', key: `${header.key}:empty` }];

    const sourceEntries = sources.map((source, index): SourceListEntry => ({
        type: 'source',
        key: source.id,
        source,
        isFirst: index === 0,
        isLast: index === sources.length - 1,
    }));
    return [header, ...sourceEntries];
}
