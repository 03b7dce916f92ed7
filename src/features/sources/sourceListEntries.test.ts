import { createSourceListEntries } from '@/features/sources/sourceListEntries';
import { createFolder, createSource } from '@test/fixtures/source';

const folder = createFolder('Long reads');
const filedSource = createSource({ folderId: folder.id });
const unfiledSource = createSource({ title: 'Łódź Weekly', url: 'https://lodz.example/rss' });

it('lists the folders before Unfiled', () => {
    const entries = createSourceListEntries([unfiledSource, filedSource], [folder], '');

    expect(entries).toMatchObject([
        { folder },
        { source: filedSource },
        { folder: null },
        { source: unfiledSource },
    ]);
});

it('marks the first and the last source of a group', () => {
    const entries = createSourceListEntries([createSource(), createSource()], [], '');

    expect(entries.slice(1)).toMatchObject([
        { isFirst: true, isLast: false },
        { isFirst: false, isLast: true },
    ]);
});

it('gives a folder without sources an emptyFolder entry', () => {
    const entries = createSourceListEntries([], [folder], '');

    expect(entries).toMatchObject([{ folder }, { type: 'emptyFolder' }]);
});

it('lists a source with an unknown folderId under Unfiled', () => {
    const entries = createSourceListEntries([filedSource], [], '');

    expect(entries).toMatchObject([{ folder: null }, { source: filedSource }]);
});

it.each([' ŁÓDŹ ', 'lodz.example'])('keeps only the matches of searchText=%j', (searchText) => {
    const entries = createSourceListEntries([filedSource, unfiledSource], [folder], searchText);

    expect(entries).toMatchObject([{ folder: null }, { source: unfiledSource }]);
});
