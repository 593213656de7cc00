import {createRequire} from 'node:module';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A ruled box. Its words are centred, unless they start with < or >. A bar breaks the line. */
export type Cell = [widthMm: number, words: string, points?: number];

export type Form = {
  /** Boxes side by side. All lengths are in millimetres. */
  row(left: number, top: number, height: number, ...cells: Cell[]): void;
  /** Unruled words, ending at `right`. */
  write(right: number, top: number, words: string, points: number): void;
};

const FONTS = join(createRequire(import.meta.url).resolve('@embedpdf/fonts-jp'), '../../fonts');
const MM = 72 / 25.4;

/** A one-page PDF of ruled boxes, which holds its text. */
export function drawForm(
  [width, height]: [number, number],
  draw: (form: Form) => void,
  font = join(FONTS, 'NotoSansJP-Regular.otf'),
): Promise<Buffer> {
  const pdf = new PDFDocument({size: [width * MM, height * MM], margin: 0, font});
  const put = (words: string, left: number, middle: number) =>
    pdf.text(words, left, middle, {lineBreak: false, baseline: 'middle'});

  draw({
    write: (right, top, words, points) =>
      put(words, right * MM - pdf.fontSize(points).widthOfString(words), top * MM),
    row(left, top, tall, ...cells) {
      for (const [wide, words, points = 6] of cells) {
        pdf
          .lineWidth(0.4)
          .rect(left * MM, top * MM, wide * MM, tall * MM)
          .stroke()
          .fontSize(points);
        const share = words.startsWith('<') ? 0 : words.startsWith('>') ? 1 : 0.5;
        words
          .replace(/^[<>]/, '')
          .split('|')
          .forEach((line, n, {length}) => {
            const room = (wide - 2) * MM - pdf.widthOfString(line);
            put(
              line,
              (left + 1) * MM + share * room,
              (top + tall / 2) * MM + (n - (length - 1) / 2) * 1.2 * points,
            );
          });
        left += wide;
      }
    },
  });
  pdf.end();
  return buffer(pdf);
}
