import {XTX_MIME} from '@choba/core/api/filing';
import {formFileName, PRINTOUT_SLUGS} from '@choba/core/api/forms';
import {PRINTOUTS, TAXES} from '@choba/core/filing/printouts';
import {Refusal} from '@choba/core/refusal';
import {requireTaxYear} from '@choba/core/taxYears';
import type {Request, Response} from 'express';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from '../http/rateLimit';
import {withSnapshot} from '../sync/write';
import {filingOf} from './assemble';
import {loadFilingYear} from './filingYear';
import {renderPrintout} from './printout';

const RENDERINGS: Limit = {name: 'forms', most: 120, minutes: 10};

export const forms: Feature = {
  routes(router, services) {
    async function admit(req: Request, res: Response) {
      const {userId} = callerOf(res);
      const taxYear = requireTaxYear(Number(req.params.taxYear));
      await spend(services, RENDERINGS, userId);
      return {userId, taxYear};
    }

    for (const printout of PRINTOUTS) {
      router.get(
        `/years/:taxYear/forms/${PRINTOUT_SLUGS[printout]}.pdf`,
        async (req: Request, res) => {
          const {userId, taxYear} = await admit(req, res);
          const pdf = await renderPrintout(services, userId, taxYear, printout);
          res.attachment(formFileName(taxYear, printout, 'pdf')).send(pdf);
        },
      );
    }

    for (const tax of TAXES) {
      router.get(`/years/:taxYear/forms/${PRINTOUT_SLUGS[tax]}.xtx`, async (req: Request, res) => {
        const {userId, taxYear} = await admit(req, res);
        const year = await withSnapshot(services, userId, scope =>
          loadFilingYear(services, scope, taxYear),
        );
        const {findings, content} = filingOf(year, tax);
        if (!content) {
          throw new Refusal('invalid', findings[0]!.message);
        }
        const name = formFileName(taxYear, tax, 'xtx');
        res.attachment(name).type(XTX_MIME).send(content.xtx);
      });
    }
  },
};
