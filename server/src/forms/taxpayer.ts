import type {IsoDate} from '@choba/core/dates';

/** Wrapped, so that it cannot be printed by mistake: only e-Tax data carries the digits. */
export type MyNumber = {digits: string};

export const BANK_KINDS = {1: '銀行', 2: '金庫', 3: '組合', 4: '農協', 5: '漁協'} as const;
export const BRANCH_KINDS = {1: '本店', 2: '支店', 3: '本所', 4: '支所', 5: '出張所'} as const;
export const DEPOSIT_KINDS = {1: '普通', 2: '当座', 3: '納税準備', 6: '貯蓄'} as const;

/** 還付される税金の受取場所. Names leave off the word that their kind stands for. */
export type RefundAccount =
  | {
      to: 'bank';
      bank: string;
      bankKind: keyof typeof BANK_KINDS | null;
      branch: string;
      branchKind: keyof typeof BRANCH_KINDS | null;
      depositKind: keyof typeof DEPOSIT_KINDS;
      number: string;
    }
  /** ゆうちょ銀行, by 記号 and 番号. */
  | {to: 'postBank'; symbol: string; number: string}
  /** 公金受取口座, which each return asks for with a tick of its own. */
  | {to: 'registered'};

/** Whose return it is. What is not yet known is empty, so that a draft can still be drawn. */
export type Taxpayer = {
  name: string;
  kana: string;
  birthDate: IsoDate | null;
  myNumber: MyNumber | null;
  /** 利用者識別番号 */
  etaxId: string;
  /** Its name leaves off 税務署. */
  office: {code: string; name: string} | null;
  /** As 100-0013. */
  postcode: string;
  address: string;
  /** On 1 January of the next year. */
  newYearAddress: string;
  /** As 03-1234-5678. */
  phone: string;
  occupation: string;
  /** 屋号 */
  tradeName: string;
  /** 世帯主, and what the taxpayer is to them. */
  householder: {name: string; relation: string} | null;
  refundAccount: RefundAccount | null;
};
