import {once} from 'node:events';
import {PassThrough, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {ZipArchive} from 'archiver';

type Piece = string | Uint8Array;

/** Resolves once the file is in the ZIP. `store` leaves content that is already compressed as it is. */
export type AddFile = (
  name: string,
  content: Iterable<Piece> | AsyncIterable<Piece>,
  options?: {store: boolean},
) => Promise<void>;

/**
 * Streams the files that `fill` adds, asking for each piece only as fast as `out` takes it. If `out`
 * closes, `add` rejects. If `fill` fails, `out` is destroyed, so half a ZIP never looks whole.
 */
export async function writeZip(
  out: Writable,
  fill: (add: AddFile) => Promise<void>,
): Promise<void> {
  const zip = new ZipArchive();
  const brokenOff = new AbortController();
  const {signal} = brokenOff;
  const sent = pipeline(zip, out).catch(error => brokenOff.abort(error));

  // archiver hears neither a source's errors nor the end of its reader, so the pieces are fed by hand.
  const add: AddFile = async (name, content, options) => {
    const inlet = new PassThrough();
    zip.append(inlet, {name, ...options});
    for await (const piece of content) {
      if (!inlet.write(piece)) {
        await once(inlet, 'drain', {signal});
      }
    }
    inlet.end();
    await once(zip, 'entry', {signal});
  };

  try {
    await fill(add);
    // The pipeline reports how this ends. The promise itself never settles once the reader has left.
    zip.finalize().catch(() => {});
  } catch (error) {
    zip.destroy(error as Error);
  }
  await sent;
  signal.throwIfAborted();
}
