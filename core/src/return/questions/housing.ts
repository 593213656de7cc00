import {housingIncomeLimitYen} from '../../tax/income/rules/housingLoan';
import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import {soFar} from '../facts/factsOf';
import {homeOnSlip, slipCreditYen} from '../facts/housingFacts';
import {
  type DetailRow,
  FROM_LAST_YEAR,
  FROM_SLIP,
  notCovered,
  type Question,
  yesFrom,
} from './question';

const HOUSING = text('住宅ローン控除', 'Housing loan credit');

function housingRows({record: {housingLoan}, slips}: Circumstances): DetailRow[] {
  if (housingLoan) {
    const title = text('ローンの年末残高', 'Loan balance at the year’s end');
    return [{title, amountYen: housingLoan.balanceYen, form: {name: 'housingLoan'}}];
  }
  return slips.filter(slipCreditYen).map(slip => ({
    title: FROM_SLIP,
    amountYen: slipCreditYen(slip),
    form: {name: 'slip', id: slip.id},
  }));
}

export function housingQuestions(year: Circumstances): Question[] {
  const {taxYear, record, slips, last} = year;
  const onSlip = slips.some(slipCreditYen);
  const fromCertificate = text('証明書から入力する', 'Enter it from the certificates');
  return [
    {
      key: 'housingLoan',
      ask: text('住宅ローン控除を受けますか？', 'Are you claiming the housing loan credit?'),
      help: text(
        '税務署の「住宅借入金等特別控除証明書」と、金融機関の「年末残高等証明書」を使います。',
        'It takes the tax office’s certificate (控除証明書) and your lender’s year-end balance (年末残高等証明書).',
      ),
      known: yesFrom(FROM_LAST_YEAR, last?.housingLoan && last.answers.housingLoan !== false),
      settledAs: onSlip ? HOUSING : undefined,
      detail: {
        rows: housingRows(year),
        needed: text('住宅ローンの年末残高を入力してください', 'Enter your housing loan’s balance'),
        add: record.housingLoan ? undefined : {label: fromCertificate, form: {name: 'housingLoan'}},
      },
    },
    {
      key: 'housingFirstYear',
      ask: text(
        'この住宅で控除を受けるのは、今回が初めてですか？',
        'Is this your first claim for this home?',
      ),
      help: text(
        `${taxYear}年に入居した方は「はい」です。`,
        `Yes if you moved in during ${taxYear}.`,
      ),
      when: earlier => earlier.housingLoan && !onSlip && !last?.housingLoan,
      deliberate: true,
      blocks: notCovered('住宅ローン控除の1年目の申告', 'the first year of a housing loan credit'),
    },
    {
      key: 'smallHome',
      ask: text('住宅の床面積は50㎡未満ですか？', 'Is the home’s floor area under 50 m²?'),
      help: text(
        '登記事項証明書の面積です。50㎡未満の住宅は、控除を受けられる所得の上限が低くなります。',
        'As on the property register. A smaller home has a lower income limit for the credit.',
      ),
      when: earlier =>
        onSlip &&
        !record.housingLoan &&
        soFar(year, earlier).incomes.aggregate.amountYen > housingIncomeLimitYen({smallHome: true}),
      known: yesFrom(
        FROM_SLIP,
        slips.some(slip => homeOnSlip(slip).smallHome),
      ),
    },
  ];
}
