import {Refusal} from '@choba/core/refusal';
import pLimit from 'p-limit';
import type {DocumentReader} from './documentReader';
import {onDemand} from './ocr/onDemand';
import {loadPaddle} from './ocr/paddle';
import {loadTesseract} from './ocr/tesseract';
import {openTextLayer} from './openTextLayer';
import {readReceipt} from './readReceipt';

/** The server's own reader. Each model loads when a paper first needs it. */
export function createOcrReader(): DocumentReader {
  const oneAtATime = pLimit(1);
  const paddle = onDemand(loadPaddle);
  const tesseract = onDemand(loadTesseract);
  const engines = {paddle: paddle.get, tesseract: tesseract.get};

  async function release(): Promise<void> {
    await Promise.allSettled([paddle.release(), tesseract.release()]);
  }

  const readWith: DocumentReader['readWith'] = (bytes, parse) =>
    oneAtATime(async () => {
      try {
        return await parse(await openTextLayer(bytes, engines));
      } catch (error) {
        // An engine that has crashed would fail every later paper too.
        if (!(error instanceof Refusal)) {
          await release();
        }
        throw error;
      }
    });

  return {
    readWith,
    readReceipt: (bytes, today) => readWith(bytes, layer => readReceipt(layer, today)),
    close: () => oneAtATime(release),
  };
}
