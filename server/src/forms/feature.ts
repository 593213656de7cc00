import {formFileName, PRINTOUT_SLUGS} from '@choba/core/api/forms';
import {PRINTOUTS, TAXES} from '@choba/core/filing/printouts';
import {Refusal} from '@choba/core/refusal';
import {requireTaxYear} from '@choba/core/taxYears';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from '../http/rateLimit';
import {withSnapshot} from '../sync/write';
import {assembleFiling} from './assemble';
import {renderPrintout} from './printout';

const RENDERINGS: Limit = {name: 'forms', most: 120, minutes: 10};

export const forms: Feature = {
  routes(router, services) {
    for (const printout of PRINTOUTS) {
      router.get<{taxYear: string}>(
        `/years/:taxYear/forms/${PRINTOUT_SLUGS[printout]}.pdf`,
        async (req, res) => {
          const {userId} = callerOf(res);
          const taxYear = requireTaxYear(Number(req.params.taxYear));
          await spend(services, RENDERINGS, userId);
          const pdf = await renderPrintout(services, userId, taxYear, printout);
          res.attachment(formFileName(taxYear, printout, 'pdf')).send(pdf);
        },
      );
    }

    for (const tax of TAXES) {
      router.get<{taxYear: string}>(
        `/years/:taxYear/forms/${PRINTOUT_SLUGS[tax]}.xtx`,
        async (req, res) => {
          const {userId} = callerOf(res);
          const taxYear = requireTaxYear(Number(req.params.taxYear));
          await spend(services, RENDERINGS, userId);
          const {findings, content} = await withSnapshot(services, userId, scope =>
            assembleFiling(services, scope, taxYear, tax),
          );
          if (!content) {
            throw new Refusal('invalid', findings[0]!.message);
          }
          res
            .attachment(formFileName(taxYear, tax, 'xtx'))
            .type('application/xml')
            .send(content.xtx);
        },
      );
    }
  },
};
