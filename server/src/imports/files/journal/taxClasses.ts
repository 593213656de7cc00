import type {JournalFileLine} from '@choba/core/imports/statementFile';
import type {TaxRate} from '@choba/core/records/entry';

type TaxTreatment = Pick<JournalFileLine, 'taxRate' | 'qualifiedInvoice' | 'businessType'>;

/** 第一種 to 第六種事業 of the simplified method. */
export const BUSINESS_TYPE_NUMERALS = {
  1: '一',
  2: '二',
  3: '三',
  4: '四',
  5: '五',
  6: '六',
} as const;

/** 経過措置: 区分80% in 弥生, (控80) in freee, 80%控除 in Money Forward. */
const NO_INVOICE = /区分\d\d%|控\d\d|(?<!\d)\d\d?%控除|控不|控除(なし|不可)|非適格/;

/** Reads a 税区分 together with its インボイス cell, such as 課対仕入込軽減8%区分80% or 課税売上 10% 五種. */
export function taxTreatmentOf(taxClass: string): TaxTreatment {
  const name = taxClass.normalize('NFKC');
  const noInvoice = NO_INVOICE.test(name);
  const businessType = ([1, 2, 3, 4, 5, 6] as const).find(
    type => name.includes(BUSINESS_TYPE_NUMERALS[type]) || name.includes(`${type}種`),
  );
  return {
    taxRate: rateOf(name.replace(NO_INVOICE, '')),
    ...((noInvoice || name.includes('適格')) && {qualifiedInvoice: !noInvoice}),
    ...(businessType && {businessType}),
  };
}

/** freee can give the rate, and whether it is the reduced one, in columns beside a bare 課対仕入. */
export function withRate(taxClass: string, rate: string, reduced: string): string {
  const percent = parseInt(rate, 10);
  if (!percent || !taxClass || /[%％]/.test(taxClass)) {
    return taxClass;
  }
  return `${taxClass}${percent}%${/軽|^(有|あり|○|1|true)/i.test(reduced) ? '（軽）' : ''}`;
}

/** Reads 弥生's 仕入税額控除 (100%, 80%経過措置, 控除不可), which speaks of purchases alone. */
export function invoiceByCredit(taxClass: string, credit: string): string {
  if (!credit || !taxClass.includes('仕入')) {
    return '';
  }
  return /^100|^1$/.test(credit.normalize('NFKC')) ? '適格' : '非適格';
}

function rateOf(name: string): TaxRate | null {
  // Import tax and the reverse charge have lines of their own on the return.
  if (/輸入|輸本|輸税|貨割|特定|非.{0,4}輸/.test(name)) {
    return null;
  }
  if (name.includes('軽')) {
    return 8;
  }
  const percent = /(\d\d?)%/.exec(name)?.[1];
  if (percent && percent !== '0') {
    // A plain 8% is the rate before October 2019, whose national share differs from the reduced rate's.
    return percent === '10' ? 10 : null;
  }
  if (/対象外|不課税|対外/.test(name)) {
    return 'outOfScope';
  }
  if (/輸出|輸売|免税/.test(name)) {
    return 0;
  }
  return /非課|非売|非仕/.test(name) ? 'exempt' : null;
}
