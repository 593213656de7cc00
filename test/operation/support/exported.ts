import {unzipSync} from 'fflate';
import {accepted, type ApiUser} from '../../support/apiUser';

/** A ZIP's files by path. */
export function unzipped(zip: Uint8Array): Record<string, Buffer> {
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes)]),
  );
}

export async function exportOf({http}: ApiUser): Promise<Record<string, Buffer>> {
  return unzipped(await accepted(http.get('/account/export', {responseType: 'arraybuffer'})));
}
