import {type Chart, idsInRoles} from '../../books/chart';
import {plainWording, wordingPattern as says} from '../../imports/wording';
import {groupBy} from '../../lists';
import {sumBy} from '../../money';
import type {Scheme} from '../../records/deductionItem';
import {byDateAndId, type JournalEntry, netDebit} from '../../records/entry';
import {remembering} from '../../remembering';

export type Paid = Scheme | 'incomeTax';

/** A refund is negative. */
export type BookedPayment = {paid: Paid; entry: JournalEntry; amountYen: number};
export type BookedPayments = ReadonlyMap<Paid, readonly BookedPayment[]>;

/** The federation of pension funds (国民年金基金連合会) is who collects iDeCo. */
// prettier-ignore
const WORDINGS: readonly [Paid, RegExp][] = [
  ['nationalPension', says(/(国民年金|コクミン ?ネンキン)(?! ?(基金|キキン))|年金(機構|局)|ネンキン(キコウ|キョク)/)],
  ['pensionFund', says(/(国民年金|コクミン ?ネンキン) ?(基金|キキン)(?! ?(連合|レン))/)],
  ['nationalHealth', says(/健康保険|ケンコウホケン|コクミンケンコウ|国保|コクホ(?![ウー])/)],
  ['longTermCare', says(/介護保険|カイゴホケン/)],
  ['elderlyHealth', says(/後期高齢|コウキコウレイ/)],
  ['smallBusiness', says(/小規模(企業|共済)(?!共済等)|ショウキボ/)],
  ['ideco', says(/\bideco|イデコ|確定拠出|カクテイキョシュツ|基金連合|キキンレン/)],
  ['incomeTax', says(/所得税|ショトクゼイ|予定納税|ヨテイノウゼイ/)],
];

/** Penalties, benefits, other people's tax, private policies, and a former employer's scheme. */
const SOMETHING_ELSE = says(
  /延滞|エンタイ|加算|カサン|修正|源泉|ゲンセン|療養|リョウヨウ|病院|診療|手数料|テスウリョウ/,
  /生命|セイメイ|任意継続|ニンケイ|協会|キョウカイ/,
);
const REFUND = says(/還付|カンプ|返金|ヘンキン/);

/** Wording that names two things is one sum for both, which cannot be split. */
const read = remembering((words: string): {paid: Paid; refund: boolean} | null => {
  const wording = plainWording(words);
  const [first, second] = WORDINGS.filter(([, pattern]) => pattern.test(wording));
  return first && !second && !SOMETHING_ELSE.test(wording)
    ? {paid: first[0], refund: REFUND.test(wording)}
    : null;
});

/** The owner's own premiums and income tax among a year's private spending, oldest first. */
export function bookedPayments(
  entries: readonly JournalEntry[],
  chart: Chart,
  taxYear: number,
): BookedPayments {
  const drawings = new Set(idsInRoles(chart, ['ownerDrawings']));
  const owners = new Set(idsInRoles(chart, ['ownerDrawings', 'ownerFunds']));
  const payments = entries
    .filter(
      entry =>
        entry.taxYear === taxYear &&
        entry.status === 'confirmed' &&
        entry.lines.some(line => owners.has(line.accountId)),
    )
    .flatMap((entry): BookedPayment[] => {
      const said = read(`${entry.description} ${entry.counterparty}`);
      const accounts = said?.refund ? owners : drawings;
      const amountYen = sumBy(entry.lines, line =>
        accounts.has(line.accountId) ? netDebit(line) : 0,
      );
      return said && (said.refund ? amountYen < 0 : amountYen > 0)
        ? [{paid: said.paid, entry, amountYen}]
        : [];
    })
    .sort((a, b) => byDateAndId(a.entry, b.entry));
  return groupBy(payments, payment => payment.paid);
}
