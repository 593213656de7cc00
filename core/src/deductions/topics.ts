import type {DeductionItem, ItemKind} from '../records/deductionItem';
import type {PaperKind} from '../records/document';
import type {WithholdingSlip} from '../records/slip';

/** How deductions are grouped for the user: one card each. */
export const ITEM_TOPICS = ['medical', 'selfMedication', 'donation', 'premiums'] as const;
export type ItemTopic = (typeof ITEM_TOPICS)[number];

export const TOPICS = ['withholding', ...ITEM_TOPICS] as const;
export type Topic = (typeof TOPICS)[number];

export const PAPER_KINDS: Record<Topic, PaperKind> = {
  withholding: 'withholdingSlip',
  medical: 'medical',
  selfMedication: 'selfMedication',
  donation: 'donationCert',
  premiums: 'premiumCert',
};

export type SlipOrItem = DeductionItem | WithholdingSlip;

export function topicOf(kind: ItemKind): ItemTopic {
  return ITEM_TOPICS.find(topic => topic === kind) ?? 'premiums';
}

export function topicOfRecord(record: SlipOrItem): Topic {
  return 'payer' in record ? 'withholding' : topicOf(record.kind);
}

export function amountOf(record: SlipOrItem): number {
  return 'payer' in record ? record.grossPayYen : record.amountYen;
}

export function collectionOf(record: SlipOrItem): 'slips' | 'deductionItems' {
  return 'payer' in record ? 'slips' : 'deductionItems';
}

/** The kind that a card's blank form starts on. */
export function firstKindOf(topic: ItemTopic): ItemKind {
  return topic === 'premiums' ? 'socialInsurance' : topic;
}
