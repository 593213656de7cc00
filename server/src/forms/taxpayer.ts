import type {IsoDate} from '@choba/core/dates';
import {
  LAST_YEAR_WITH_HOUSEHOLDER,
  type RefundAccount as TypedAccount,
} from '@choba/core/return/inputs/filer';
import {FILER_ID} from '@choba/core/return/myNumber';
import type {WorkedReturn} from '@choba/core/return/worked';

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
  /** 事業所所在地. Empty for someone who works from home. */
  businessAddress: string;
  /** 世帯主, and what the taxpayer is to them. */
  householder: {name: string; relation: string} | null;
  refundAccount: RefundAccount | null;
};

/** By each person's id. */
export type MyNumbers = ReadonlyMap<string, MyNumber>;

/** みずほ銀行 as みずほ and the code of 銀行. A name with no such ending stays whole. */
function withoutEnding<Kind extends number>(
  name: string,
  endings: Record<Kind, string>,
): [name: string, kind: Kind | null] {
  const found = Object.entries<string>(endings).find(
    ([, ending]) => name !== ending && name.endsWith(ending),
  );
  return found ? [name.slice(0, -found[1].length), Number(found[0]) as Kind] : [name, null];
}

function refundAccountOf(account: TypedAccount): RefundAccount {
  switch (account.kind) {
    case 'bank': {
      const [bank, bankKind] = withoutEnding(account.bankName, BANK_KINDS);
      const [branch, branchKind] = withoutEnding(account.branchName, BRANCH_KINDS);
      const depositKind = ({ordinary: 1, current: 2, savings: 6} as const)[account.accountType];
      return {to: 'bank', bank, bankKind, branch, branchKind, depositKind, number: account.number};
    }
    case 'postBank':
      return {to: 'postBank', symbol: account.symbol, number: account.number};
    case 'registered':
      return {to: 'registered'};
  }
}

/** The account is given only on a return whose `balanceYen` is a refund. */
export function taxpayerOf(
  {particulars, record, taxYear}: WorkedReturn,
  myNumbers: MyNumbers,
  balanceYen: number,
): Taxpayer {
  const {fullName, filer, taxOffice} = particulars;
  const householder = filer?.householder
    ? {name: filer.householder, relation: filer.relationToHouseholder}
    : {name: fullName, relation: '本人'};
  return {
    name: fullName,
    kana: filer?.kana ?? '',
    birthDate: filer?.birthDate ?? null,
    myNumber: myNumbers.get(FILER_ID) ?? null,
    etaxId: filer?.eTaxId ?? '',
    office: taxOffice,
    postcode: filer?.postcode.replace(/^\d{3}/, '$&-') ?? '',
    address: filer?.address ?? '',
    newYearAddress: filer ? filer.newYearAddress || filer.address : '',
    phone: filer?.phone ?? '',
    occupation: filer?.occupation ?? '',
    tradeName: filer?.tradeName ?? '',
    businessAddress: filer?.businessAddress ?? '',
    householder: taxYear <= LAST_YEAR_WITH_HOUSEHOLDER ? householder : null,
    refundAccount:
      balanceYen < 0 && record.refundAccount ? refundAccountOf(record.refundAccount) : null,
  };
}
