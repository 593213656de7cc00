import {searchKey} from '../text';

const SMALL_KANA = 'ァィゥェォッャュョヮヵヶ';
const LARGE_KANA = 'アイウエオツヤユヨワカケ';
const ANY_SMALL_KANA = new RegExp(`[${SMALL_KANA}]`, 'g');

/** Banks print the long-vowel mark as a hyphen. After ン it is a real one (セブン-イレブン). */
const LONG_VOWEL = /([ァ-ヲヴ])[-‐-―−]/g;

/** Written out, or shortened as bank transfers have it: カ), (カ, (株). */
const COMPANY_FORM =
  /(?:株式|有限|合同)会社|\([株有同カユド](?:[)/]|$)|(?<![ァ-ヶー])(?:[カユドイ]|シヤ|ザイ|トクヒ)\)/g;

/** A note such as うち消費税 tells what a price includes, not what was paid for. */
const PRICE_NOTE =
  /(?:ウチ|内)\/?(?:消費税等?|手数料)|消費税込ミ?|(?:分割)?手数料(?:アリ|込ミ?|無料)/g;

const NOT_A_WORD = /[^a-z0-9\u00c0-\u1fffァ-ヶー々\u3400-\ufaff]+/g;

/** The bank transfer network (全銀) has no small kana, so シャ arrives as シヤ. */
function foldLetters(words: string): string {
  return searchKey(words).replace(ANY_SMALL_KANA, kana =>
    LARGE_KANA.charAt(SMALL_KANA.indexOf(kana)),
  );
}

/** A statement's text as lower-case and katakana words with one space between them. */
export function plainWording(description: string): string {
  return foldLetters(description.replace(/\s+/g, '/'))
    .replace(LONG_VOWEL, '$1ー')
    .replaceAll('ンー', 'ン')
    .replace(COMPANY_FORM, ' ')
    .replace(PRICE_NOTE, ' ')
    .replace(NOT_A_WORD, ' ')
    .trim();
}

/** Matches any of `choices` in plain wording. They are written in ordinary spelling. */
export function wordingPattern(...choices: RegExp[]): RegExp {
  const source = choices.map(choice => choice.source).join('|');
  return new RegExp(source.replace(/[ぁ-ヶ]+/g, foldLetters));
}
