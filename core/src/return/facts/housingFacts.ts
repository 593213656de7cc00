import {yearOf} from '../../dates';
import type {WithholdingSlip} from '../../records/slip';
import type {HousingCertificate, HousingLoan} from '../../tax/income/facts';
import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import type {HousingLoanDetails} from '../inputs/amounts';
import type {Answers} from '../inputs/answers';
import {atQuestion, entered, labelled} from './figures';

/** The second box shows only what the employer could use, so the first wins where it is filled in. */
export function slipCreditYen(slip: WithholdingSlip): number {
  return slip.housingCreditAvailableYen || slip.housingCreditYen;
}

function fromCertificate(loan: HousingLoanDetails): HousingCertificate {
  const {condition, grade, purchase, smallHome, youngHousehold, earlyPermit} = loan;
  const amount = (ja: string, en: string, yen: number) =>
    entered(text(ja, en), yen, atQuestion('housingLoan'));
  const basisPoints = (percent: string) => Math.round(Number(percent) * 100);
  return {
    from: 'certificate',
    movedInYear: yearOf(loan.movedInDate),
    ...{condition, grade, smallHome, youngHousehold, earlyPermit},
    purchase: purchase === 'plain' ? undefined : purchase,
    balance: amount('ローンの年末残高', 'Loan balance at the year’s end', loan.balanceYen),
    cost: amount('住宅の取得対価', 'Cost of the home', loan.costYen),
    debtShareBasisPoints: basisPoints(loan.debtPercent),
    livingShareBasisPoints: basisPoints(loan.livingPercent),
    buildingPrice: loan.buildingPriceYen
      ? amount('建物の税抜価格', 'Building price before tax', loan.buildingPriceYen)
      : undefined,
  };
}

export function housingFacts(
  {record, slips}: Circumstances,
  answers: Answers,
): HousingLoan | undefined {
  if (answers.housingLoan && record.housingLoan) {
    return fromCertificate(record.housingLoan);
  }
  const slip = slips.find(slipCreditYen);
  const movedIn = slip?.housingLoans[0]?.movedInDate;
  return (
    slip && {
      from: 'slip',
      credit: entered(
        labelled(slip.payer, text('源泉徴収票', 'Withholding slip')),
        slipCreditYen(slip),
        {at: 'slip', id: slip.id},
      ),
      movedInYear: movedIn ? yearOf(movedIn) : undefined,
      smallHome: answers.smallHome,
    }
  );
}
