import {
  bookLinesSchema,
  importOptionsSchema,
  importRequestSchema,
  linesQuerySchema,
} from '@choba/core/api/imports';
import {japanDate} from '@choba/core/dates';
import {requireTaxYear} from '@choba/core/taxYears';
import {parse, recordId} from '@choba/core/validation';
import type {Response} from 'express';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {receiveUpload} from '../http/upload';
import {type Scope, withSnapshot, withWrite, type Write} from '../sync/write';
import {checkAccounts} from './accountChecks';
import {importFile, previewFile} from './importFile';
import {bookOnRequest, listLines} from './lines/unbookedLines';
import {undoImport} from './undoImport';

export const imports: Feature = {
  routes(router, services) {
    const today = () => japanDate(services.now());
    const read = async (res: Response, work: (scope: Scope) => Promise<object>) => {
      res.json(await withSnapshot(services, callerOf(res).userId, work));
    };
    const change = async (res: Response, work: (write: Write) => Promise<object>) => {
      res.json(await withWrite(services, callerOf(res).userId, work));
    };

    router.post('/imports/preview', async (req, res) => {
      const upload = await receiveUpload(req, res, importOptionsSchema);
      await read(res, scope => previewFile(scope, upload, today()));
    });

    router.post('/imports', async (req, res) => {
      const upload = await receiveUpload(req, res, importRequestSchema);
      await change(res, write => importFile(write, upload));
    });

    router.delete('/imports/:id', (req, res) =>
      change(res, write => undoImport(write, parse(recordId, req.params.id))),
    );

    router.get('/imported-lines', (req, res) =>
      read(res, scope => listLines(scope, parse(linesQuerySchema, req.query))),
    );

    router.post('/imported-lines/book', (req, res) =>
      change(res, write => bookOnRequest(write, parse(bookLinesSchema, req.body))),
    );

    router.get('/account-checks', (req, res) =>
      read(res, scope => checkAccounts(scope, requireTaxYear(Number(req.query.taxYear)), today())),
    );
  },
};
