import { describe, expect, it } from 'vitest';
import { mapColumns } from './column-mapping.ts';
import { createEventLayout } from './event-layout.ts';
import { getHeadings } from './layout.ts';
import { createSpotLayout } from './spot-layout.ts';

const SPOT_HEADINGS = getHeadings(createSpotLayout('ja', '2027-04-01'));
const EVENT_HEADINGS = getHeadings(createEventLayout('ja', []));

function createWorksheet(name: string, ...lines: string[]) {
  return { name, rows: lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split(',') })) };
}

describe('mapColumns', () => {
  it.each([
    ['spots', 'ja', SPOT_HEADINGS],
    ['spots', 'en', SPOT_HEADINGS],
    ['events', 'ja', EVENT_HEADINGS],
    ['events', 'en', EVENT_HEADINGS],
  ] as const)('recognizes every title of %s in %s', (_collection, language, headings) => {
    const header = headings.map((heading) => heading.title[language]).join(',');

    const { columns } = mapColumns([createWorksheet('', header, 'data')], headings);

    expect(columns.map((column) => column.key)).toEqual(headings.map((heading) => heading.key));
  });

  it('ignores an unknown title and the second title for one field', () => {
    const { columns } = mapColumns([createWorksheet('', '名　称※,備考,施設名,NAME_KO', 'data')], SPOT_HEADINGS);

    expect(columns.map((column) => column.key)).toEqual(['name.ja', '', '', 'name.ko']);
  });

  it.each(['名称,緯度,経度', '物件,Y,X'])('finds the header %s below a title row', (header) => {
    const worksheet = createWorksheet('', '観光施設一覧,,2027年版', header, '松江城,35.47,133.05');

    expect(mapColumns([worksheet], SPOT_HEADINGS).dataRows).toMatchObject([{ rowNumber: 3 }]);
  });

  it('selects the first worksheet with known titles', () => {
    const worksheets = [
      createWorksheet('表紙', '観光施設一覧', '観光課', '2027年版'),
      createWorksheet('一覧', '名称,住所', '松江城,松江市'),
      createWorksheet('作成例', '名称,住所', '○○博物館,○○市'),
    ];

    expect(mapColumns(worksheets, SPOT_HEADINGS).worksheetName).toBe('一覧');
  });

  it('throws for a header without data rows', () => {
    expect(() => mapColumns([createWorksheet('', '名称,住所')], SPOT_HEADINGS)).toThrow('no data rows');
  });

  it.each([[['lat', 'lat']], [['published', '']]])('throws 422 for the columnKeys %j', (columnKeys) => {
    const worksheet = createWorksheet('', 'A,B', '1,2');

    expect(() => mapColumns([worksheet], SPOT_HEADINGS, columnKeys)).toThrow(expect.objectContaining({ status: 422 }));
  });
});
