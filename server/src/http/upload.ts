import {unescape} from 'node:querystring';
import {FILE_TOO_LARGE, MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fitWords, parse} from '@choba/core/validation';
import type {Request, Response} from 'express';
import multer from 'multer';
import type {z} from 'zod';
import {malformed} from './errors';

export type Received<Details> = {details: Details; fileName: string; bytes: Buffer};

const MAX_DETAILS_BYTES = 256 * 1024;

const readParts = multer({
  defParamCharset: 'utf8',
  limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 1, fieldSize: MAX_DETAILS_BYTES},
}).single('file');

/** Reads a multipart body of two parts: `file`, and `details` holding JSON. */
export async function receiveUpload<Details>(
  req: Request,
  res: Response,
  schema: z.ZodType<Details>,
): Promise<Received<Details>> {
  const details = await new Promise((resolve, reject) =>
    readParts(req, res, error => (error ? reject(error) : resolve(undefined))),
  )
    .then(() => JSON.parse(req.body.details))
    .catch(error => {
      throw error.code === 'LIMIT_FILE_SIZE'
        ? new Refusal('tooLarge', FILE_TOO_LARGE)
        : malformed();
    });
  if (!req.file?.size) {
    throw refuseField('file', text('ファイルが空です', 'The file is empty'));
  }
  // React Native percent-encodes the name.
  const fileName = fitWords(unescape(req.file.originalname), 200);
  return {details: parse(schema, details), fileName, bytes: req.file.buffer};
}
