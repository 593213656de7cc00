import {sumBy} from '@choba/core/money';
import {
  type Box,
  DetectionService,
  Image,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';
import sharp from 'sharp';
import {threadRunning} from '../../support/thread';
import type {Frame} from '../text/frames';
import type {Words} from '../text/textLayer';
import type {Bitmap} from './bitmap';
import {sharing, THREADS} from './inTurn';
import {MODEL_FILES, openModel} from './openModel';

/** PP-OCRv4. It is exact on digits and most kanji, but it knows almost no kana. */
export type Paddle = {
  /** Where the lines of print are, found on a copy of the page at `scale`. */
  detect(page: Bitmap, scale: number): Promise<Frame[]>;
  /** Reads one line that is `LINE_HEIGHT` high. */
  recognise(line: Bitmap): Promise<Words>;
  release(): Promise<void>;
};

export const LINE_HEIGHT = 48;
/** The detector's sides must be multiples of this. */
const GRID = 32;
const MAX_DETECTED_SIDE = 4000;

function frameOf({points}: Box): Frame[] {
  if (!points) {
    return [];
  }
  const [a, b, c, d] = points;
  const across = {x: (b.x - a.x + c.x - d.x) / 2, y: (b.y - a.y + c.y - d.y) / 2};
  return [
    {
      x: sumBy(points, ({x}) => x) / 4,
      y: sumBy(points, ({y}) => y) / 4,
      width: Math.hypot(across.x, across.y),
      height: Math.hypot(d.x - a.x + c.x - b.x, d.y - a.y + c.y - b.y) / 2,
      angle: Math.atan2(across.y, across.x),
    },
  ];
}

/** One line is too small to keep two threads busy, so each thread reads lines of its own. */
function lineReaders(): Pick<Paddle, 'recognise' | 'release'> {
  const entry = new URL('./recognitionThread.ts', import.meta.url);
  const threads = Array.from({length: THREADS}, () => threadRunning<Bitmap, Words>(entry));
  const withThread = sharing(threads);
  return {
    recognise: line => withThread(thread => thread.ask(line)),
    async release() {
      await Promise.all(threads.map(thread => thread.stop()));
    },
  };
}

export async function loadPaddle(): Promise<Paddle> {
  const {ort, session: detection} = await openModel(MODEL_FILES.detectionPath, THREADS);
  const recognition = lineReaders();
  const detector = new DetectionService(ort as OrtModule, detection as OrtInferenceSession, {
    maxSideLength: MAX_DETECTED_SIDE,
    boxScoreThreshold: 0.45,
    unclipRatio: 1.7,
  });

  return {
    async detect(page, scale) {
      const side = (length: number) =>
        Math.min(MAX_DETECTED_SIDE, GRID * Math.max(1, Math.round((length * scale) / GRID)));
      const [width, height] = [side(page.width), side(page.height)];
      const rgb = await sharp(page.data, {
        raw: {width: page.width, height: page.height, channels: 1},
      })
        .resize(width, height, {fit: 'fill', kernel: 'linear'})
        .raw()
        .toBuffer();
      const boxes = await detector.run(new Image(width, height, 3, rgb));
      for (const point of boxes.flatMap(box => box.points ?? [])) {
        point.x *= page.width / width;
        point.y *= page.height / height;
      }
      return boxes.flatMap(frameOf);
    },

    recognise: recognition.recognise,

    async release() {
      await Promise.all([detection.release(), recognition.release()]);
    },
  };
}
