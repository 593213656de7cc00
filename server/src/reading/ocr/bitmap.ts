import {clamp} from '@choba/core/money';
import type {Frame} from '../text/frames';

/** One byte a pixel, from 0 (ink) to 255 (paper). */
export type Bitmap = {data: Uint8Array; width: number; height: number};

type Point = {x: number; y: number};

/** Adds to `sums` the shades at even steps along a straight line across the picture. */
function addShades(sums: Float32Array, {data, width, height}: Bitmap, from: Point, step: Point) {
  for (let n = 0; n < sums.length; n++) {
    const x = from.x + n * step.x - 0.5;
    const y = from.y + n * step.y - 0.5;
    const across = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
    const down = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
    const left = Math.floor(across);
    const top = Math.floor(down);
    const share = across - left;
    const upper = top * width + left;
    const lower = down > top ? upper + width : upper;
    const next = share > 0 ? 1 : 0;
    const above = data[upper]! * (1 - share) + data[upper + next]! * share;
    const below = data[lower]! * (1 - share) + data[lower + next]! * share;
    sums[n]! += above + (below - above) * (down - top);
  }
}

/** What lies under a frame, set level and scaled to the given size. */
export function cut(source: Bitmap, frame: Frame, width: number, height: number): Bitmap {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  const stepX = frame.width / width;
  const stepY = frame.height / height;
  const step = {x: stepX * cos, y: stepX * sin};
  // Shrinking averages several samples, or the thin strokes of thermal print would drop out.
  const samplesX = Math.max(1, Math.round(stepX));
  const samplesY = Math.max(1, Math.round(stepY));
  const data = new Uint8Array(width * height);
  const sums = new Float32Array(width);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let j = 0.5; j < samplesY; j++) {
      const down = (row + j / samplesY) * stepY - frame.height / 2;
      for (let i = 0.5; i < samplesX; i++) {
        const along = (i / samplesX) * stepX - frame.width / 2;
        const from = {x: frame.x + along * cos - down * sin, y: frame.y + along * sin + down * cos};
        addShades(sums, source, from, step);
      }
    }
    for (let column = 0; column < width; column++) {
      data[row * width + column] = sums[column]! / (samplesX * samplesY) + 0.5;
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
  const shades = new Uint8Array(256).map((_, shade) => clamp((shade - ink) * gain, 0, 255));
  const data = new Uint8Array(bitmap.data.length);
  for (let at = 0; at < data.length; at++) {
    data[at] = shades[bitmap.data[at]!]!;
  }
  return {...bitmap, data};
}

/** Spreads the ink by a pixel, which closes the gaps that a worn print head leaves. */
export function withThickerInk(bitmap: Bitmap): Bitmap {
  const {data, width} = bitmap;
  const darkest = (shade: number, at: number) =>
    Math.min(shade, data[at + 1] ?? 255, data[at + width] ?? 255, data[at + width + 1] ?? 255);
  return {...bitmap, data: data.map(darkest)};
}
