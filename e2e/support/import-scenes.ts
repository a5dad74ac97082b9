import type { Position } from '../../server/src/common/geo';
import type { EditorPage } from './editor-page';
import type { Scene } from './editor-scenes';
import { createCsvFile, createKmlFile } from './import-files';

const SPOT_LIST_FILE = createCsvFile(
  'NO,名称,住所,緯度,経度,料金(詳細),名称_韓国語,URL,駐車場情報,備考',
  '1,湖畔の足湯,島根県松江市千鳥町,35.4672,133.0441,無料,,,なし,',
  '2,港の朝市,鳥取県境港市栄町,35.5468,133.2331,,,準備中,20台,日曜のみ',
  '3,松江城,島根県松江市殿町1-5,35.47514,133.05076,大人900円,????,,あり,',
  '4,峠の茶屋,島根県安来市広瀬町,,,,,,,',
  '5,海辺の展望台,島根県出雲市大社町,132.6312,35.4318,,,,,',
);

const CASTLE_SECTION: Position[] = [
  [133.0531, 35.4738],
  [133.0512, 35.4742],
  [133.0506, 35.4752],
  [133.0497, 35.4765],
];
const MOAT_SECTION: Position[] = [
  [133.0488, 35.479],
  [133.0508, 35.4786],
  [133.0527, 35.4777],
];

async function uploadSpreadsheet(editor: EditorPage, file: ReturnType<typeof createCsvFile>) {
  await editor.openPath('/spots/import');
  await editor.uploadFiles(file);
}

async function openTrackDialog(editor: EditorPage) {
  await editor.openPath('/courses/new');
  await editor.getButton(editor.labels.imports.track.open).click();
  await editor.page.getByText(editor.labels.imports.track.choose).waitFor();
}

function createTrackScene(...lines: Position[][]): Scene {
  return async ({ editor }) => {
    await openTrackDialog(editor);
    await editor.uploadFiles(createKmlFile(...lines));
    await editor.getButton(editor.labels.imports.file.chooseAnother).waitFor();
  };
}

export const IMPORT_SCENES = {
  'import-file': async ({ editor }) => {
    await editor.openPath('/spots/import');
    await editor.page.getByText(editor.labels.imports.file.choose).waitFor();
  },
  'import-export-menu': async ({ editor }) => {
    await editor.openPath('/events');
    await editor.getButton(editor.labels.imports.export.label).click();
    await editor.page.getByRole('menu').waitFor();
  },
  'import-refused': async ({ editor }) => {
    await uploadSpreadsheet(editor, createCsvFile('名称,住所'));
    await editor.page.getByRole('alert').waitFor();
  },
  'import-preview': async ({ editor }) => {
    await uploadSpreadsheet(editor, SPOT_LIST_FILE);
    await editor.page.getByRole('table').waitFor();
  },
  'import-columns': async ({ editor }) => {
    await uploadSpreadsheet(
      editor,
      createCsvFile('番号,物件,住所,Y,X,電話', '1,湖畔の足湯,松江市千鳥町,35.4672,133.0441,0852-00-0000'),
    );
    await editor.page.getByRole('table').waitFor();
  },
  'import-result': async ({ editor, staffMember }) => {
    // The address used as the name contains the test's suffix, so the spot is retired afterwards.
    await uploadSpreadsheet(
      editor,
      createCsvFile('名称,エリア,緯度,経度', `${staffMember.email},安来市,35.25,133.2`, '峠の茶屋,安来市,133.2,35.25'),
    );
    await editor.page.getByRole('button', { name: /^(Import 1 row|1件を取り込む)$/ }).click();
    await editor.page.getByText(editor.labels.imports.result.drafts).waitFor();
  },
  'import-track-file': ({ editor }) => openTrackDialog(editor),
  'import-track': createTrackScene([...CASTLE_SECTION, ...MOAT_SECTION]),
  'import-track-gap': createTrackScene(CASTLE_SECTION, MOAT_SECTION),
  'import-track-outside': createTrackScene([
    [139.76, 35.68],
    [139.77, 35.69],
  ]),
} satisfies Record<string, Scene>;
