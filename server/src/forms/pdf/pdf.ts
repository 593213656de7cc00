import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {notoSans} from './font';
import {Sheet} from './sheet';

/** Starts A4 pages. Finish each before starting the next. */
export type Pdf = {page(layout?: 'portrait' | 'landscape'): Sheet};

/** A form is always a copy for checking, and a draft too while its return is unfinished. */
export type Mark = 'copy' | 'draft' | 'none';

const FOOTNOTES: Record<Mark, string> = {
  copy: '確認用の控え　この用紙は提出できません。書面で提出するときは、税務署の用紙の同じ欄に書き写してください。（国税庁の様式をもとに帳場が作成）',
  draft:
    '下書き（確認用の控え）　入力が済んでいないため、金額は変わることがあります。この用紙は提出できません。（国税庁の様式をもとに帳場が作成）',
  none: '',
};

function drawWatermark(doc: PDFKit.PDFDocument): void {
  const {width, height} = doc.page;
  doc.save().rotate(-30, {origin: [width / 2, height / 2]});
  new Sheet(doc).text(
    '下書き',
    {x: 0, y: 0, w: width, h: height},
    {size: 150, align: 'center', ink: 'shade'},
  );
  doc.restore();
}

/** A long `draw` should be async and yield between pages, so that other requests are served. */
export async function renderPdf(
  title: string,
  mark: Mark,
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  const doc = new PDFDocument({
    autoFirstPage: false,
    lang: 'ja',
    displayTitle: true,
    info: {Title: title, Creator: 'Choba'},
  });
  // PDFKit takes a parsed font, though its published types don't say so yet.
  doc.font(notoSans() as unknown as Buffer);
  await draw({
    page(layout = 'portrait') {
      doc.addPage({size: 'A4', layout, margin: 0});
      if (mark === 'draft') {
        drawWatermark(doc);
      }
      const sheet = new Sheet(doc);

      sheet.text(
        FOOTNOTES[mark],
        {x: 0, y: sheet.height - 22, w: sheet.width, h: 10},
        {size: 7, align: 'center', ink: 'faint'},
      );
      return sheet;
    },
  });
  doc.end();
  return buffer(doc);
}
