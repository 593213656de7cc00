import {endOfMonth, type IsoDate} from '../../dates';
import {shortDate, shortMonthName} from '../../dateWords';
import type {Finding} from '../../finding';
import {sortBy} from '../../lists';
import {formatYen, sumBy} from '../../money';
import type {Place} from '../../place';
import {isAssetAccount} from '../../records/asset';
import {ASSET_FROM_YEN} from '../../tax/depreciation';
import {commaList, headed, text} from '../../text';
import {periodOf} from '../books';
import {idsInRoles, isCarried} from '../chart';
import type {Receivables} from '../receivables';
import {MONTHS} from '../statements/months';
import type {AdjustedYear} from './adjustYear';

const journalOf = (accountId: string): Place => ({
  at: 'journal',
  filter: {accountIds: [accountId]},
});

function negativeCash({balances, totals, chart, opening}: AdjustedYear): Finding[] {
  return balances
    .filter(({role}) => role === 'cash')
    .flatMap(({accountId, openingYen}): Finding[] => {
      // An imported opening balance is an entry, so it is among the days.
      let heldYen = opening === 'imported' ? 0 : openingYen;
      const days = totals.cashDays.filter(day => day.accountId === accountId);
      const short = sortBy(days, day => day.date).find(day => (heldYen += day.netDebitYen) < 0);
      if (!short) {
        return [];
      }
      const {name} = chart.get(accountId);
      const when = shortDate(short.date);
      const message = text(
        `${when.ja}に${name.ja}の残高が${formatYen(heldYen)}になります。引き出しの記録もれか、個人のお金で払ったものがないか確認してください`,
        `${name.en} falls to ${formatYen(heldYen)} on ${when.en}. Look for a missing withdrawal, or something paid with private money`,
      );
      const fix: Place = {at: 'journal', filter: {accountIds: [accountId], to: short.date}};
      return [{id: `negativeCash:${accountId}`, severity: 'warning', message, fix}];
    });
}

const IDLE_CASH_YEN = 300_000;

/** A bank's withdrawals are suggested as cash, also those that were for living. */
function idleCash({balances}: AdjustedYear): Finding[] {
  return balances
    .filter(
      ({role, debitYen, openingYen, closingYen}) =>
        role === 'cash' && closingYen - openingYen > Math.max(IDLE_CASH_YEN, debitYen / 2),
    )
    .map(({accountId, closingYen}) => ({
      id: `idleCash:${accountId}`,
      severity: 'warning',
      message: text(
        `帳簿では、年末に事業用の現金が${formatYen(closingYen)}残っています。生活費に使った分は「私用」で記録してください`,
        `The books end the year with ${formatYen(closingYen)} of business cash. Record what went on living costs as Private`,
      ),
      fix: journalOf(accountId),
    }));
}

function negativeBalances({balances, chart}: AdjustedYear): Finding[] {
  return balances
    .filter(({role, closingYen}) => closingYen < 0 && role !== 'cash' && !isAssetAccount(role))
    .filter(({accountId}) => isCarried(chart.get(accountId)))
    .map(({accountId, closingYen}) => {
      const {name} = chart.get(accountId);
      return {
        id: `negativeBalance:${accountId}`,
        severity: 'warning',
        message: text(
          `${name.ja}の年末残高が${formatYen(closingYen)}です。期首残高や記録のもれを確認してください`,
          `${name.en} ends the year at ${formatYen(closingYen)}. Check its opening balance and look for missing entries`,
        ),
        fix: journalOf(accountId),
      };
    });
}

function unsortedReceipts({balances}: AdjustedYear): Finding[] {
  return balances
    .filter(({role, closingYen}) => role === 'suspenseReceived' && closingYen > 0)
    .map(({accountId, closingYen}) => ({
      id: `unsorted:${accountId}`,
      severity: 'warning',
      message: text(
        `内容の分からない入金が${formatYen(closingYen)}残っています。売上でないか確認してください`,
        `${formatYen(closingYen)} of receipts is still unsorted. Check whether it is sales`,
      ),
      fix: journalOf(accountId),
    }));
}

function emptyMonths({totals, yearEnd, taxYear}: AdjustedYear, today: IsoDate): Finding[] {
  const {from, to} = periodOf(yearEnd);
  const booked = new Set(totals.lines.map(line => (line.adjustment ? null : line.month)));
  const empty = MONTHS.filter(month => {
    const end = endOfMonth(taxYear, month);
    return !booked.has(month) && end >= from && end <= to && end < today;
  });
  const message = text(
    `${empty.join('、')}月の記録がありません。記録もれがないか確認してください`,
    `Nothing is booked in ${empty.map(month => shortMonthName(month).en).join(', ')}. Check that no records are missing`,
  );
  const fix: Place = {at: 'journal', filter: {month: empty[0]}};
  return empty.length > 0 ? [{id: 'emptyMonths', severity: 'warning', message, fix}] : [];
}

function costlyItems({totals, chart}: AdjustedYear): Finding[] {
  const accountIds = idsInRoles(chart, ['supplies', 'misc']);
  const found = totals.lines.some(
    ({accountId, side, largestYen, adjustment}) =>
      largestYen >= ASSET_FROM_YEN &&
      side === 'debit' &&
      !adjustment &&
      accountIds.includes(accountId),
  );
  const message = text(
    '10万円以上の買い物が消耗品費か雑費になっています。1つで10万円以上のものは固定資産に登録します',
    'A purchase of ¥100,000 or more is booked as supplies or miscellaneous. A single item of that cost is a fixed asset',
  );
  const fix: Place = {at: 'journal', filter: {accountIds, minYen: ASSET_FROM_YEN}};
  return found ? [{id: 'costlyItem', severity: 'warning', message, fix}] : [];
}

function openingDiffers({lastClosing, balances, chart}: AdjustedYear): Finding[] {
  const differing = chart.accounts.filter(account => {
    const closedYen = lastClosing?.find(({accountId}) => accountId === account.id)?.amountYen ?? 0;
    const openedYen = balances.find(({accountId}) => accountId === account.id)?.openingYen ?? 0;
    return lastClosing && isCarried(account) && closedYen !== openedYen;
  });
  const message = headed(
    text('期首残高が前年の期末残高と違います', 'These open differently from how last year closed'),
    commaList(differing.map(({name}) => name)),
  );
  const fix: Place = {at: 'yearEnd', step: 'opening'};
  return differing.length > 0 ? [{id: 'openingDiffers', severity: 'warning', message, fix}] : [];
}

function lastYearsWithholding({clients}: Receivables): Finding[] {
  const movedYen = sumBy(clients, client => client.withheldMovedYen);
  const message = text(
    `源泉徴収税額は売上の年の申告に載せます。年をまたぐ入金があるため、申告する額は帳簿の残高と${formatYen(Math.abs(movedYen))}違います`,
    `Tax withheld goes on the return for the year of the sale. Some was booked with a deposit in another year, so the return differs from the books by ${formatYen(Math.abs(movedYen))}`,
  );
  const fix = journalOf('withheldTax');
  return movedYen ? [{id: 'withheldMoved', severity: 'notice', message, fix}] : [];
}

/** Likely mistakes in the journal. Side work keeps no balances and need not earn every month. */
export function bookFindings(
  year: AdjustedYear,
  receivables: Receivables,
  today: IsoDate,
): Finding[] {
  const ofBusiness =
    year.profile.mode === 'business'
      ? [
          ...negativeCash(year),
          ...idleCash(year),
          ...negativeBalances(year),
          ...emptyMonths(year, today),
        ]
      : [];
  return [
    ...openingDiffers(year),
    ...ofBusiness,
    ...unsortedReceipts(year),
    ...costlyItems(year),
    ...lastYearsWithholding(receivables),
  ];
}
