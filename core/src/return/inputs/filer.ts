import {z} from 'zod';
import {searchKey, type Text, text} from '../../text';
import {calendarDate, rule, words} from '../../validation';
import {digits, SEPARATORS} from './digits';

/** e-Tax takes a number in three parts. Typed as one, it is cut where most numbers are. */
function inThreeParts(typed: string): string {
  const parts = typed.normalize('NFKC').split(SEPARATORS).filter(Boolean);
  return parts.length === 3
    ? parts.join('-')
    : parts.join('').replace(/^(0[36]|\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}

const phone = z
  .string()
  .overwrite(inThreeParts)
  .refine(
    typed => /^(?=.{12,13}$)0\d{1,4}-\d{1,4}-\d{3,4}$/.test(typed),
    rule(text('090-1234-5678 のように入力してください', 'Enter a number such as 090-1234-5678')),
  );

const kana = words(59)
  .overwrite(typed => typed.split(/\s+/).map(searchKey).join(' '))
  .refine(
    typed => /^[ァ-ヺー・ ]+$/.test(typed),
    rule(text('カタカナかひらがなで入力してください', 'Enter it in katakana or hiragana')),
  );

export const filerSchema = z.object({
  /** In katakana, with a half-width space between the names. */
  kana,
  birthDate: calendarDate,
  postcode: digits(
    /^\d{7}$/,
    text('7桁の郵便番号を入力してください', 'Enter the 7-digit postcode'),
  ),
  address: words(100).min(1),
  /** Where the filer lived on the 1 January after the tax year. Empty if at `address`. */
  newYearAddress: words(100).default(''),
  phone,
  occupation: words(20).min(1),
  /** 屋号 */
  tradeName: words(30).default(''),
  /** 事業所所在地. Empty for someone who works from home. */
  businessAddress: words(100).default(''),
  /** 世帯主, whom the forms name up to 2025. Empty if it is the filer. */
  householder: words(30).default(''),
  relationToHouseholder: words(5).default(''),
  /** 利用者識別番号. Only e-filing needs it. */
  eTaxId: digits(
    /^(\d{16})?$/,
    text('16桁の数字で入力してください', 'Enter the 16 digits'),
  ).default(''),
});
export type FilerDetails = z.infer<typeof filerSchema>;

export const LAST_YEAR_WITH_HOUSEHOLDER = 2025;

export const refundAccountSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bank'),
    /** Both names as typed, usually with their ending: みずほ銀行, 荻窪支店. */
    bankName: words(15).min(1),
    branchName: words(15).min(1),
    /** 普通, 当座, 貯蓄 */
    accountType: z.enum(['ordinary', 'current', 'savings']),
    number: digits(/^\d{1,7}$/, text('7桁までの数字で入力してください', 'Enter up to 7 digits')),
  }),
  z.object({
    kind: z.literal('postBank'),
    /** 記号 */
    symbol: digits(/^\d{5}$/, text('5桁の数字で入力してください', 'Enter the 5 digits')),
    number: digits(/^\d{2,8}$/, text('2〜8桁の数字で入力してください', 'Enter 2 to 8 digits')),
  }),
  /** 公金受取口座: the account already registered under the filer's My Number. */
  z.object({kind: z.literal('registered')}),
]);
export type RefundAccount = z.infer<typeof refundAccountSchema>;

export const PAYMENT_METHODS = [
  'directDebit',
  'onlineBanking',
  'card',
  'paymentApp',
  'convenienceStore',
  'counter',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, Text> = {
  directDebit: text('口座振替（振替納税）', 'Direct debit'),
  onlineBanking: text('ダイレクト納付・ネットバンキング', 'e-Tax direct or online banking'),
  card: text('クレジットカード', 'Credit card'),
  paymentApp: text('スマホ決済アプリ', 'Payment app'),
  convenienceStore: text('コンビニ', 'Convenience store'),
  counter: text('金融機関・税務署の窓口', 'Bank or tax office counter'),
};
