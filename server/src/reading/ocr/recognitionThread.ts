import {readFile} from 'node:fs/promises';
import {sumBy} from '@choba/core/money';
import {answerWith} from '../../support/thread';
import type {Words} from '../text/textLayer';
import type {Bitmap} from './bitmap';
import {MODEL_FILES, openModel} from './openModel';

const {ort, session} = await openModel(MODEL_FILES.recognitionPath, 1);
const dictionary = await readFile(MODEL_FILES.dictionaryPath, 'utf8');
const alphabet = ['', ...dictionary.split('\n').filter(Boolean), ' '];

/** CTC decoding: the likeliest class at each step, less blanks and repeats. */
function decode(scores: Float32Array): Words {
  const read: {character: string; score: number}[] = [];
  let previous = 0;
  for (let step = 0; step < scores.length; step += alphabet.length) {
    let best = 0;
    let score = 0;
    for (let index = 0; index < alphabet.length && score <= 0.5; index++) {
      if (scores[step + index]! > score) {
        best = index;
        score = scores[step + index]!;
      }
    }
    if (best && best === previous) {
      score = Math.max(score, read.pop()!.score);
    }
    if (best) {
      read.push({character: alphabet[best]!, score});
    }
    previous = best;
  }
  return {
    text: read.map(({character}) => character).join(''),
    confidence: read.length && sumBy(read, ({score}) => score) / read.length,
  };
}

answerWith(async ({data, width, height}: Bitmap) => {
  const planes = new Float32Array(3 * data.length);
  data.forEach((shade, at) => (planes[at] = shade / 127.5 - 1));
  planes.copyWithin(data.length, 0, data.length).copyWithin(2 * data.length, 0, data.length);
  const outputs = await session.run({x: new ort.Tensor(planes, [1, 3, height, width])});
  return decode(Object.values(outputs)[0]!.data as Float32Array);
});
