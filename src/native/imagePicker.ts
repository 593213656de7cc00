import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {Platform} from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PickedFile} from '../services/device';
import {removeIfThere} from './files';
import {pathOfUri} from './paths';
import {scratchCopy} from './scratch';

/** Keeps a 12-megapixel photo whole: about 200 dpi along a receipt half a metre long. */
const LONGEST_SIDE = 4096;

const PHOTO: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  // Below 1 the library encodes the photo again, which turns HEIC into JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const NO_CAMERA = text(
  'この端末ではカメラを使えません。写真かファイルを選んでください',
  'The camera cannot be used on this device. Choose a photo or a file',
);
const NO_PHOTO = text(
  '写真を取り込めませんでした。もう一度お試しください',
  'The photo could not be brought in. Try again',
);

export async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  // Without permission the picker would show a black viewfinder. Android's camera app needs none.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    return 'denied';
  }
  const response = await launchCamera(PHOTO);
  return response.errorCode === 'permission' ? 'denied' : photosIn(response);
}

export async function pickPhotos(many: boolean): Promise<PickedFile[]> {
  return photosIn(await launchImageLibrary({...PHOTO, selectionLimit: many ? 0 : 1}));
}

function photosIn({errorCode, assets = []}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) {
    throw new Refusal('unavailable', errorCode === 'camera_unavailable' ? NO_CAMERA : NO_PHOTO);
  }
  return Promise.all(assets.map(takeOver));
}

async function takeOver({uri, type, fileName}: Asset): Promise<PickedFile> {
  if (!uri) {
    throw new Refusal('unavailable', NO_PHOTO);
  }
  // A screenshot stays PNG. The library labels its JPEGs image/jpg on iOS, and as the original on Android.
  const [mime, extension] = type === 'image/png' ? [type, 'png'] : ['image/jpeg', 'jpg'];
  const name = `${fileName?.replace(/\.\w+$/, '') || 'photo'}.${extension}`;
  return scratchCopy({uri, name, mime}).finally(() => removeIfThere(pathOfUri(uri)));
}
