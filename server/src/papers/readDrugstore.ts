import {claimOf, type PaperReading} from '@choba/core/documents/paperReading';
import {text} from '@choba/core/text';
import {readReceipt} from '../reading/readReceipt';
import type {TextLayer} from '../reading/text/textLayer';
import {LINES_DO_NOT_ADD_UP, readGoods} from './goods/readGoods';
import {itemReading, type Origin} from './itemReading';

const NONE_MARKED = text(
  'どれが対象の医薬品か読み取れませんでした。レシートで★などの印がついた品目にチェックを付けるか、その合計（税込）を入力してください',
  'Choba could not tell which items qualify. Tick those that the receipt marks with a ★ or the like, or enter their total with tax',
);
const CHECK_MARKS = text(
  '印のついた品目だけを税込で数えました。もれがないかレシートと見比べてください',
  'Only the marked items were counted, with tax. Compare them with the receipt in case one was missed',
);

/** A drugstore's receipt for self-medication, of which only the marked lines count. */
export async function readDrugstore(layer: TextLayer, origin: Origin): Promise<PaperReading> {
  const receipt = await readReceipt(layer, origin.today);
  const {goods, addsUp, marksAreSure} = await readGoods(layer, receipt.total);
  const claim = claimOf(goods.filter(({marked}) => marked));
  return itemReading(origin, {
    kind: 'selfMedication',
    payee: receipt.vendor,
    paidDate: receipt.date,
    ...claim,
    goods,
    notes: [
      ...(marksAreSure ? [] : [claim.amountYen ? CHECK_MARKS : NONE_MARKED]),
      ...(addsUp ? [] : [LINES_DO_NOT_ADD_UP]),
    ],
    doubts: {
      payee: receipt.unsure.includes('vendor'),
      paidDate: receipt.unsure.includes('date'),
      amountYen: !(addsUp && marksAreSure),
    },
  });
}
