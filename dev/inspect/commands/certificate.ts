import {japanDate} from '@choba/core/dates';
import type {WithholdingSlip} from '@choba/core/records/slip';
import {defaultTaxYear} from '@choba/core/taxYears';
import {readCertificate} from '@choba/server/certificates/readCertificate';
import type {Subcommand} from '../../subcommands';
import {eachFile} from '../eachInput';

function mainBoxes({taxYear, ...slip}: WithholdingSlip) {
  return [
    {kind: 'grossPay', taxYear, amountYen: slip.grossPayYen},
    {kind: 'withheldTax', taxYear, amountYen: slip.withheldTaxYen},
    {kind: 'socialInsurance', taxYear, amountYen: slip.socialInsuranceYen},
  ];
}

/** `certificate FILE…`: the amounts that importing each file would propose. */
export const run: Subcommand = files =>
  eachFile(files, async bytes => {
    const {proposals} = await readCertificate(bytes, defaultTaxYear(japanDate(new Date())));
    const items = proposals.items.map(({kind, taxYear, amountYen, reimbursedYen, payee}) => ({
      kind,
      taxYear,
      amountYen,
      reimbursedYen,
      payee,
    }));
    const notes = proposals.notes.map(note => note.en);
    return {items: [...proposals.slips.flatMap(mainBoxes), ...items], notes};
  });
