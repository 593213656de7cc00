import sharp, {type Sharp} from 'sharp';
import {damaged} from '../limits';
import {type Bitmap, shadeQuantile} from './bitmap';

/** By area rather than by side, so that a long till roll keeps its width. */
export const WORKING_PIXELS = 6_000_000;
/** How far apart the paper's channels must be for it to count as coloured. */
const TINT = 24;

async function open(bytes: Buffer, isHeic: boolean): Promise<Sharp> {
  if (!isHeic) {
    return sharp(bytes, {autoOrient: true, failOn: 'error'});
  }
  const {default: decodeHeic} = await import('heic-decode');
  const {data, width, height} = await decodeHeic({buffer: bytes});
  return sharp(data, {raw: {width, height, channels: 4}});
}

/**
 * Ticket stock is patterned in white on a colour. In the channel where that colour is brightest
 * the pattern all but vanishes, and the black print stays.
 */
function toGrey(rgb: Uint8Array, width: number): Uint8Array {
  // The middle column is the likeliest to show the paper rather than the table.
  const middle = 3 * Math.floor(width / 2);
  const paper = [0, 1, 2].map(channel =>
    shadeQuantile(rgb.subarray(middle + channel), 0.6, 3 * width),
  );
  const brightest = Math.max(...paper);
  const channel = brightest - Math.min(...paper) > TINT ? paper.indexOf(brightest) : 1;
  const grey = new Uint8Array(rgb.length / 3);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = rgb[at * 3 + channel]!;
  }
  return grey;
}

export async function decodeImage(bytes: Buffer, isHeic: boolean): Promise<Bitmap> {
  try {
    const image = await open(bytes, isHeic);
    const {width, height} = (await image.metadata()).autoOrient;
    const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
    const {data, info} = await image
      .resize(Math.ceil(width * scale), Math.ceil(height * scale), {fit: 'fill'})
      .flatten({background: 'white'})
      .toColourspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
    return {data: toGrey(data, info.width), width: info.width, height: info.height};
  } catch {
    throw damaged();
  }
}
