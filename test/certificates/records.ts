import type {InputOf} from '@choba/core/api/collections';
import {type DeductionItem, deductionItemSchema} from '@choba/core/records/deductionItem';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';

type ItemChanges = Partial<InputOf<'deductionItems'>>;

let made = 0;
const typedIn2026 = () => ({id: `typed-${++made}`, taxYear: 2026, source: 'manual'});

const itemLike =
  (usual: ItemChanges) =>
  (amountYen: number, changes: ItemChanges = {}): DeductionItem =>
    deductionItemSchema.parse({...typedIn2026(), ...usual, amountYen, ...changes});

export const aBill = itemLike({
  kind: 'medical',
  payee: '中央病院',
  patient: '佐藤 健太',
  paidDate: '2026-03-10',
});

export const aGift = itemLike({
  kind: 'donation',
  payee: '津市',
  donationKind: 'hometown',
  donationDate: '2026-06-15',
});

export const aPremium = itemLike({kind: 'newGeneral', payee: '見本生命'});

export function aNoticeLine(month: number, yen: number, changes: ItemChanges = {}): DeductionItem {
  return aBill(yen, {paidDate: null, notice: {month, listedYen: yen}, ...changes});
}

/** An adjusted slip for pay of ¥5,000,000, unless `changes` says otherwise. */
export function aSlip(changes: Partial<InputOf<'slips'>> = {}): WithholdingSlip {
  return slipSchema.parse({
    ...typedIn2026(),
    payer: 'みなと商事株式会社',
    grossPayYen: 5_000_000,
    withheldTaxYen: 66_800,
    socialInsuranceYen: 750_000,
    yearEndAdjusted: true,
    ...changes,
  });
}
