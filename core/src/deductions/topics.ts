import type {ItemKind} from '../records/deductionItem';
import type {DocumentKind} from '../records/document';

/** How deductions are grouped for the user: one card each. */
export const ITEM_TOPICS = ['medical', 'selfMedication', 'donation', 'premiums'] as const;
export type ItemTopic = (typeof ITEM_TOPICS)[number];

export const TOPICS = ['withholding', ...ITEM_TOPICS] as const;
export type Topic = (typeof TOPICS)[number];

export function topicOf(kind: ItemKind): ItemTopic {
  return ITEM_TOPICS.find(topic => topic === kind) ?? 'premiums';
}

export const PAPER_KINDS: Record<Topic, DocumentKind> = {
  withholding: 'withholdingSlip',
  medical: 'medical',
  selfMedication: 'selfMedication',
  donation: 'donationCert',
  premiums: 'premiumCert',
};
