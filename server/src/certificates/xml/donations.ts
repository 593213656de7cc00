import type {Proposals} from '@choba/core/api/certificates';
import {formatYen, sumBy} from '@choba/core/money';
import type {DeductionItem, DonationKind} from '@choba/core/records/deductionItem';
import {type Text, text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {proposeItem} from '../proposals';
import {codeAt, dateAt, numberAt, requiredYearAt, rowsAt, textAt, yearAt, yenAt} from './fields';
import type {XmlElement} from './parseXml';

/** 寄附の種類. Every other code is a gift that can only be deducted. */
const KINDS: Record<number, DonationKind> = {
  2: 'hometown',
  5: 'political',
  6: 'npo',
  7: 'publicInterest',
  13: 'npo',
  14: 'publicInterest',
};
const RED_CROSS_AND_COMMUNITY_CHEST = [3, 4];

function kindOf(code: number): Pick<DeductionItem, 'kind' | 'donationKind' | 'residentCredit'> {
  return {
    kind: 'donation',
    donationKind: KINDS[code] ?? 'other',
    residentCredit: RED_CROSS_AND_COMMUNITY_CHEST.includes(code) ? 'communityChest' : null,
  };
}

type ReceiptTags = {
  /** The first three letters of a row's tags. */
  row: string;
  amount: string;
  date: string;
  payee: string;
  address: string;
};

const perRow = (row: string): ReceiptTags => ({
  row,
  amount: `${row}00050`,
  date: `${row}00060`,
  payee: `${row}00070`,
  address: `${row}00080`,
});

export const RECEIPT_TAGS = {
  TEG820: {
    row: 'WGE',
    amount: 'WGE00040',
    date: 'WGC00000',
    payee: 'WGA00000',
    address: 'WGB00000',
  },
  TEG821: perRow('WHB'),
  TEG822: perRow('WLB'),
};

/** 寄附金受領証明書. TEG820 gives the recipient and date once; its successors give them on each row. */
export function readDonationReceipt(root: XmlElement, tags: ReceiptTags): Partial<Proposals> {
  const rows = rowsAt(root, `${tags.row}00000`).filter(row => yenAt(row, tags.amount) !== 0);
  const items = rows.map(row => {
    const holder = tags.date.startsWith(tags.row) ? row : root;
    const donationDate = dateAt(holder, tags.date);
    return proposeItem(['receipt', textAt(row, `${tags.row}00010`), donationDate], {
      ...kindOf(codeAt(row, `${tags.row}00020`)),
      taxYear: requiredYearAt(holder, tags.date),
      payee: textAt(holder, tags.payee),
      payeeAddress: textAt(holder, tags.address),
      amountYen: yenAt(row, tags.amount),
      donationDate,
    });
  });
  return {items};
}

type Gift = Pick<DeductionItem, 'taxYear' | 'payee' | 'amountYen' | 'donationDate'> & {
  number: string;
  cancelled: boolean;
};

function giftsOn(root: XmlElement, page: 'WML' | 'WMN'): Gift[] {
  return rowsAt(root, `${page}00010`)
    .filter(row => yenAt(row, `${page}00070`) !== 0)
    .map(row => ({
      number: textAt(row, `${page}00020`),
      taxYear: yearAt(row, `${page}00030`) ?? requiredYearAt(root, 'WMA00000'),
      donationDate: dateAt(row, `${page}00030`),
      payee: textAt(row, `${page}00050`),
      amountYen: Math.abs(yenAt(row, `${page}00070`)),
      cancelled: codeAt(row, `${page}00090`) === 1 || yenAt(row, `${page}00070`) < 0,
    }));
}

const totalOf = (gifts: readonly Gift[]) => sumBy(gifts, gift => gift.amountYen);

/**
 * The format does not say whether a cancellation marks the gift's own row or is a second row that
 * undoes the first, so the certificate's total decides.
 */
function standingGifts(gifts: readonly Gift[], totalYen: number | null): Gift[] {
  const identity = (gift: Gift) => `${gift.number}|${gift.payee}|${gift.amountYen}`;
  const undone = new Set(gifts.filter(gift => gift.cancelled).map(identity));
  const unmarked = gifts.filter(gift => !gift.cancelled);
  const remaining = unmarked.filter(gift => !undone.delete(identity(gift)));
  return totalOf(remaining) === totalYen ? remaining : unmarked;
}

function cancelledNote({payee, amountYen}: Gift): Text {
  const what = `${fitWords(payee, 100)} ${formatYen(amountYen)}`;
  return text(
    `キャンセルされた寄附（${what}）は取り込んでいません。登録済みなら削除してください`,
    `A cancelled donation (${what}) was left out. If you added it earlier, delete it`,
  );
}

function mismatchNote(rowsYen: number, totalYen: number): Text[] {
  const [rows, total] = [rowsYen, totalYen].map(formatYen);
  const note = text(
    `明細の合計${rows}が、証明書の年間寄附額${total}と合いません。発行元の寄附履歴で確認してください`,
    `The rows add up to ${rows}, but the certificate’s total is ${total}. Check them against your history on the site`,
  );
  return rowsYen === totalYen ? [] : [note];
}

/** TEG830: 寄附金控除に関する証明書, a donation site's list of the year. Row 11 on is on page 2. */
export function readSiteCertificate(root: XmlElement): Partial<Proposals> {
  const gifts = [...giftsOn(root, 'WML'), ...giftsOn(root, 'WMN')];
  const totalYen = numberAt(root, 'WMF00000');
  const standing = standingGifts(gifts, totalYen);
  const site = textAt(root, 'WMJ00000');
  const kind = kindOf(codeAt(root, 'WMB00000'));
  return {
    items: standing.map(gift => ({
      ...proposeItem([site, gift.number, gift.donationDate], {...gift, ...kind}),
      source: 'hometownSite',
    })),
    notes: [
      ...gifts.filter(gift => gift.cancelled).map(cancelledNote),
      ...mismatchNote(totalOf(standing), totalYen ?? totalOf(standing)),
    ],
  };
}
