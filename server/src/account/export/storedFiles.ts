import type {StoredDocument} from '@choba/core/records/document';
import {listFiledFiles} from '../../filing/filedFiles';
import type {Services} from '../../services';
import {storageKey} from '../../support/fileStore';
import type {Scope} from '../../sync/write';

/** A file that is listed in the snapshot and read after it. */
export type StoredFile = {documentId?: string; path: string; read(): Promise<Buffer>};

type Named = Pick<
  StoredDocument,
  'id' | 'taxYear' | 'fileName' | 'mime' | 'date' | 'vendor' | 'amountYen'
>;

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'application/pdf': 'pdf',
  'application/xml': 'xml',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
  'text/csv': 'csv',
};
const MAX_LABEL_LETTERS = 30;

/**
 * Date, party and amount, the three things that a kept document must be found by (電子帳簿保存法).
 * Of the user's text only letters and digits pass, and the id keeps any two names apart.
 */
function documentPath({id, taxYear, fileName, mime, date, vendor, amountYen}: Named): string {
  const letters = (vendor || fileName.replace(/\.\w+$/, ''))
    .normalize('NFKC')
    .match(/[\p{L}\p{N}]/gu);
  const parts = [date, letters?.slice(0, MAX_LABEL_LETTERS).join(''), amountYen, id];
  return `${taxYear}/documents/${parts.filter(Boolean).join('_')}.${EXTENSIONS[mime] ?? 'bin'}`;
}

async function listDocuments({files}: Services, {sql, userId}: Scope): Promise<StoredFile[]> {
  const documents = await sql.rows<Named>(
    `SELECT id, tax_year AS "taxYear", file_name AS "fileName", mime, date, vendor,
       amount_yen AS "amountYen"
     FROM documents WHERE user_id = $1 ORDER BY added_at, id`,
    [userId],
  );
  return documents.map(document => ({
    documentId: document.id,
    path: documentPath(document),
    read: () => files.read(storageKey(userId, document.id)),
  }));
}

export async function listStoredFiles(services: Services, scope: Scope): Promise<StoredFile[]> {
  const filed = await listFiledFiles(services, scope);
  return [
    ...filed.map(({name, read}) => ({path: `filed/${name}`, read})),
    ...(await listDocuments(services, scope)),
  ];
}
