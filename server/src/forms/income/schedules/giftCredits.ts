import type {IsoDate} from '@choba/core/dates';
import {FORM_NAMES, GIFT_WORKSHEETS} from '@choba/core/filing/formVersions';
import {sumBy} from '@choba/core/money';
import type {DonationWorksheet} from '@choba/core/tax/income/credits/donation';
import type {CreditableGift} from '@choba/core/tax/income/facts';
import {type Elements, eraDate, evenZero, ref} from '../../etax/elements';
import type {Form} from '../../form';
import {amount, centred, entry} from '../../pdf/cells';
import {type Column, table} from '../../pdf/layout';
import type {Pdf} from '../../pdf/pdf';
import {eraDateWords} from '../../pdf/wording';
import type {FormSource, ReturnSource} from '../../source';
import {andOthers} from '../rows';
import {drawSchedule, heading, sectionTitle, type Step, working} from './frame';
import {giftsByClaim} from './giftReceipts';

type GiftRow = {payee: string; donationDate: IsoDate | null; amountYen: number};

/** 寄附金特別控除額の計算明細書 */
type Worksheet = DonationWorksheet & {
  source: FormSource;
  rows: readonly GiftRow[];
  percent: number;
  totalIncomeYen: number;
  taxYen: number;
  creditYen: number;
};

const ROWS = 3;

const GIFT_NAMES: Record<CreditableGift, string> = {
  political: '政党等寄附金',
  npo: '認定ＮＰＯ法人等寄附金',
  publicInterest: '公益社団法人等寄附金',
};

const COLUMNS: Column<GiftRow>[] = [
  [279, heading('寄附先の名称'), row => entry(row.payee)],
  [110, heading('寄附年月日'), row => centred(eraDateWords(row.donationDate))],
  [126, heading('金額（円）'), row => amount(row.amountYen)],
];

/** Boxes ① to ⑤ and the list, whose tags differ between the three forms only in their prefix. */
function giftElements(tag: string, sheet: Worksheet): Elements {
  return {
    [`${tag}00010`]: {
      [`${tag}00020`]: sheet.giftsYen,
      [`${tag}00030`]: sheet.otherGiftsYen,
      [`${tag}00040`]: sheet.giftsYen + sheet.otherGiftsYen,
    },
    [`${tag}00050`]: sheet.totalIncomeYen,
    [`${tag}00060`]: sheet.incomeLimitYen,
    [`${tag}00070`]: sheet.rows.map(row => ({
      [`${tag}00080`]: row.payee,
      [`${tag}00090`]: eraDate(row.donationDate),
      [`${tag}00100`]: row.amountYen,
    })),
  };
}

/** Likewise ⑥ to ⑨. */
function creditElements(tag: string, sheet: Worksheet): Elements {
  return {
    [`${tag}00010`]: evenZero(sheet.roomYen),
    [`${tag}00020`]: evenZero(sheet.countedYen),
    [`${tag}00030`]: evenZero(sheet.floorYen),
    [`${tag}00040`]: evenZero(sheet.beforeCeilingYen),
  };
}

const ELEMENTS: Record<CreditableGift, (sheet: Worksheet) => Elements> = {
  political: sheet => ({
    BTA00000: ref('NENBUN'),
    BTB00000: {BTB00010: ref('NOZEISHA_NM')},
    BTC00000: giftElements('BTC', sheet),
    BTD00000: {
      ...creditElements('BTD', sheet),
      BTD00045: ref('NENBUN'),
      BTD00050: sheet.taxYen,
      BTD00060: sheet.taxShareYen,
      BTD00070: evenZero(sheet.creditYen),
    },
  }),
  npo: sheet => ({
    IPA00000: ref('NENBUN'),
    IPB00000: ref('NOZEISHA_NM'),
    IPD00000: giftElements('IPD', sheet),
    IPE00000: {
      ...creditElements('IPE', sheet),
      IPE00050: ref('NENBUN'),
      IPE00060: sheet.taxYen,
      IPE00070: sheet.taxShareYen,
      IPE00080: sheet.ceilingYen,
      IPE00090: evenZero(sheet.creditYen),
    },
  }),
  publicInterest: sheet => ({
    IQA00000: ref('NENBUN'),
    IQB00000: ref('NOZEISHA_NM'),
    IQD00000: giftElements('IQD', sheet),
    IQE00000: {
      ...creditElements('IQE', sheet),
      IQE00050: ref('NENBUN'),
      IQE00060: sheet.taxYen,
      IQE00070: sheet.taxShareYen,
      IQE00080: evenZero(sheet.creditYen),
    },
  }),
};

function draw(pdf: Pdf, sheet: Worksheet): void {
  const name = GIFT_NAMES[sheet.kind];
  const result: Step[] =
    sheet.kind === 'npo'
      ? [
          ['⑪－公益社団法人等寄附金特別控除額', 12, sheet.ceilingYen],
          [`${name}特別控除額（⑨と⑫のいずれか少ない方の金額）`, 13, sheet.creditYen],
        ]
      : [[`${name}特別控除額（⑨と⑪のいずれか少ない方の金額）`, 12, sheet.creditYen]];
  drawSchedule(pdf, sheet.source, FORM_NAMES[GIFT_WORKSHEETS[sheet.kind]].ja, [
    sectionTitle('１　寄附金の区分等'),
    working([
      [`${name}の額`, 1, sheet.giftsYen],
      ['①以外の寄附金の額', 2, sheet.otherGiftsYen],
      ['①＋②', 3, sheet.giftsYen + sheet.otherGiftsYen],
      ['所得金額の合計額', 4, sheet.totalIncomeYen],
      ['④×40％', 5, sheet.incomeLimitYen],
    ]),
    sectionTitle(`${name}の内訳`),
    [96, table(COLUMNS, sheet.rows, ROWS, 0.7)],
    sectionTitle(`２　${name}特別控除額の計算`),
    working([
      ['⑤－②（赤字のときは0）', 6, sheet.roomYen],
      ['①と⑥のいずれか少ない方の金額', 7, sheet.countedYen],
      ['2千円－②（赤字のときは0）', 8, sheet.floorYen],
      [`（⑦－⑧）×${sheet.percent}％（100円未満の端数切捨て）`, 9, sheet.beforeCeilingYen],
      ['本年分の所得税の額', 10, sheet.taxYen],
      ['⑩×25％（100円未満の端数切捨て）', 11, sheet.taxShareYen],
      ...result,
    ]),
  ]);
}

/** There is only ever one copy, so the last row sums the rest. Each gift's proof is sent apart. */
function rowsOf(gifts: readonly GiftRow[]): readonly GiftRow[] {
  const rest = gifts.slice(ROWS - 1);
  const others = {
    payee: andOthers(rest.map(gift => gift.payee)),
    donationDate: null,
    amountYen: sumBy(rest, gift => gift.amountYen),
  };
  return gifts.length <= ROWS ? gifts : [...gifts.slice(0, ROWS - 1), others];
}

export function giftCreditForms(source: ReturnSource): Form[] {
  const {computed, rules} = source.worked;
  const gifts = giftsByClaim(source.worked);
  return computed.tax.donationCredits.worksheets.map(({credit, ...boxes}) => {
    const sheet: Worksheet = {
      ...boxes,
      source,
      rows: rowsOf(gifts[boxes.kind]),
      percent: rules.donation.creditPercent[boxes.kind],
      totalIncomeYen: computed.incomes.total.amountYen,
      taxYen: computed.tax.computed.amountYen,
      creditYen: credit.amountYen,
    };
    return {
      code: GIFT_WORKSHEETS[sheet.kind],
      content: ELEMENTS[sheet.kind](sheet),
      draw: pdf => draw(pdf, sheet),
    };
  });
}
