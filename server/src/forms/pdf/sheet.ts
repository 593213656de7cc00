import {fitText, LINE_HEIGHT} from './fitText';
import {printable, widthOf} from './font';

/** In points from the top left of the page. A4 is 595 by 842. */
export type Area = {x: number; y: number; w: number; h: number};

/** Something that draws itself into whatever area it is given. */
export type Part = (sheet: Sheet, area: Area) => void;

/** `entry` sets what was filled in apart from the printed form. */
const INKS = {print: '#000000', entry: '#10307a', faint: '#6b6b6b', shade: '#ececec'};
export type Ink = keyof typeof INKS;

export type TextStyle = {
  /** The largest size, in points. Text shrinks and wraps until it fits. */
  size?: number;
  /** `spread` is 均等割付, but centres a line in (brackets), such as a formula. */
  align?: 'left' | 'center' | 'right' | 'spread';
  valign?: 'top' | 'middle' | 'bottom';
  ink?: Ink;
  /** Kept clear at the left and right. */
  pad?: number;
};

export const RULES = {hair: 0.3, plain: 0.6, heavy: 1.6};

const SLACK_BEFORE = {left: 0, top: 0, center: 0.5, spread: 0.5, middle: 0.5, right: 1, bottom: 1};
/** From the middle of a kanji down to its baseline, in ems. */
const BASELINE = 0.38;
const ONE_LINE = {lineBreak: false, baseline: 'alphabetic'} as const;
const CLOSING_NUMBER = /[\d,]{4,20}$/;

export function inset({x, y, w, h}: Area, sides: number, ends: number = sides): Area {
  return {x: x + sides, y: y + ends, w: w - 2 * sides, h: h - 2 * ends};
}

/** One page, and the few strokes that every form is made of. */
export class Sheet {
  readonly width: number;
  readonly height: number;
  private readonly doc: PDFKit.PDFDocument;
  private ink: Ink | null = null;

  constructor(doc: PDFKit.PDFDocument) {
    this.doc = doc;
    this.width = doc.page.width;
    this.height = doc.page.height;
  }

  place(x: number, y: number, w: number, h: number, part: Part): void {
    part(this, {x, y, w, h});
  }

  text(words: string, area: Area, style: TextStyle = {}): void {
    if (!words) {
      return;
    }
    const {align = 'left', valign = 'middle', ink = 'print', pad = 2} = style;
    const {x, y, w, h} = inset(area, Math.min(pad, area.w / 4), 0.5);
    const {lines, size} = fitText(printable(words), w, h, style.size ?? 8);
    const pitch = size * LINE_HEIGHT;
    const top = y + (h - lines.length * pitch) * SLACK_BEFORE[valign];
    this.use(ink).fontSize(size);
    lines.forEach((line, n) => {
      const slack = w - widthOf(line) * size;
      const gaps = align === 'spread' && !line.startsWith('(') ? [...line].length - 1 : 0;
      const baseline = top + (n + 0.5) * pitch + size * BASELINE;
      if (gaps > 0) {
        this.doc.text(line, x, baseline, {...ONE_LINE, characterSpacing: slack / gaps});
      } else {
        this.write(line, x + slack * SLACK_BEFORE[align], baseline, size);
      }
    });
  }

  /**
   * Shaping a word takes PDFKit ten times as long as drawing one that it has shaped before, and a
   * ledger's numbers seldom repeat. So they go in as two-character words with no space between them.
   */
  private write(line: string, x: number, baseline: number, size: number): void {
    const at = line.search(CLOSING_NUMBER);
    const words = at < 0 ? line : line.slice(0, at);
    if (words) {
      this.doc.text(words, x, baseline, ONE_LINE);
    }
    if (at >= 0) {
      const pairs = line.slice(at).replace(/..(?=.)/g, '$& ');
      const unspaced = {wordSpacing: -widthOf(' ') * size, ...ONE_LINE};
      this.doc.text(pairs, x + widthOf(words) * size, baseline, unspaced);
    }
  }

  frame({x, y, w, h}: Area, weight: number = RULES.plain): void {
    this.doc.lineWidth(weight).rect(x, y, w, h).stroke();
  }

  line(x1: number, y1: number, x2: number, y2: number, weight: number = RULES.plain): void {
    this.doc.lineWidth(weight).moveTo(x1, y1).lineTo(x2, y2).stroke();
  }

  oval({x, y, w, h}: Area, weight: number = RULES.hair): void {
    this.doc
      .lineWidth(weight)
      .ellipse(x + w / 2, y + h / 2, w / 2, h / 2)
      .stroke();
  }

  shade({x, y, w, h}: Area): void {
    this.use('shade').rect(x, y, w, h).fill();
  }

  private use(ink: Ink): PDFKit.PDFDocument {
    if (ink !== this.ink) {
      this.ink = ink;
      this.doc.fillColor(INKS[ink]);
    }
    return this.doc;
  }
}
