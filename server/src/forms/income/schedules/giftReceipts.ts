import {FORM_NAMES} from '@choba/core/filing/formVersions';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {WorkedReturn} from '@choba/core/return/worked';
import type {CreditableGift} from '@choba/core/tax/income/facts';
import {eraDate, ref} from '../../etax/elements';
import {type Form, FURTHER_SHEETS} from '../../form';
import {amount, centred, entry} from '../../pdf/cells';
import {type Column, table} from '../../pdf/layout';
import {eraDateWords} from '../../pdf/wording';
import type {FormSource, ReturnSource} from '../../source';
import {copiesFor, type Portion, portionOf} from '../rows';
import {type Strip, drawSchedule, heading, note, sectionTitle, totalRow} from './frame';

type Claim = 'deducted' | CreditableGift;

/** `tags` begin the names of its rows, of the sum of further sheets, and of its total. */
type Section = {claim: Claim; title: string; tags: [rows: string, further: string, total: string]};

const ROWS = 3;

const SECTIONS: readonly Section[] = [
  {
    claim: 'deducted',
    title: '１　特定寄附金の内訳（２～４に掲げる寄附金を除く。）',
    tags: ['IGC', 'IGD', 'IGE'],
  },
  {claim: 'political', title: '２　政党等寄附金の内訳', tags: ['IGF', 'IGG', 'IGH']},
  {claim: 'npo', title: '３　認定ＮＰＯ法人等寄附金の内訳', tags: ['IGO', 'IGP', 'IGQ']},
  {claim: 'publicInterest', title: '４　公益社団法人等寄附金の内訳', tags: ['IGR', 'IGS', 'IGT']},
];

const COLUMNS: Column<DeductionItem>[] = [
  [90, heading('寄附年月日'), gift => centred(eraDateWords(gift.donationDate))],
  [170, heading('寄附先の所在地'), gift => entry(gift.payeeAddress)],
  [165, heading('寄附先の名称'), gift => entry(gift.payee)],
  [90, heading('金額（円）'), gift => amount(gift.amountYen)],
];

type FilledSection = Section & Portion<DeductionItem>;

function sectionElements({tags: [row, further, total], rows, furtherYen, totalYen}: FilledSection) {
  return Object.entries({
    [`${row}00000`]: rows.map(gift => ({
      [`${row}00010`]: eraDate(gift.donationDate),
      [`${row}00020`]: gift.payeeAddress,
      [`${row}00030`]: gift.payee,
      [`${row}00040`]: gift.amountYen,
    })),
    [`${further}00000`]: furtherYen > 0 && {
      [`${further}00010`]: FURTHER_SHEETS,
      [`${further}00020`]: furtherYen,
    },
    [`${total}00000`]: {[`${total}00010`]: totalYen},
  });
}

function receiptsSheet({source, sections}: {source: FormSource; sections: FilledSection[]}): Form {
  return {
    code: 'KOE070',
    content: {
      IGA00000: ref('NENBUN'),
      IGB00000: ref('NOZEISHA_NM'),
      ...Object.fromEntries(sections.flatMap(sectionElements)),
    },
    draw: pdf =>
      drawSchedule(pdf, source, FORM_NAMES.KOE070.ja, [
        ...sections.flatMap(({title, rows, furtherYen, totalYen}): Strip[] => [
          sectionTitle(title),
          [96, table(COLUMNS, rows, ROWS, 0.7)],
          totalRow(FURTHER_SHEETS, 90, furtherYen),
          totalRow('合計', 90, totalYen),
        ]),
        note(
          'e-Taxでは紙の受領証の代わりにこの内容を送信します。受領証は5年間保存してください。書面で提出するときは、受領証を添付します。',
        ),
      ]),
  };
}

/** The year's gifts by how the return claims them. */
export function giftsByClaim({items, facts}: WorkedReturn): Record<Claim, DeductionItem[]> {
  const gifts: Record<Claim, DeductionItem[]> = {
    deducted: [],
    political: [],
    npo: [],
    publicInterest: [],
  };
  for (const gift of items.filter(item => item.kind === 'donation')) {
    gifts[facts.giftsAsCredit?.find(kind => kind === gift.donationKind) ?? 'deducted'].push(gift);
  }
  return gifts;
}

/** 寄附金の受領証等の記載事項: the gifts that no attached certificate proves. */
export function giftReceiptForms(source: ReturnSource): Form[] {
  const gifts = giftsByClaim(source.worked);
  const onPaper = SECTIONS.map(section => ({
    section,
    rows: gifts[section.claim].filter(gift => !source.attachedIds.has(gift.documentId)),
  }));
  return copiesFor(onPaper.map(({rows}) => [rows, ROWS])).map(nth =>
    receiptsSheet({
      source,
      sections: onPaper.map(({section, rows}) => ({
        ...section,
        ...portionOf(rows, ROWS, nth, gift => gift.amountYen),
      })),
    }),
  );
}
