import type {Files, LocalFile, Sharing} from '../../../src/services/device';

// The Cache API plays the phone's disk: it holds binary data by path and survives a reload.
const disk = () => caches.open('choba-files');
const addressOf = (path: string) => `${location.origin}/files/${encodeURIComponent(path)}`;
const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const browserFiles: Files = {
  async keep(file, path) {
    await (await disk()).put(addressOf(path), new Response(await blobAt(file.uri)));
  },
  async download(url, headers, path) {
    const reply = await fetch(url, {headers});
    if (reply.status === 200) {
      await (await disk()).put(addressOf(path), new Response(await reply.blob()));
    }
    return reply.status;
  },
  async uriOf(path) {
    const held = await (await disk()).match(addressOf(path));
    return held ? URL.createObjectURL(await held.blob()) : null;
  },
  async list(folder) {
    const prefix = addressOf(folder);
    const inside = (await (await disk()).keys()).filter(({url}) => url.startsWith(prefix));
    return inside.map(({url}) => decodeURIComponent(url.slice(prefix.length)));
  },
  async remove(path) {
    const files = await disk();
    const doomed = (await files.keys()).filter(({url}) => url.startsWith(addressOf(path)));
    await Promise.all(doomed.map(key => files.delete(key)));
  },
  async appendTo(form, file) {
    form.append('file', await blobAt(file.uri), file.name);
  },
};

async function download({uri, name}: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), {href: uri, download: name}).click();
}

export const browserSharing: Sharing = {
  share: download,
  save: file => download(file).then(() => true),
};
