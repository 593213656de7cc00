import pLimit from 'p-limit';
import type {DocumentReader} from './documentReader';
import {loadPaddle} from './ocr/paddle';
import {loadTesseract} from './ocr/tesseract';
import {openTextLayer} from './openTextLayer';
import {readReceipt} from './readReceipt';

function onDemand<Engine extends {release(): Promise<void>}>(load: () => Promise<Engine>) {
  let engine: Engine | undefined;
  return {
    get: async () => (engine ??= await load()),
    async release() {
      await engine?.release();
      engine = undefined;
    },
  };
}

/** The server's own reader. Each model loads when a paper first needs it. */
export function createOcrReader(): DocumentReader {
  const oneAtATime = pLimit(1);
  const paddle = onDemand(loadPaddle);
  const tesseract = onDemand(loadTesseract);
  const engines = {paddle: paddle.get, tesseract: tesseract.get};

  const readWith: DocumentReader['readWith'] = (bytes, parse) =>
    oneAtATime(async () => parse(await openTextLayer(bytes, engines)));

  return {
    readWith,
    readReceipt: (bytes, today) => readWith(bytes, layer => readReceipt(layer, today)),
    close: () =>
      oneAtATime(async () => {
        await Promise.all([paddle.release(), tesseract.release()]);
      }),
  };
}
