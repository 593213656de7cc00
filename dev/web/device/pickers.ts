import type {FileKind, PickedFile, Pickers} from '../../../src/services/device';

const ACCEPTS: Record<FileKind, string> = {
  image: 'image/*,.heic',
  pdf: '.pdf',
  xml: '.xml',
  csv: '.csv,.tsv,.txt',
  xlsx: '.xlsx',
};

function choose(
  kinds: readonly FileKind[],
  multiple: boolean,
  capture?: string,
): Promise<PickedFile[]> {
  const accept = kinds.map(kind => ACCEPTS[kind]).join();
  const input = Object.assign(
    document.createElement('input'),
    {type: 'file', accept, multiple},
    capture && {capture},
  );
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type,
          size: file.size,
        })),
      );
    input.click();
  });
}

/** Setting `cameraDenied` in local storage plays a refused permission, until "settings" are opened. */
export const browserPickers: Pickers = {
  camera: async () =>
    localStorage.getItem('cameraDenied') ? 'denied' : choose(['image'], false, 'environment'),
  gallery: many => choose(['image'], many),
  files: choose,
  openSettings: async () => localStorage.removeItem('cameraDenied'),
};
