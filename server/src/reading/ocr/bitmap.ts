import {clamp} from '@choba/core/money';
import type {Frame} from '../text/frames';

/** One byte a pixel, from 0 (ink) to 255 (paper). */
export type Bitmap = {data: Uint8Array; width: number; height: number};

export function wholeFrame({width, height}: Bitmap): Frame {
  return {x: width / 2, y: height / 2, width, height, angle: 0};
}

function shadeAt({data, width, height}: Bitmap, x: number, y: number): number {
  const across = clamp(x - 0.5, 0, width - 1);
  const down = clamp(y - 0.5, 0, height - 1);
  const left = Math.floor(across);
  const top = Math.floor(down);
  const right = Math.min(left + 1, width - 1);
  const upper = top * width;
  const lower = Math.min(top + 1, height - 1) * width;
  const share = across - left;
  const above = data[upper + left]! * (1 - share) + data[upper + right]! * share;
  const below = data[lower + left]! * (1 - share) + data[lower + right]! * share;
  return above + (below - above) * (down - top);
}

/** What lies under a frame, set level and scaled to the given size. */
export function cut(source: Bitmap, frame: Frame, width: number, height: number): Bitmap {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  const stepX = frame.width / width;
  const stepY = frame.height / height;
  // Shrinking averages several samples, or the thin strokes of thermal print would drop out.
  const samplesX = Math.max(1, Math.round(stepX));
  const samplesY = Math.max(1, Math.round(stepY));
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let j = 0.5; j < samplesY; j++) {
        const down = (row + j / samplesY) * stepY - frame.height / 2;
        for (let i = 0.5; i < samplesX; i++) {
          const along = (column + i / samplesX) * stepX - frame.width / 2;
          const x = frame.x + along * cos - down * sin;
          sum += shadeAt(source, x, frame.y + along * sin + down * cos);
        }
      }
      data[row * width + column] = Math.round(sum / (samplesX * samplesY));
    }
  }
  return {data, width, height};
}

/** The shade that `share` of the pixels are darker than, looking at every `stride`th byte. */
export function shadeQuantile(data: Uint8Array, share: number, stride = 1): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at += stride) {
    counts[data[at]!]!++;
  }
  let remaining = (data.length / stride) * share;
  return counts.findIndex(count => (remaining -= count) <= 0);
}

const LEAST_CONTRAST = 48;

/** Makes the paper white and the ink black, which undoes shadow and fading. */
export function withFullContrast(bitmap: Bitmap): Bitmap {
  const paper = shadeQuantile(bitmap.data, 0.7);
  const ink = shadeQuantile(bitmap.data, 0.02);
  if (paper - ink < LEAST_CONTRAST) {
    return bitmap;
  }
  const gain = 255 / (paper - ink);
  return {...bitmap, data: bitmap.data.map(shade => clamp((shade - ink) * gain, 0, 255))};
}

/** Spreads the ink by a pixel, which closes the gaps that a worn print head leaves. */
export function withThickerInk(bitmap: Bitmap): Bitmap {
  const {data, width} = bitmap;
  const darkest = (shade: number, at: number) =>
    Math.min(shade, data[at + 1] ?? 255, data[at + width] ?? 255, data[at + width + 1] ?? 255);
  return {...bitmap, data: data.map(darkest)};
}
