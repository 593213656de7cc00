import {isUtf8} from 'node:buffer';
import {sortBy} from '@choba/core/lists';

/** An issuer's signed certificate, cut down to the bytes of its root element. */
export type Certificate = {documentId: string; kind: string; id: string | null; element: Buffer};

/** The kinds that Choba reads and a return's TENPU takes, with the first year that it does. */
const ATTACHABLE_FROM: Readonly<Record<string, number>> = {
  TEG108: 2024,
  TEG109: 2025,
  TEG158: 2024,
  TEG159: 2025,
  TEG700: 2024,
  TEG800: 2024,
  TEG810: 2024,
  TEG820: 2024,
  TEG821: 2024,
  TEG822: 2024,
  TEG830: 2024,
  TEG840: 2024,
  TEG850: 2024,
};

// The files were found well formed on import. They are read here a byte to a character.
const PROLOG = /^(?:[^<]+|<\?.*?\?>|<!--.*?-->)*/s;
const ROOT_TAG = /^<((?:[\w.-]+:)?(TEG\d{3}))\s[^>]*/;
const SIGNATURE = /<(?:[\w.-]+:)?SignatureValue[\s>]/;
const ID_ATTRIBUTE = /\sid\s*=\s*["']([^"']*)/gi;
const VALID_ID = /^[A-Za-z_][\w.-]*$/;

const idsIn = (xml: string) => Array.from(xml.matchAll(ID_ATTRIBUTE), ([, id = '']) => id);

/**
 * Those of the files that can go into the return unchanged, in the schema's order. One that is
 * unsigned, not UTF-8, or has an id that is malformed or taken would fail the whole return, so it
 * is left out and itemised like a paper one.
 */
export function attachableCertificates(
  files: readonly {documentId: string; bytes: Buffer}[],
  taxYear: number,
): Certificate[] {
  const taken = new Set<string>();
  const certificates = sortBy(files, file => file.documentId).flatMap(({documentId, bytes}) => {
    const xml = bytes.toString('latin1');
    const start = PROLOG.exec(xml)?.[0].length ?? 0;
    const [openingTag = '', name, kind = ''] = ROOT_TAG.exec(xml.slice(start)) ?? [];
    const ids = idsIn(xml.slice(start));
    const fits = ids.every(id => VALID_ID.test(id) && !taken.has(id));
    if (
      taxYear < (ATTACHABLE_FROM[kind] ?? Infinity) ||
      !fits ||
      !isUtf8(bytes) ||
      !SIGNATURE.test(xml)
    ) {
      return [];
    }
    ids.forEach(id => taken.add(id));
    const end = xml.indexOf('>', xml.lastIndexOf(`</${name}`)) + 1;
    return {
      documentId,
      kind,
      id: idsIn(openingTag)[0] ?? null,
      element: bytes.subarray(start, end),
    };
  });
  return sortBy(certificates, certificate => certificate.kind);
}
