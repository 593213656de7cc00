import {certificateUploadSchema} from '@choba/core/api/certificates';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from '../http/rateLimit';
import {receiveUpload} from '../http/upload';
import {hasRecords} from './proposals';
import {readCertificate} from './readCertificate';
import {storeCertificates} from './storeCertificates';

const UPLOADS: Limit = {name: 'certificates', most: 100, minutes: 10};

const NO_AMOUNTS = text(
  'このファイルには取り込める金額がありません',
  'This file has no amounts to import',
);

export const certificates: Feature = {
  routes(router, services) {
    router.post('/certificates', async (req, res) => {
      const {userId} = callerOf(res);
      const {details, ...file} = await receiveUpload(req, res, certificateUploadSchema);
      await spend(services, UPLOADS, userId);
      const reading = await readCertificate(file.bytes, details.taxYear);
      if (!hasRecords(reading.proposals)) {
        throw refuseField('file', reading.proposals.notes[0] ?? NO_AMOUNTS);
      }
      const origin = {userId, taxYear: details.taxYear, source: 'upload'} as const;
      res.json(await storeCertificates(services, origin, [{...file, ...reading}]));
    });
  },
};
