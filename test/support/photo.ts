import sharp from 'sharp';
import type {PickedFile} from '../../src/services/device';

const create = {width: 64, height: 64, channels: 3, background: '#c8b78e'} as const;

/** A picture of nothing, for tests in which only the file matters. */
export const PHOTO_BYTES = await sharp({create}).png().toBuffer();

export const PICKED_PHOTO: PickedFile = {
  uri: `data:;base64,${PHOTO_BYTES.toString('base64')}`,
  name: '領収書.png',
  mime: 'image/png',
  size: PHOTO_BYTES.length,
};
