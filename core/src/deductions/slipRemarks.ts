import {parseYen, sumBy} from '../money';
import {type FormerJob, MAX_FORMER_JOBS, type WithholdingSlip} from '../records/slip';
import {fitWords} from '../validation';

type SlipRemarks = Pick<WithholdingSlip, 'formerJobs' | 'flatCutGivenYen' | 'flatCutUnusedYen'>;

const labelled = (label: string) =>
  new RegExp(
    `(?:${label})(?:等)?(?:の?金?額)?[\\s:=¥\\\\)\\]]*(\\d{1,3}(?:,\\d{3}){1,2}|\\d{1,9})(?![\\d年月/]|\\.\\d)`,
    'g',
  );

const PAY = labelled('支払|給与|給料|支給|収入');
const TAX = labelled('源泉(?:徴収)?(?:所得)?税?|徴収税|所得税|税額');
const SOCIAL_INSURANCE = labelled('社会保険料?|社保料?');
const FLAT_CUT_GIVEN = labelled('減税控除済');
const FLAT_CUT_UNUSED = labelled('控除外');
const COMPANY = /[^\s:、,]*(?:(?:株式|有限|合同)会社|法人|\([株有]\))[^\s:、,]*/g;

function amounts(remarks: string, pattern: RegExp): number[] {
  return Array.from(remarks.matchAll(pattern), ([, digits = '']) => parseYen(digits) ?? 0);
}

function formerJobsIn(remarks: string): FormerJob[] {
  const payers = remarks.replace(/前職分?/g, ' ').match(COMPANY) ?? [];
  const taxes = amounts(remarks, TAX);
  const premiums = amounts(remarks, SOCIAL_INSURANCE);
  const isAboutJobs = /前職|前勤務/.test(remarks) || (/退職/.test(remarks) && taxes.length > 0);
  return (isAboutJobs ? amounts(remarks, PAY) : [])
    .map((grossPayYen, n) => ({
      payer: fitWords(payers[n] ?? '', 100),
      grossPayYen,
      withheldTaxYen: taxes[n] ?? 0,
      socialInsuranceYen: premiums[n] ?? 0,
    }))
    .filter(job => job.grossPayYen > 0)
    .slice(0, MAX_FORMER_JOBS);
}

/** What a slip's 摘要 says. The law fixes its content, but each payroll program has its own words. */
export function readRemarks(printed: string, grossPayYen: number): SlipRemarks {
  const remarks = printed.normalize('NFKC');
  const jobs = formerJobsIn(remarks);
  return {
    formerJobs: sumBy(jobs, job => job.grossPayYen) <= grossPayYen ? jobs : [],
    flatCutGivenYen: amounts(remarks, FLAT_CUT_GIVEN)[0] ?? 0,
    flatCutUnusedYen: amounts(remarks, FLAT_CUT_UNUSED)[0] ?? 0,
  };
}
