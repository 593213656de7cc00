import type {Finding} from '../../finding';
import {formatYen} from '../../money';
import type {Place} from '../../place';
import {type Text, text} from '../../text';
import {idsInRoles} from '../chart';
import {closingIn} from '../statements/trialBalance';
import type {AdjustedYear} from './adjustYear';

const DETAILS: Place = {at: 'yearEnd', step: 'details'};

/** Above any bank charge, and below nearly any adviser's bill. */
const ADVISER_FROM_YEN = 10_000;
const ADVISER_ACCOUNT = /税理士|弁護士|会計士|顧問|支払報酬/;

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

type PayeeList = {
  answer: 'paidPrivateLender' | 'paidAdviser';
  name: Text;
  /** Asked while there is no answer and the books suggest that the list is needed. */
  question: Text;
  seemsNeeded(year: AdjustedYear): boolean;
};

const PAYEE_LISTS: readonly PayeeList[] = [
  {
    answer: 'paidPrivateLender',
    name: text('「利子割引料の内訳」', 'list of private lenders (利子割引料の内訳)'),
    question: text(
      '利息の支払いがあります。金融機関以外への支払いは決算書に内訳が必要なので、支払先について答えてください',
      'You paid interest. The statement lists lenders other than banks, so say whether you have one',
    ),
    seemsNeeded: ({balances}) => closingIn(balances, 'interest') > 0,
  },
  {
    answer: 'paidAdviser',
    name: text(
      '「税理士・弁護士等の報酬・料金の内訳」',
      'list of advisers (税理士・弁護士等の報酬・料金の内訳)',
    ),
    question: text(
      '税理士や弁護士への報酬は決算書に内訳が必要です。手数料などに含まれているか答えてください',
      'The statement lists fees to a tax accountant or lawyer, so say whether you paid any',
    ),
    seemsNeeded: ({totals, chart}) =>
      totals.lines.some(({accountId, largestYen}) => {
        const {role, name} = chart.get(accountId);
        return (role === 'fees' && largestYen >= ADVISER_FROM_YEN) || ADVISER_ACCOUNT.test(name.ja);
      }),
  },
];

function emptyList(year: AdjustedYear, list: PayeeList): Finding[] {
  const {answer: id, name} = list;
  const needed = year.yearEnd[id];
  if (needed) {
    const message = text(
      `決算書の${name.ja}は空欄になります。税額には影響しません。紙で出すときは手書きし、e-Taxでは支払先の住所・氏名と金額を「特記事項」に書いてください`,
      `The statement's ${name.en} is left empty, which changes no figure. On paper, fill it in by hand. For e-Tax, put each name, address and amount under Remarks`,
    );
    return [{id, severity: 'warning', message, fix: DETAILS}];
  }
  return needed === null && year.profile.mode === 'business' && list.seemsNeeded(year)
    ? [{id, severity: 'notice', message: list.question, fix: DETAILS}]
    : [];
}

/** The parts of a statement that these books call for and Choba does not produce. */
export function unfilledParts(year: AdjustedYear): Finding[] {
  return [
    ...reserveAdded(year),
    ...reserveKept(year),
    ...PAYEE_LISTS.flatMap(list => emptyList(year, list)),
  ];
}
