import type {Proposals} from '@choba/core/api/certificates';
import {formatYen, sumBy} from '@choba/core/money';
import {type Text, text} from '@choba/core/text';
import {proposeItem} from '../proposals';
import {unreadable} from '../refusals';
import {codeAt, requiredYearAt, textAt, yearAt, yenAt} from './fields';
import type {XmlElement} from './parseXml';

/** A prepayment's share for the year that it was paid in, the next, and the one after. */
const SHARES = [
  {paid: 'WON00020', due: 'WON00030', total: 'WON00040', year: 'WON00050', certified: 'WON00060'},
  {paid: 'WON00080', due: 'WON00090', total: 'WON00100', year: 'WON00110', certified: 'WON00120'},
  {paid: 'WON00140', due: 'WON00150', total: 'WON00160', year: 'WON00170', certified: 'WON00180'},
];

const SPLIT = text(
  '前納した保険料を、各年に分けて申告する',
  'Spread the prepayment over the years that it covers instead',
);
const SHARE_ONLY = text(
  '前納した保険料を各年に分けた金額です。払った年に全額を申告済みなら、取り込まないでください',
  'This is a year’s share of a prepayment. Leave it out if you claimed the whole sum in the year that you paid it',
);

/** Issuers write a total of 0 when nothing more is due. */
function totalAt(root: XmlElement, tags: {paid: string; due: string; total: string}): number {
  return yenAt(root, tags.total) || yenAt(root, tags.paid) + yenAt(root, tags.due);
}

/** TEG840: 国民年金 and 国民年金基金. A prepayment is claimed at once or by year (タックスアンサー No.1130). */
export function readNationalPension(root: XmlElement): Partial<Proposals> {
  const paidYear = requiredYearAt(root, 'WOC00000', 'WOG00000');
  const plan =
    codeAt(root, 'WOA00000') === 2
      ? ({scheme: 'pensionFund', payee: '国民年金基金'} as const)
      : ({scheme: 'nationalPension', payee: '国民年金'} as const);
  const subject = [textAt(root, 'WOD00000'), paidYear];
  const propose = (taxYear: number, amountYen: number) =>
    amountYen ? [proposeItem(subject, {...plan, kind: 'socialInsurance', taxYear, amountYen})] : [];

  const wholeYen = totalAt(root, {paid: 'WOK00000', due: 'WOL00000', total: 'WOM00000'});
  const [whole] = propose(paidYear, wholeYen);
  const shares = SHARES.flatMap((tags, yearsOn) =>
    propose(
      yearAt(root, tags.year) ?? paidYear + yearsOn,
      totalAt(root, tags) || yenAt(root, tags.certified),
    ),
  );
  if (!whole) {
    return {items: shares, notes: shares.length > 0 ? [SHARE_ONLY] : []};
  }
  const items = shares.map(share => ({...share, importKey: whole.importKey}));
  const canSplit = shares.some(share => share.amountYen !== wholeYen);
  return {
    items: [whole],
    alternatives: canSplit ? [{insteadOf: whole.id, label: SPLIT, items}] : [],
  };
}

const PLANS = [
  {code: 1, scheme: 'smallBusiness', payee: '小規模企業共済'},
  {code: 2, scheme: 'ideco', payee: '個人型確定拠出年金（iDeCo）'},
] as const;

/** iDeCo's table of months, WPL00020 to WPL00350. The totals above it are optional. */
const MONTHS = Array.from({length: 12}, (_, n) => `WPL${String(20 + 30 * n).padStart(5, '0')}`);

function rebateNote(rebateYen: number): Text {
  const rebate = formatYen(rebateYen);
  return text(
    `前納減額金${rebate}は控除の対象外です。差し引いた金額になっているか確認してください`,
    `The prepayment rebate of ${rebate} is not deductible. Check that the amount leaves it out`,
  );
}

function monthlyOnlyNote(monthlyYen: number): Text {
  const monthly = formatYen(monthlyYen);
  return text(
    `証明書には掛金月額${monthly}しか載っていません。1年間に払った掛金を手で入力してください`,
    `The certificate gives only the monthly contribution of ${monthly}. Enter what you paid in the year by hand`,
  );
}

/** TEG850: 小規模企業共済等掛金払込証明書. */
export function readMutualAid(root: XmlElement): Partial<Proposals> {
  const code = codeAt(root, 'WPB00000');
  const plan = PLANS.find(each => each.code === code);
  if (!plan) {
    throw unreadable('WPB00000', code ? String(code) : '');
  }
  const grossYen =
    yenAt(root, 'WPG00020') + yenAt(root, 'WPH00030') || sumBy(MONTHS, tag => yenAt(root, tag));
  const rebateYen = yenAt(root, 'WPJ00000');
  const netYen = Math.max(0, grossYen - rebateYen);
  const amountYen = yenAt(root, 'WPI00000') || netYen;
  const monthlyYen = yenAt(root, 'WPK00020');
  if (!amountYen && monthlyYen) {
    return {notes: [monthlyOnlyNote(monthlyYen)]};
  }
  const taxYear = requiredYearAt(root, 'WPA00000', 'WPF00000');
  const fields = {...plan, kind: 'mutualAid', taxYear, amountYen} as const;
  return {
    items: amountYen ? [proposeItem([textAt(root, 'WPE00000')], fields)] : [],
    notes: rebateYen > 0 && amountYen !== netYen ? [rebateNote(rebateYen)] : [],
  };
}
