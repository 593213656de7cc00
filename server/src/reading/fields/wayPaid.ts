import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {TextLayer} from '../text/textLayer';
import {amountsIn} from './amounts';
import {tenderedLessChange} from './sums';

type Way = ReceiptReading['paidBy'];

/** iD and QUICPay are charged to a card. */
const NAMES: [Way, RegExp][] = [
  ['card', /クレ[ジシ]|^カード|信[用販]|visa|master|jcb|amex|credit|quicpay|^iD/i],
  ['emoney', /交通系|電子|マネー|suica|pasmo|icoca|kitaca|nimoca|waon|nanaco|edy|paypay/i],
  ['cash', /現金|cash/i],
];
/** A chip's application number, or payment in one instalment. */
const CARD_SLIP = /A0{6}|一括/;

function wayNamedIn(labels: string[]): Way {
  return NAMES.find(([, name]) => labels.some(label => name.test(label)))?.[0] ?? null;
}

/** By the words beside the total where it is repeated, by a card slip, or by the change. */
export async function readWayPaid(layer: TextLayer, total: number | null): Promise<Way> {
  const texts = layer.rows.map(({text}) => text);
  const amounts = amountsIn(texts);
  const payments = amounts.filter(({yen, role}) => yen === total && role !== 'unrelated');
  const gaveChange = tenderedLessChange(amounts).some(
    ({tenderedYen, paidYen}) => paidYen === total && tenderedYen > total,
  );
  const way =
    wayNamedIn(payments.map(({label}) => label)) ??
    (gaveChange ? 'cash' : texts.some(text => CARD_SLIP.test(text)) ? 'card' : null);
  // クレジット is all kana, so the first reading leaves its row bare.
  const last = payments.slice(1).findLast(({role}) => ['plain', 'payment', 'total'].includes(role));
  const label = last?.role === 'total' ? [] : layer.rows[last?.row ?? -1]?.lines.slice(0, -1);
  return way ?? wayNamedIn((await layer.readKana(label ?? [])).map(({text}) => text));
}
