import type {Finding} from '../../finding';
import {formatYen} from '../../money';
import type {Place} from '../../place';
import {text} from '../../text';
import {idsInRoles} from '../chart';
import {closingIn} from '../statements/trialBalance';
import type {AdjustedYear} from './adjustYear';

/** The reserve is an expense only if the return shows its working (所得税法 第52条第4項). */
function reserveAdded({balances, chart}: AdjustedYear): Finding[] {
  const addedYen = closingIn(balances, 'reserveAdded');
  const message = text(
    `貸倒引当金繰入${formatYen(addedYen)}を経費にするには計算の明細が必要ですが、帳場では作れません。この取引を削除するか、国税庁の確定申告書等作成コーナーで申告してください`,
    `The ${formatYen(addedYen)} added to the bad-debt reserve is an expense only with its working, which Choba cannot fill in. Delete the entry, or file on the tax agency's own site`,
  );
  const fix: Place = {at: 'journal', filter: {accountIds: idsInRoles(chart, ['reserveAdded'])}};
  return addedYen > 0 ? [{id: 'reserveAdded', severity: 'blocking', message, fix}] : [];
}

/** One year's reserve is the next year's income, all of it (所得税法 第52条第3項). */
function reserveKept({balances, chart}: AdjustedYear): Finding[] {
  const keptYen =
    closingIn(balances, 'badDebtReserve') - Math.max(0, closingIn(balances, 'reserveAdded'));
  const message = text(
    `前年の貸倒引当金${formatYen(keptYen)}が残っています。今年の収入になるので、「貸倒引当金」から「貸倒引当金戻入」へ振り替えてください`,
    `${formatYen(keptYen)} of last year's bad-debt reserve is still there. It is this year's income, so move it from “Bad-debt reserve” to “Reserve released”`,
  );
  const fix: Place = {at: 'journal', filter: {accountIds: idsInRoles(chart, ['badDebtReserve'])}};
  return keptYen > 0 ? [{id: 'reserveKept', severity: 'blocking', message, fix}] : [];
}

/** Choba does not fill in the working of 貸倒引当金. */
export function reserveFindings(year: AdjustedYear): Finding[] {
  return [...reserveAdded(year), ...reserveKept(year)];
}
