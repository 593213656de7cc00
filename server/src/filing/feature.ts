import {consentResultSchema} from '@choba/core/api/consent';
import {
  filedPartFile,
  markFiledSchema,
  type NoticeText,
  previewPdfSchema,
  previewSchema,
  type SendResult,
  submitSchema,
} from '@choba/core/api/filing';
import {formFileName} from '@choba/core/api/forms';
import {PRINTOUTS} from '@choba/core/filing/printouts';
import {NOTICES} from '@choba/core/records/submission';
import {requireTaxYear} from '@choba/core/taxYears';
import {parse, recordId} from '@choba/core/validation';
import type {Request, Response, Router} from 'express';
import {z} from 'zod';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {notFound} from '../http/errors';
import {type Limit, spend} from '../http/rateLimit';
import type {Services} from '../services';
import {withSnapshot} from '../sync/write';
import {mailFilingFailure} from './failureMail';
import {readFiledFile} from './filedFiles';
import {followUpSubmission, resumeSubmissions} from './followUp';
import {loadFiling, loadReviewedFiling} from './loadFiling';
import {markFiled} from './markFiled';
import {previewOf, previewPdfOf} from './preview';
import {recallSubmission} from './recallSubmission';
import {reportOn} from './returnReport';
import {findSubmission} from './submissionStore';
import {beginSubmission, finishSubmission} from './submit';
import {withdraw} from './withdraw';

const PREVIEWS: Limit = {name: 'filingPreviews', most: 120, minutes: 10};
const SUBMISSIONS: Limit = {name: 'submissions', most: 20, minutes: 10};

const yearIn = (req: Request) => requireTaxYear(Number(req.params.id));
const refIn = (req: Request, res: Response) => ({
  userId: callerOf(res).userId,
  id: parse(recordId, req.params.id),
});

function addReturnRoutes(router: Router, services: Services): void {
  async function toPreview(req: Request, res: Response, load: typeof loadFiling) {
    const {userId} = callerOf(res);
    await spend(services, PREVIEWS, userId);
    return withSnapshot(services, userId, scope => load(services, scope, yearIn(req)));
  }

  router.get('/returns/:id', async (req, res) => {
    const {userId, id} = refIn(req, res);
    res.json(await withSnapshot(services, userId, scope => reportOn(services, scope, id)));
  });

  router.get('/returns/:id/preview', async (req, res) => {
    const {tax} = parse(previewSchema, req.query);
    res.json(previewOf(services, await toPreview(req, res, loadReviewedFiling), tax));
  });

  router.get('/returns/:id/preview/:printout', async (req, res) => {
    const {digest} = parse(previewPdfSchema, req.query);
    const printout = parse(z.enum(PRINTOUTS), req.params.printout);
    const pdf = await previewPdfOf(
      services,
      await toPreview(req, res, loadFiling),
      printout,
      digest,
    );
    res.attachment(formFileName(yearIn(req), printout, 'pdf')).send(pdf);
  });

  router.post('/returns/:id/submit', async (req, res) => {
    const {userId} = callerOf(res);
    const request = parse(submitSchema, req.body);
    await spend(services, SUBMISSIONS, userId);
    res.json(await beginSubmission(services, userId, yearIn(req), request));
  });

  router.post('/returns/:id/mark-filed', async (req, res) => {
    const {userId} = callerOf(res);
    const request = parse(markFiledSchema, req.body);
    await spend(services, SUBMISSIONS, userId);
    res.json(await markFiled(services, userId, yearIn(req), request));
  });
}

function addSubmissionRoutes(router: Router, services: Services): void {
  const scopeOf = (userId: string) => ({sql: services.db, userId});

  router.post('/submissions', async (req, res) => {
    res.json(await recallSubmission(services, callerOf(res).userId, req.body));
  });

  router.post('/submissions/:id/send', async (req, res) => {
    const ref = refIn(req, res);
    await finishSubmission(services, ref, parse(consentResultSchema, req.body));
    const submission = await findSubmission(scopeOf(ref.userId), ref.id);
    res.json({submission: submission ?? null} satisfies SendResult);
  });

  router.delete('/submissions/:id', async (req, res) => {
    await withdraw(services, refIn(req, res));
    res.status(204).end();
  });

  router.get('/submissions/:id/notices/:notice', async (req, res) => {
    const {userId, id} = refIn(req, res);
    const notice = parse(z.enum(NOTICES), req.params.notice);
    const bytes = await readFiledFile(scopeOf(userId), services.secrets, id, notice);
    res.json({text: bytes.toString()} satisfies NoticeText);
  });

  router.get('/submissions/:id/files/:part', async (req, res) => {
    const {userId, id} = refIn(req, res);
    const submission = await findSubmission(scopeOf(userId), id);
    const part = submission?.parts.find(each => each === req.params.part);
    if (!submission || !part) {
      throw notFound();
    }
    const {name, mime} = filedPartFile(submission, part);
    const bytes = await readFiledFile(scopeOf(userId), services.secrets, id, part);
    res.attachment(name).type(mime).send(bytes);
  });
}

export const filing: Feature = {
  routes(router, services) {
    addReturnRoutes(router, services);
    addSubmissionRoutes(router, services);
  },
  tasks: {followUpSubmission, resumeSubmissions, mailFilingFailure},
  schedule: ['* * * * * resumeSubmissions ?jobKey=resumeSubmissions'],
};
