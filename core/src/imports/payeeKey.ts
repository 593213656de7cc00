import {inUsualWidth} from '../text';
import {type KnownPayee, knownPayee} from './knownPayees';
import {type Purpose, purposeOf, PURPOSES} from './purposes';
import type {Transaction} from './transaction';
import {plainWording, wordingPattern} from './wording';

/** Words for how the money travelled, which say nothing of who got it. */
const CHANNEL = wordingPattern(
  /(ネット|パソコン|カード|atm|ib)?(振込み?|フリコミ)(入金)?|口座振替|コウザフリカエ|自動払込み?|自払|引き?落と?し?/,
  /(visa|jcb|v)?デビット(利用)?|承認番号|お?支払い?|ご?利用|[入出送]金|返[金品]|取消|キャンセル/,
  /id|quicpay|sq|paypal|inc|ltd|llc|co|jp|com/,
);
const CHANNEL_WORD = new RegExp(`^(?:${CHANNEL.source})?[ \\d]*$`);
const JOINED_CHANNEL = /^(?:振込|口座振替)(?=[ァ-ヶa-z])/;

/** An order code such as 2k4l19xy3, or any number with the unit of a date or a count. */
const NUMBER =
  /\b[a-z]*\d+[a-z]+\d[a-z\d]*|\d+ ?(?:[年月日]分?|回目?|号店|期|ガツブン|ガツ|ネン)?/g;
const BRANCH = /(?:[^商書酒貨理具茶]店|[^ウヨ]テン|営業所)$/;

/** After a shop's name, a mall's is only where the branch stands. */
const IN_MALL = /(?<=.)イオン(?:モール|タウン).*/;

function keyOf(wording: string, payee: KnownPayee | null): string {
  if (payee?.brand) {
    return payee.brand;
  }
  const words = wording.replace(JOINED_CHANNEL, '').replace(NUMBER, ' ').split(' ');
  const name = words
    .filter(word => !CHANNEL_WORD.test(word))
    .filter((word, place) => place === 0 || !BRANCH.test(word));
  return name.join('') || words.join('') || wording;
}

type Description = {wording: string; payee: KnownPayee | null; key: string};

export function readDescription(description: string): Description {
  const wording = plainWording(description);
  const payee = knownPayee(wording.replace(IN_MALL, ''));
  return {wording, payee, key: keyOf(wording, payee)};
}

/** The same for one payee however it is spelt, and whatever branch, date or number goes with it. */
export function payeeKey(description: string): string {
  return readDescription(description).key;
}

/** A description without the words around the payee's name, for showing. */
export function payeeName(description: string): string {
  const words = description.split(/\s+/);
  const isName = words.map(word => !CHANNEL_WORD.test(plainWording(word)));
  return inUsualWidth(words.slice(isName.indexOf(true), isName.lastIndexOf(true) + 1).join(' '));
}

type Recognised = {
  wording: string;
  purpose: Purpose | undefined;
  payee: KnownPayee | null;
  likeKey: string;
};

export function recognise(transaction: Transaction, read = readDescription): Recognised {
  const {wording, payee, key} = read(transaction.description);
  const purpose = purposeOf(wording, transaction);
  const what = purpose ? PURPOSES.indexOf(purpose) : '';
  const who = purpose?.anyPayee ? '' : key;
  return {wording, purpose, payee, likeKey: `${transaction.direction}/${what}/${who}`};
}

/**
 * Lines with the same key take one decision ("all like this"). Tax paid at a convenience store
 * is not like a purchase there, nor a refund like a payment. Keys are for comparing, not storing.
 */
export function likeKey(transaction: Transaction): string {
  return recognise(transaction).likeKey;
}
