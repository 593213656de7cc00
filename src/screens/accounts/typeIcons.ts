export const TYPE_ICONS = {
  bank: 'bank',
  card: 'credit-card-outline',
  emoney: 'contactless-payment-circle-outline',
  journal: 'book-open-variant',
} as const;
