import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {createWorker, OEM, PSM} from 'tesseract.js';
import type {Words} from '../text/textLayer';
import type {Bitmap} from './bitmap';
import {sharing, THREADS} from './inTurn';

/** Tesseract's Japanese model. It reads kana, but it is slow and it spoils digits. */
export type Tesseract = {
  /** It takes the picture as one line as it is cut, or first fits a line of its own to the ink. */
  recognise(line: Bitmap, framing: keyof typeof FRAMINGS): Promise<Words>;
  release(): Promise<void>;
};

const SIDE_MARGIN = 12;
const FRAMINGS = {
  asCut: {mode: PSM.RAW_LINE, margin: 4},
  refitted: {mode: PSM.SINGLE_LINE, margin: 12},
};

async function loadOne(): Promise<Tesseract> {
  const languagePackage = createRequire(import.meta.url).resolve('@tesseract.js-data/jpn');
  // Without these two options it downloads the model and keeps a copy in the working directory.
  const worker = await createWorker('jpn', OEM.LSTM_ONLY, {
    langPath: join(dirname(languagePackage), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job rejects its promise. With no handler it would also throw, uncaught.
    errorHandler: () => {},
  });
  await worker.setParameters({user_defined_dpi: '300'});

  return {
    async recognise({data: pixels, width, height}, framing) {
      const {mode, margin} = FRAMINGS[framing];
      await worker.setParameters({tessedit_pageseg_mode: mode});
      const image = await sharp(pixels, {raw: {width, height, channels: 1}})
        .extend({
          top: margin,
          bottom: margin,
          left: SIDE_MARGIN,
          right: SIDE_MARGIN,
          background: 'white',
        })
        .toColourspace('b-w')
        .png({compressionLevel: 0})
        .toBuffer();
      const {data} = await worker.recognize(image);
      // It puts a space between Japanese characters.
      const text = data.text.normalize('NFKC').replace(/(?<![!-~])\s+|\s+(?![!-~])/g, '');
      return {text, confidence: text ? data.confidence / 100 : 0};
    },

    async release() {
      await worker.terminate();
    },
  };
}

/** It has no threads of its own, so there is one for each of ours. */
export async function loadTesseract(): Promise<Tesseract> {
  const all = await Promise.all(Array.from({length: THREADS}, loadOne));
  const withOne = sharing(all);
  return {
    recognise: (line, framing) => withOne(one => one.recognise(line, framing)),
    async release() {
      await Promise.all(all.map(one => one.release()));
    },
  };
}
