import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { collectEntries } from '../../../test/fixtures/importFixtures.js';
import { readCsv } from './readCsv.js';

const HEADER = 'title,url,time_added,tags,status\n';
const ROW = 'The café’s “best” maps,https://example.org/maps,1700000000,,archive\n';
const CSV = HEADER + ROW;

function createCsvWithDates(dates: string[]): string {
    return HEADER + dates.map((date) => ROW.replace('1700000000', `"${date}"`)).join('');
}

describe('readCsv', () => {
    it.each([
        { name: 'a byte order mark', content: `\uFEFF${CSV}` },
        { name: 'semicolons and a sep line', content: `sep=;\r\n${CSV.replaceAll(',', ';')}` },
        { name: 'tabs in UTF-16', content: iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16') },
        { name: 'Windows-1252', content: iconv.encode(CSV, 'windows-1252') },
        { name: 'CR line endings', content: CSV.replaceAll('\n', '\r') },
        { name: 'title rows', content: `My URLs,,,,\n,,,,\n${CSV}` },
        { name: 'empty rows and a repeated header', content: `${CSV}\n,,,,\n${HEADER}` },
        {
            name: 'a respelled header',
            content: `"Title","URL","Time Added","Tags","Status"\n${ROW}`,
        },
    ])('reads a file with $name', async ({ content }) => {
        const entries = await collectEntries(readCsv, content);

        expect(entries).toMatchObject([
            {
                title: 'The café’s “best” maps',
                url: 'https://example.org/maps',
                savedAtMs: 1_700_000_000_000,
                isArchived: true,
            },
        ]);
    });

    it.each([
        '1700000000000',
        '1,700,000,000',
        '1.700.000.000,00',
        '1.7E+09',
        '１７００００００００',
        '45244.92592592593',
        '2023-11-14 22:13:20',
        '2023-11-14 23:13:20.000000+01:00',
        '11/14/23 10:13:20 PM',
        '14/11/2023 22:13:20',
        '14.11.2023 22:13:20',
        '14 Nov 2023 22:13:20',
    ])('reads the date %s', async (date) => {
        const entries = await collectEntries(readCsv, createCsvWithDates([date]));

        expect(entries).toMatchObject([{ savedAtMs: Date.parse('2023-11-14T22:13:20Z') }]);
    });

    it.each([
        { otherDate: '31/01/2024', expectedTime: '2024-02-01T10:00Z' },
        { otherDate: '01/31/2024', expectedTime: '2024-01-02T10:00Z' },
    ])(
        'takes the order of day and month from a later $otherDate',
        async ({ otherDate, expectedTime }) => {
            const [entry] = await collectEntries(
                readCsv,
                createCsvWithDates(['01/02/2024 10:00', otherDate]),
            );

            expect(entry).toMatchObject({ savedAtMs: Date.parse(expectedTime) });
        },
    );

    it('fails an entry whose order of day and month no row proves', async () => {
        const entries = await collectEntries(readCsv, createCsvWithDates(['01/02/2024']));

        expect(entries).toMatchObject([{ reason: 'ambiguous_date' }]);
    });

    it('keeps a link with an unreadable date', async () => {
        const entries = await collectEntries(readCsv, createCsvWithDates(['########']));

        expect(entries).toMatchObject([{ kind: 'article', savedAtMs: null }]);
    });

    it.each(['0.25', '"0,25"', '25%', '０.２５'])('reads the progress %s', async (progress) => {
        const csv = `URL,Reading progress,Location\nhttps://example.org,${progress},new`;

        const entries = await collectEntries(readCsv, csv);

        expect(entries).toMatchObject([{ readProgress: 0.25 }]);
    });

    it('reads an older Instapaper file without timestamps', async () => {
        const entries = await collectEntries(
            readCsv,
            'URL,Title,Selection,Folder\nhttps://example.org,A,,Archive',
        );

        expect(entries).toMatchObject([{ title: 'A', isArchived: true, savedAtMs: null }]);
    });

    it('reports an unclosed quote after the complete rows', async () => {
        const entries = await collectEntries(readCsv, `${CSV}"Two clo`);

        expect(entries).toMatchObject([{ kind: 'article' }, { reason: 'file_damaged' }]);
    });
});
