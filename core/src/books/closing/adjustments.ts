import {sumBy} from '../../money';
import type {AdjustmentKind, Side} from '../../records/entry';
import type {BusinessShare} from '../../records/yearEnd';
import {text} from '../../text';
import type {YearBooks} from '../books';
import {BUILT_IN_ACCOUNTS, type BuiltInId} from '../builtInAccounts';
import type {Chart} from '../chart';
import {profitOf} from '../statements/profitAndLoss';
import {type AccountBalance, closingIn} from '../statements/trialBalance';
import type {LineTotal} from '../totals';
import {type Draft, type Move, moveOf} from './derivedEntry';
import {familyAccount, familyRows} from './familyDeduction';
import {isHeldAtOpening, type OpeningSource} from './opening';
import {type AssetYear, businessPart} from './register';

/** A year with its balances so far. Each adjustment leaves out what the journal already holds. */
type Unadjusted = YearBooks & {chart: Chart; balances: readonly AccountBalance[]};

function isImported({totals}: Unadjusted, kind: AdjustmentKind): boolean {
  return totals.lines.some(line => line.adjustment === kind);
}

function stockIsBooked(year: Unadjusted, role: BuiltInId, stockSide: Side): boolean {
  return (
    closingIn(year.balances, role) !== 0 ||
    year.totals.lines.some(
      ({adjustment, accountId, side}) =>
        adjustment === 'stock' && side === stockSide && year.chart.get(accountId).role === 'stock',
    )
  );
}

/** Until the closing stock is counted, the opening stock stays on the balance sheet. */
export function stockDrafts(year: Unadjusted): Draft[] {
  const {closingStockYen} = year.yearEnd;
  const openingBooked = stockIsBooked(year, 'openingStock', 'credit');
  const closingBooked = stockIsBooked(year, 'closingStock', 'debit');
  const held = year.balances.filter(({role}) => role === 'stock');
  const opening = (openingBooked ? [] : held).map(({accountId, openingYen}) => ({
    label: BUILT_IN_ACCOUNTS.openingStock.name,
    moves: moveOf(openingYen, {from: accountId, to: 'openingStock'}),
  }));
  if (closingBooked) {
    return opening;
  }
  if (closingStockYen === null) {
    return [];
  }
  const boughtIntoStock = held.map(({accountId, openingYen, closingYen}) => ({
    label: text('棚卸資産に計上した仕入の振替', 'Purchases booked straight to stock'),
    moves: moveOf(closingYen - (openingBooked ? 0 : openingYen), {
      from: accountId,
      to: 'purchases',
    }),
  }));
  const closing = {
    label: BUILT_IN_ACCOUNTS.closingStock.name,
    moves: moveOf(closingStockYen, {from: 'closingStock', to: 'stock'}),
  };
  return [...opening, ...boughtIntoStock, closing];
}

/** The account's business share, unless an imported journal has already split it. */
export function shareToApply(
  {yearEnd, totals}: YearBooks,
  accountId: string,
): BusinessShare | null {
  const share = yearEnd.businessShares.find(each => each.accountId === accountId);
  const isSplit = (line: LineTotal) =>
    line.adjustment === 'homeOffice' && line.accountId === accountId;
  return share && !totals.lines.some(isSplit) ? share : null;
}

export function homeOfficeDrafts(year: Unadjusted): Draft[] {
  const shares = year.yearEnd.businessShares.filter(({accountId}) => shareToApply(year, accountId));
  return shares.map(({accountId, percent}) => {
    const {name} = year.chart.get(accountId);
    const paidYen = year.balances.find(balance => balance.accountId === accountId)?.closingYen ?? 0;
    return {
      label: text(
        `家事按分（${name.ja}、事業${percent}%）`,
        `Private share of ${name.en} (${percent}% business)`,
      ),
      moves: moveOf(paidYen - businessPart(paidYen, percent), {
        from: accountId,
        to: 'ownerDrawings',
      }),
    };
  });
}

function writeDown({asset}: AssetYear, yen: number, expenseId: BuiltInId, percent: number): Move[] {
  const expenseYen = businessPart(yen, percent);
  return [
    [expenseId, expenseYen],
    ['ownerDrawings', yen - expenseYen],
    [asset.accountId, -yen],
  ];
}

export function assetDrafts(
  year: Unadjusted,
  register: readonly AssetYear[],
  opening: OpeningSource,
): Draft[] {
  if (isImported(year, 'depreciation')) {
    return [];
  }
  const chargedByHand = closingIn(year.balances, 'depreciation') !== 0;
  const scrappedByHand = closingIn(year.balances, 'assetRetirement') !== 0;
  return register.flatMap(row => {
    const {name, accountId, broughtIn, retirement} = row.asset;
    const joinedYen = broughtIn && !isHeldAtOpening(row, opening) ? row.openingYen : 0;
    // A sale is 譲渡所得, not business income, so only scrapping touches the profit.
    const scrapped = retirement?.how === 'scrapped';
    const retiredYen = scrapped && scrappedByHand ? 0 : row.retiredYen;
    return [
      {
        label: text(`事業用に受入れ（${name}）`, `Brought into the business: ${name}`),
        moves: moveOf(joinedYen, {from: 'ownerFunds', to: accountId}),
      },
      {
        label: text(`減価償却（${name}）`, `Depreciation: ${name}`),
        moves: writeDown(
          row,
          chargedByHand ? 0 : row.amountYen,
          'depreciation',
          row.businessPercent,
        ),
      },
      {
        label: text(`固定資産の除却・処分（${name}）`, `Retired: ${name}`),
        moves: writeDown(row, retiredYen, 'assetRetirement', scrapped ? row.businessPercent : 0),
      },
    ];
  });
}

/** Comes last, because the white deduction depends on the profit after every other adjustment. */
export function familyDrafts({profile, yearEnd, balances, chart}: Unadjusted): Draft[] {
  const allowed = familyAccount(profile);
  const barred = balances.filter(
    ({role}) => (role === 'familyWages' || role === 'familyDeduction') && role !== allowed,
  );
  const drafts = barred.map(({accountId, closingYen}) => ({
    label: text(
      '必要経費にならない専従者給与等の振替',
      'Family pay that this return cannot deduct',
    ),
    moves: moveOf(closingYen, {from: accountId, to: 'ownerDrawings'}),
  }));
  if (allowed !== 'familyDeduction' || closingIn(balances, allowed) !== 0) {
    return drafts;
  }
  const profitYen = profitOf(balances, chart) + sumBy(barred, balance => balance.closingYen);
  return drafts.concat(
    familyRows(yearEnd.familyWorkers, profile, profitYen).map(({name, deductedYen}) => ({
      label: text(`専従者控除（${name}）`, `Family worker deduction: ${name}`),
      moves: moveOf(deductedYen, {from: 'ownerFunds', to: allowed}),
    })),
  );
}
