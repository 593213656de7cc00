import {formatYen} from '../../money';
import type {ConsumptionAnswers, Method} from '../../records/consumptionReturn';
import type {TaxYear} from '../../taxYears';
import {type Text, text} from '../../text';
import {groundClause, groundOf} from './liability';
import type {Interview} from './questions/flow';
import {type Relief, SIMPLIFIED_LIMIT_YEN, YEAR_RULES} from './rules';

/** `unsupported` is a method that the law allows but that Choba cannot work out for this filer. */
export type Availability = {status: 'open' | 'closed' | 'unknown' | 'unsupported'; reason: Text};

const withStatus =
  (status: Availability['status']) =>
  (ja: string, en: string): Availability => ({status, reason: text(ja, en)});
const open = withStatus('open');
const closed = withStatus('closed');
export const unsupported = withStatus('unsupported');
const UNKNOWN = withStatus('unknown')(
  '残りの質問に答えると、使えるかどうか分かります',
  'Answer the remaining questions to learn whether you can use it',
);

export function availabilityOf(
  method: Method,
  taxYear: TaxYear,
  {answers, liabilitySettled}: Pick<Interview, 'answers' | 'liabilitySettled'>,
): Availability {
  switch (method) {
    case 'general':
      return general(taxYear, answers);
    case 'simplified':
      return simplified(taxYear, answers);
    case 'twentyPercent':
    case 'thirtyPercent':
      return relief(method, taxYear, answers, liabilitySettled);
  }
}

function relief(
  method: Relief,
  year: TaxYear,
  answers: ConsumptionAnswers,
  settled: boolean,
): Availability {
  const ground = groundOf(answers);
  if (YEAR_RULES[year].relief !== method) {
    return closed(`${year}年分にはない特例です`, `This relief does not cover ${year}`);
  }
  if (ground && ground !== 'registered' && ground !== 'elected') {
    const {ja, en} = groundClause(ground, year, answers);
    return closed(`${ja}ため、使えません`, `${en}, so you cannot use it`);
  }
  if (answers.invoiceRegistered === false) {
    return closed(
      'インボイス発行事業者だけが使える特例です',
      'Only a registered invoice issuer can use it',
    );
  }
  if (answers.shortenedPeriod) {
    return closed(
      '課税期間を短縮している年は使えません',
      'You cannot use it while you file monthly or quarterly',
    );
  }
  return settled
    ? open(
        '売上の基準では免税になるインボイス発行事業者なので使えます。届出は要りません',
        'Your sales alone would leave you exempt, so as an invoice issuer you can use it, with no notice to file',
      )
    : UNKNOWN;
}

function simplified(year: TaxYear, answers: ConsumptionAnswers): Availability {
  const {basePeriodSalesYen: salesYen, simplifiedElected} = answers;
  const [baseYear, lastYear, nextYear] = [year - 2, year - 1, year + 1];
  if (salesYen !== undefined && salesYen > SIMPLIFIED_LIMIT_YEN) {
    const sales = formatYen(salesYen);
    return closed(
      `${baseYear}年の課税売上高（${sales}）が5,000万円を超えているため、使えません`,
      `Your taxable sales in ${baseYear} (${sales}) were over ¥50,000,000, so you cannot use it`,
    );
  }
  if (simplifiedElected === false) {
    return mayElectLate(year, answers)
      ? closed(
          `簡易課税の届出をしていないため、使えません。${lastYear}年分を2割特例で申告した人は、${nextYear}年3月31日までに届け出れば使えます`,
          `You have not elected it. If you filed ${lastYear} under the 20% relief, you can still elect it until 31 March ${nextYear}`,
        )
      : closed(
          '簡易課税の届出をしていないため、使えません。届出は原則として、その年が始まる前に必要です',
          'You have not elected it. The election is normally due before the year begins',
        );
  }
  return simplifiedElected && salesYen !== undefined
    ? open(
        `届出をしていて、${baseYear}年の課税売上高が5,000万円以下なので使えます`,
        `You have elected it, and your taxable sales in ${baseYear} were ¥50,000,000 or less`,
      )
    : UNKNOWN;
}

/** Whether the filer can have used last year's relief, which keeps the election open. */
export function mayElectLate(year: TaxYear, answers: ConsumptionAnswers): boolean {
  return (
    YEAR_RULES[year].lateElection &&
    answers.simplifiedElected === false &&
    answers.invoiceRegistered === true &&
    !answers.registeredThisYear
  );
}

function general(year: TaxYear, answers: ConsumptionAnswers): Availability {
  const {status} = simplified(year, answers);
  if (status === 'unknown') {
    return UNKNOWN;
  }
  if (status === 'open') {
    return closed(
      '簡易課税の届出が有効な間は、一般課税を選べません',
      'You cannot use it while your election of the simplified method is in force',
    );
  }
  return answers.reverseCharge
    ? unsupported(
        'リバースチャージ方式の計算には対応していません',
        'Choba does not work out the reverse charge',
      )
    : open(
        '実際に支払った消費税を差し引く、原則の方法です。届出は要りません',
        'The standard way, which deducts the tax that you really paid. It needs no election',
      );
}
