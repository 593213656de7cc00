import {blocking, type Finding, warning} from '../finding';
import type {Place} from '../place';
import {FILER_ID} from '../return/myNumber';
import type {WorkedReturn} from '../return/worked';
import {yenOf} from '../tax/income/explain';
import {type Text, text} from '../text';
import {FORM_NAMES, type FormCode, GIFT_WORKSHEETS, versionOf} from './formVersions';
import type {TaxKind} from './printouts';
import {spellingFindings} from './spellingFindings';
import {isAdjustedAbroad, needsHomeWorkerSheet, needsHousingSheet} from './attachments';

const USE_AGENCY_SITE = text(
  '「書類」のPDFの金額を国税庁の「確定申告書等作成コーナー」に入力して送信するか、紙で提出してください。',
  'Enter the figures from the PDF in Documents on the National Tax Agency’s return site (確定申告書等作成コーナー), or file on paper.',
);
const TAKE_DEDUCTION = text(
  '寄附を所得控除にすれば送信できます。税額控除のままにするときは、国税庁の「確定申告書等作成コーナー」をご利用ください。',
  'Take the gifts as a deduction instead, or keep the credit and file on the National Tax Agency’s return site (確定申告書等作成コーナー).',
);

type Needed = {code: FormCode; wayRound: Text; fix?: Place};

/** The forms that some year lacks. */
function neededForms(worked: WorkedReturn, tax: TaxKind): Needed[] {
  if (tax === 'consumptionTax') {
    return [{code: 'SHA010', wayRound: USE_AGENCY_SITE}];
  }
  const credits = worked.computed.tax.donationCredits.worksheets.map(({kind}): Needed => ({
    code: GIFT_WORKSHEETS[kind],
    wayRound: TAKE_DEDUCTION,
    fix: {at: 'wizard', step: 'giftsAsCredit'},
  }));
  const onSite = (code: FormCode, needed: boolean): Needed[] =>
    needed ? [{code, wayRound: USE_AGENCY_SITE}] : [];
  // A forecast is blocked as a whole already.
  return worked.computed.forecast
    ? []
    : [
        ...onSite('KOA020', true),
        ...credits,
        ...onSite('KOB130', needsHousingSheet(worked)),
        ...onSite('KOB140', needsHomeWorkerSheet(worked)),
      ];
}

function missingVersions(worked: WorkedReturn, tax: TaxKind): Finding[] {
  const {taxYear} = worked;
  return neededForms(worked, tax)
    .filter(({code}) => !versionOf(code, taxYear))
    .map(({code, wayRound, fix}) => {
      const {ja, en} = FORM_NAMES[code];
      const message = text(
        `この申告には「${ja}」が必要ですが、帳場は${taxYear}年分のe-Tax様式に対応していないため送信できません。${wayRound.ja}`,
        `This return needs the form “${en}”, and Choba does not have its ${taxYear} e-Tax format. ${wayRound.en}`,
      );
      return blocking(`etax:version:${code}`, message, fix);
    });
}

/** Someone who chose paper is not asked for what only e-Tax needs, and may have a lower blue tier. */
function chosePaper(
  {filingWay, particulars, numberHolders}: WorkedReturn,
  tax: TaxKind,
): Finding[] {
  const identified =
    particulars.filer?.eTaxId && numberHolders.some(({id, held}) => id === FILER_ID && held);
  const message = text(
    '提出方法が「紙で提出」になっています。e-Taxで送るには、提出方法を変えてください',
    'You chose to file on paper. To use e-Tax, change how you file',
  );
  return filingWay === 'paper' && (tax === 'incomeTax' || !identified)
    ? [blocking('etax:paper', message, {at: 'wizard', step: 'details'})]
    : [];
}

/** Evidence that the e-Tax data neither carries nor itemises (所得税法施行令 第262条). */
function papersToPost(worked: WorkedReturn): Finding[] {
  const {particulars, computed} = worked;
  const papers = [
    needsHousingSheet(worked) &&
      text(
        '住宅ローンの年末残高等証明書（交付された方）',
        'your lender’s year-end balance certificate, if one was issued',
      ),
    yenOf(computed.deductions.casualty) > 0 &&
      !!particulars.casualty?.disasterSpendingYen &&
      text('災害関連支出の領収書', 'the receipts for disaster spending'),
    !isAdjustedAbroad(worked) &&
      text(
        '国外に住む家族の親族関係書類と送金関係書類',
        'proof of kinship and of remittances for family abroad',
      ),
  ].filter(paper => paper !== false);
  const message = text(
    `送信した後に、次の書類を税務署へ郵送してください：${papers.map(({ja}) => ja).join('、')}`,
    `After sending, post these to your tax office: ${papers.map(({en}) => en).join('; ')}`,
  );
  return papers.length > 0 ? [warning('etax:papersToPost', message)] : [];
}

/** What concerns only sending by e-Tax. None of it stops a return on paper. */
export function etaxFindings(worked: WorkedReturn, tax: TaxKind): Finding[] {
  return [
    ...chosePaper(worked, tax),
    ...missingVersions(worked, tax),
    ...spellingFindings(worked, tax),
    ...(tax === 'incomeTax' ? papersToPost(worked) : []),
  ];
}

export function isEtaxOnly({id}: Finding): boolean {
  return id.startsWith('etax:');
}
