import {pipeline} from 'node:stream/promises';
import {uploadSchema} from '@choba/core/records/document';
import {parse, recordId} from '@choba/core/validation';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {notFound} from '../http/errors';
import {receiveUpload} from '../http/upload';
import {storageKey} from '../support/fileStore';
import {addDocument} from './addDocument';
import {documentTable} from './documentTable';
import {readDocument} from './readDocument';
import {resumeReadings} from './readingQueue';
import {removeDocumentFiles} from './removeFiles';

export const documents: Feature = {
  routes(router, services) {
    router.post('/documents', async (req, res) => {
      const upload = await receiveUpload(req, res, uploadSchema);
      res.status(201).json(await addDocument(services, callerOf(res).userId, upload));
    });

    router.get('/documents/:id/file', async (req, res) => {
      const {userId} = callerOf(res);
      const id = parse(recordId, req.params.id);
      const [document] = await documentTable.read({sql: services.db, userId}, [id]);
      if (!document) {
        throw notFound();
      }
      res.attachment(document.fileName).type(document.mime);
      await pipeline(services.files.stream(storageKey(userId, id)), res);
    });
  },

  tasks: {readDocument, resumeReadings, removeDocumentFiles},
  schedule: ['* * * * * resumeReadings ?jobKey=resumeReadings'],
};
