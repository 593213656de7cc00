import {yearOf} from '../../dates';
import type {WithholdingSlip} from '../../records/slip';
import type {HomePurchase, HousingCertificate, HousingLoan} from '../../tax/income/facts';
import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import type {HousingLoanDetails} from '../inputs/amounts';
import type {Answers} from '../inputs/answers';
import {atQuestion, entered, labelled} from './figures';

/** The second box shows only what the employer could use, so the first wins where it is filled in. */
export function slipCreditYen(slip: WithholdingSlip): number {
  return slip.housingCreditAvailableYen || slip.housingCreditYen;
}

/** By what follows 住 or 認 in brackets (国税庁「法定調書の作成と提出の手引」). */
const CATEGORY_MARKS: Readonly<Record<string, Partial<HomePurchase>>> = {
  特: {purchase: 'taxed'},
  特特: {purchase: 'extended'},
  特特特: {purchase: 'extended', smallHome: true},
  特家: {smallHome: true},
};

/** What a slip prints of the home. We hold no key to the XML's two-digit categories. */
export function homeOnSlip({housingLoans: [loan]}: WithholdingSlip): Partial<HomePurchase> {
  const [mark = ''] = loan?.category.match(/特+家?/) ?? [];
  return {
    ...CATEGORY_MARKS[mark],
    movedInYear: loan?.movedInDate ? yearOf(loan.movedInDate) : undefined,
  };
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
  return (
    slip && {
      from: 'slip',
      credit: entered(
        labelled(slip.payer, text('源泉徴収票', 'Withholding slip')),
        slipCreditYen(slip),
        {at: 'slip', id: slip.id},
      ),
      ...homeOnSlip(slip),
      ...(answers.smallHome !== undefined && {smallHome: answers.smallHome}),
    }
  );
}
