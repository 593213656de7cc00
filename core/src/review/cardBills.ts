import type {Account} from '../books/chart';
import {text} from '../text';
import {dismissing} from './decision';
import {isWaiting, type Leg} from './legs';
import {confirmSuggested, type Line} from './lines';
import {type Pair, pairOf, type Search} from './search';

// Most card statements leave repayments out, so the bank's line has to reach the card by itself.

/** Points a bank's card bill at the card that it pays. Any other line comes back as it was. */
type BillAddresser = (line: Line) => Line;

const WHICH_CARD = text(
  'カード代金の支払いです。どのカードか選んでください。帳簿にないカードなら「プライベート」です',
  'A card bill. Choose its card, or mark it private if that card is not in your books',
);

const leavesBank = ({via, direction}: Line) => via === 'bank' && direction === 'out';

function toCard(line: Line, {id, name}: Account, sure: boolean): Line {
  const reason = sure
    ? text(
        `「${name.ja}」の代金の支払いです。経費になるのはカードで買ったときです`,
        `The bill for ${name.en}. The expenses are the purchases on the card`,
      )
    : text(
        `「${name.ja}」の代金か確かめてください。帳簿にないカードなら「プライベート」です`,
        `Check that this pays ${name.en}. A card that is not in your books is private`,
      );
  return {...line, posting: {accountId: id, taxRate: 'outOfScope'}, sure, reason};
}

/** Knows a card by its name or by the bills that went to it before, or else as the only one. */
export function billAddresser(
  lines: readonly Line[],
  typed: readonly Leg[],
  {chart, reader, isFree}: Search,
): BillAddresser {
  const cards = chart.accounts.filter(
    card => card.role === 'card' && !card.builtIn && !card.archived,
  );
  const paidBefore = new Set(
    lines.filter(leavesBank).map(({likeKey, posting}) => `${posting?.accountId} ${likeKey}`),
  );
  const chargesBuiltIn = (leg: Leg) => leg.accountId === 'card' && leg.direction === 'out';
  const usesBuiltIn = typed.some(chargesBuiltIn) || lines.some(chargesBuiltIn);
  // An unmatched repayment on the card's own statement has paid it off, and the bill must not again.
  const repaid = new Set(
    lines
      .filter(line => line.direction === 'in' && line.posting?.accountId === 'card' && isFree(line))
      .map(line => `${line.accountId} ${line.amountYen}`),
  );
  const unlessRepaid = (line: Line, card: Account, sure: boolean) =>
    repaid.has(`${card.id} ${line.amountYen}`) ? line : toCard(line, card, sure);

  return line => {
    if (cards.length === 0 || !leavesBank(line) || line.posting?.accountId !== 'card') {
      return line;
    }
    const known = cards.filter(
      ({id, name}) =>
        paidBefore.has(`${id} ${line.likeKey}`) || line.payees.includes(reader.payeeKey(name.ja)),
    );
    if (known.length === 1) {
      return unlessRepaid(line, known[0]!, true);
    }
    return cards.length === 1 && !usesBuiltIn
      ? unlessRepaid(line, cards[0]!, false)
      : {...line, sure: false, reason: WHICH_CARD};
  };
}

/** Bills that were confirmed before their card was in the books, or from the Journal. */
export function findLoneCardBills(
  lines: readonly Line[],
  address: BillAddresser,
  search: Search,
): Pair[] {
  return lines.flatMap(line => {
    const moved = isWaiting(line) || !search.isFree(line) ? line : address(line);
    if (moved.posting === line.posting || search.isRuledOut('cardBill', line, '')) {
      return [];
    }
    search.take(line);
    const {name} = search.chart.get(moved.posting!.accountId);
    return pairOf({
      kind: 'cardBill',
      rows: [line],
      sure: moved.sure,
      outcome: text(
        `「${name.ja}」の代金として記帳し、その未払い残高を減らします`,
        `Pays off what you owe on ${name.en}`,
      ),
      accept: confirmSuggested([moved]),
      reject: dismissing('cardBill', line.entry, ''),
    });
  });
}
