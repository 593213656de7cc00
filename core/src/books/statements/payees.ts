import {groupBy, sortBy} from '../../lists';
import {sumBy} from '../../money';
import type {PartyDetails} from '../../records/yearEnd';
import type {BuiltInId} from '../builtInAccounts';
import type {AdjustedYear} from '../closing/adjustYear';
import {spread} from '../spread';
import {FEE_ROLES} from '../totals';
import {partyKeysOf, rowsByParty, totalsIn} from './parties';

export type PayeeRow = PartyDetails & {
  paidYen: number;
  /** After any private share. */
  expenseYen: number;
  /** Whether the statement's list takes it. */
  listed: boolean;
};

// Both are matched against a `partyKey`. Banks write no small kana.
const ADVISER =
  /税理士|弁護士|会計士|弁理士|書士|労務士|社労士|(会計|法律|税務)事務所|ゼイリシ|ベンゴシ|カイケイ(シ|ジム)|ホウリツジム|(シホウ|セイ)シ[ヨョ]シ/;
const INSTITUTION =
  /銀行|金庫|信金|信組|公庫|組合|農協|漁協|労金|中金|保証協会|保険|生命|信販|リース|カード|クレジ[ツッ]ト|フ[アァ]イナンス|ロ[ー-]ン|返済|利息|ギンコウ|キンコ|シンキン|キン[ユュ]ウ|ヘンサイ|リソク|bank/;

/** Each account's expense is spread over those who were paid from it. */
function payeesIn(
  year: AdjustedYear,
  roles: readonly BuiltInId[],
  isListed: (party: PartyDetails, accountIds: string[]) => boolean,
): PayeeRow[] {
  const paid = groupBy(
    sortBy(totalsIn(year, ...roles), total => total.counterparty),
    total => total.accountId,
  );
  const parts = year.balances.flatMap(({accountId, closingYen}) =>
    spread(closingYen, paid.get(accountId) ?? [], total => total.netDebitYen).map(
      ([{counterparty, netDebitYen}, expenseYen]) => ({
        counterparty,
        accountId,
        netDebitYen,
        expenseYen,
      }),
    ),
  );
  return rowsByParty(
    year,
    parts,
    (details, own) => ({
      paidYen: sumBy(own, part => part.netDebitYen),
      expenseYen: sumBy(own, part => part.expenseYen),
      listed: isListed(
        details,
        own.map(part => part.accountId),
      ),
      ...details,
    }),
    row => row.paidYen,
  );
}

/** 地代家賃の内訳 */
export function landlordRows(year: AdjustedYear): PayeeRow[] {
  return payeesIn(year, ['rent'], () => true);
}

/** Everyone who was paid interest. 利子割引料の内訳 lists all but the financial institutions. */
export function lenderRows(year: AdjustedYear): PayeeRow[] {
  return payeesIn(
    year,
    ['interest'],
    ({name, privateLender}) =>
      name !== '' && (privateLender ?? !INSTITUTION.test(partyKeysOf(year)(name))),
  ).filter(row => row.paidYen > 0);
}

/** A year's fees below this are nobody's adviser unless the name says so. */
const ADVISER_FROM_YEN = 5000;
const LIKELY_ADVISERS = 30;

/** Those whom 税理士・弁護士等の報酬・料金の内訳 lists, and the largest others for the user to tick. */
export function feePayeeRows(year: AdjustedYear): PayeeRow[] {
  const isAdviser = ({name, adviser}: PartyDetails, accountIds: string[]) =>
    name !== '' &&
    (adviser ??
      (ADVISER.test(partyKeysOf(year)(name)) ||
        accountIds.some(id => ADVISER.test(year.chart.get(id).name.ja))));
  return payeesIn(year, FEE_ROLES, isAdviser)
    .filter(row => row.paidYen > 0)
    .filter(
      ({listed, adviser, paidYen}, place) =>
        listed || adviser === false || (place < LIKELY_ADVISERS && paidYen >= ADVISER_FROM_YEN),
    );
}
