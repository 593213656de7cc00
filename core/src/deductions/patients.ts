import {searchKey} from '../text';

/** Who was treated, as far as what was written says. */
export type Patient = {
  /** Ready for comparing. Empty where no name was given. */
  name: string;
  /** Such as 妻, written beside the name or in its place. */
  relation: string;
  isFiler: boolean;
};

const wordsOf = (list: string) => new Set(list.split(' ').map(searchKey));

const SELF = wordsOf('本人 自分 私 わたし me self myself');
const SPOUSES = wordsOf('妻 夫 配偶者 家内 嫁 奥 主人 旦那 wife husband spouse');
const OTHER_RELATIONS = wordsOf(
  '家族 被扶養者 子 子供 子ども こども 息子 娘 孫 ' +
    '長男 次男 二男 三男 長女 次女 二女 三女 父 母 父親 母親 お父 お母 義父 義母 祖父 祖母 兄 姉 弟 妹 ' +
    'child son daughter father mother',
);
const RELATIONS = new Set([...SPOUSES, ...OTHER_RELATIONS]);
const SEPARATORS = /[\s()・/:]+/;
const HONORIFIC = /(?:様|殿|さま|さん|ちゃん|くん)$/;

/** The family register's forms of a kanji, after the one that people type. */
const EVERYDAY_FORMS = new Map(
  '高髙 崎﨑 斉斎齋齊 辺邊邉 沢澤 浜濱濵 広廣 国國 恵惠 真眞 桜櫻 島嶋 徳德'
    .split(' ')
    .flatMap(([everyday = '', ...others]) => others.map(other => [other, everyday] as const)),
);

function nameOf(written: string): string {
  return Array.from(searchKey(written), letter => EVERYDAY_FORMS.get(letter) ?? letter).join('');
}

/** A given name alone stands for the full one. */
const endsAlike = (a: string, b: string) => a.endsWith(b) || b.endsWith(a);

export function patientOf(written: string, filerName: string): Patient {
  const filerWords = filerName.normalize('NFKC').split(SEPARATORS).map(nameOf);
  const filer = filerWords.join('');
  const words = written
    .normalize('NFKC')
    .split(SEPARATORS)
    .map(word => nameOf(word.replace(HONORIFIC, '')));
  const relation = words.find(word => RELATIONS.has(word)) ?? '';
  const rest = words.filter(word => !RELATIONS.has(word) && !SELF.has(word)).join('');
  const isSurname = filerWords.length > 1 && rest === filerWords[0];
  const name = (isSurname ? '' : rest) || (words.some(word => SELF.has(word)) ? filer : '');
  return {name, relation, isFiler: name !== '' && filer !== '' && endsAlike(name, filer)};
}

/** A bill that names nobody may be anyone's, and one for 妻 anyone's but the filer's. */
export function samePatient(a: Patient, b: Patient): boolean {
  if (a.name && b.name) {
    return endsAlike(a.name, b.name);
  }
  if (a.relation && b.relation) {
    return a.relation === b.relation;
  }
  return !(a.relation && b.isFiler) && !(b.relation && a.isFiler);
}

function scriptOf({name}: Patient): string {
  return /^[ァ-ー]+$/.test(name) ? 'kana' : /^[ -~]+$/.test(name) ? 'latin' : 'kanji';
}

/** サトウ ミサキ cannot be held against 佐藤 美咲, so ask this only where the amounts agree too. */
export function maybeSamePatient(a: Patient, b: Patient): boolean {
  return samePatient(a, b) || (a.name !== '' && b.name !== '' && scriptOf(a) !== scriptOf(b));
}

export function isUnnamedSpouse({name, relation}: Patient): boolean {
  return name === '' && SPOUSES.has(relation);
}

/** The names to offer for a bill: each person once, as first written, and no bare 妻. */
export function patientNames(filerName: string, written: readonly string[]): string[] {
  const known = new Map<string, Patient>();
  for (const each of new Set([filerName, ...written])) {
    const patient = patientOf(each, filerName);
    if (patient.name && ![...known.values()].some(other => samePatient(other, patient))) {
      known.set(each, patient);
    }
  }
  return [...known.keys()];
}
