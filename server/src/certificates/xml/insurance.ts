import type {Proposals} from '@choba/core/api/certificates';
import {mergeProposals} from '@choba/core/deductions/proposals';
import {oldLongTermShare} from '@choba/core/deductions/slipOverlap';
import type {PremiumKind} from '@choba/core/records/deductionItem';
import {text} from '@choba/core/text';
import {proposeItem} from '../proposals';
import {codeAt, numberAt, requiredYearAt, rowsAt, textAt, yearAt, yenAt} from './fields';
import type {XmlElement} from './parseXml';

/** The numbers of each class's two groups: paid so far, and expected by December. */
const LIFE_CLASSES: {kind: PremiumKind; paid: number; expected: number}[] = [
  {kind: 'oldGeneral', paid: 230, expected: 470},
  {kind: 'oldAnnuity', paid: 270, expected: 510},
  {kind: 'newGeneral', paid: 320, expected: 560},
  {kind: 'care', paid: 360, expected: 600},
  {kind: 'newAnnuity', paid: 400, expected: 640},
];

const EXPECTED = text(
  '保険料は12月まで払い込んだ場合の金額です。途中で解約したときは、実際に払った額に直してください',
  'Premiums are those due by December. If you ended a policy early, change it to what you paid',
);
const CONVERTED = text(
  '証明書に転換等一時払保険料の記載があります。申告額に含まれているか、保険会社の案内で確認してください',
  'The certificate shows a single premium from a converted policy. Check with the insurer’s guide that the amount includes it',
);

type Premium = {grossYen: number; dividendYen: number; netYen: number};

function premiumAt(policy: XmlElement, group: number): Premium {
  const at = (offset: number) => yenAt(policy, `WCE00${group + offset}`);
  return {grossYen: at(10), dividendYen: at(20), netYen: at(30)};
}

/** Null when the group is not filled in. A dividend already paid counts even if it is not repeated. */
function netPremium({grossYen, dividendYen, netYen}: Premium, paidDividendYen = 0): number | null {
  return netYen || (grossYen ? Math.max(0, grossYen - (dividendYen || paidDividendYen)) : null);
}

/** TEG800: 生命保険料控除証明書. It is issued in autumn, so the year's figure is the expected one. */
export function readLifeInsurance(root: XmlElement): Partial<Proposals> {
  const payee = textAt(root, 'WCA00000');
  const parts = rowsAt(root, 'WCE00000').flatMap(policy => {
    const classes = LIFE_CLASSES.map(({kind, paid, expected}) => {
      const soFar = premiumAt(policy, paid);
      const paidYen = netPremium(soFar);
      const amountYen = netPremium(premiumAt(policy, expected), soFar.dividendYen) ?? paidYen ?? 0;
      if (amountYen <= 0) {
        return {};
      }
      const taxYear = yearAt(policy, 'WCE00010') ?? requiredYearAt(root, 'WCC00000');
      const subject = [textAt(policy, 'WCE00040'), textAt(policy, 'WCE00090')];
      const items = [proposeItem(subject, {kind, taxYear, payee, amountYen})];
      return {items, notes: amountYen === paidYen ? [] : [EXPECTED]};
    });
    const converted = ['WCE00690', 'WCE00700', 'WCE00710'].some(tag => yenAt(policy, tag) > 0);
    return [...classes, {notes: converted ? [CONVERTED] : []}];
  });
  return mergeProposals(parts);
}

const EARTHQUAKE_CLASSES = [
  {kind: 'earthquake', code: 1, premium: 'WDE00170', deductible: 'WDE00180'},
  {kind: 'oldLongTerm', code: 2, premium: 'WDE00200', deductible: 'WDE00210'},
] as const;

const AS_EARTHQUAKE = text(
  'この契約を地震保険料として申告する',
  'Claim this policy as earthquake insurance instead',
);
const AS_OLD_LONG_TERM = text(
  'この契約を旧長期損害保険料として申告する',
  'Claim this policy as old long-term insurance instead',
);

/** TEG810: 地震保険料控除証明書. A policy of both kinds counts as one (タックスアンサー No.1145). */
export function readEarthquakeInsurance(root: XmlElement): Partial<Proposals> {
  const payee = textAt(root, 'WDA00000');
  const parts = rowsAt(root, 'WDE00000').map((policy): Partial<Proposals> => {
    const taxYear = yearAt(policy, 'WDE00010') ?? requiredYearAt(root, 'WDC00000');
    const subject = [textAt(policy, 'WDE00040'), textAt(policy, 'WDE00050')];
    const items = EARTHQUAKE_CLASSES.flatMap(({kind, premium, deductible}) => {
      const amountYen = numberAt(policy, deductible) ?? yenAt(policy, premium);
      return amountYen ? proposeItem(subject, {kind, taxYear, payee, amountYen}) : [];
    });
    const [earthquake, old] = items;
    if (!earthquake || !old) {
      return {items};
    }
    const certified = EARTHQUAKE_CLASSES.find(({code}) => code === codeAt(policy, 'WDE00020'));
    if (certified) {
      return {items: items.filter(({kind}) => kind === certified.kind)};
    }
    const [best, other, label] =
      earthquake.amountYen >= oldLongTermShare(old.amountYen)
        ? [earthquake, old, AS_OLD_LONG_TERM]
        : [old, earthquake, AS_EARTHQUAKE];
    const instead = [{...other, importKey: best.importKey}];
    return {items: [best], alternatives: [{insteadOf: best.id, label, items: instead}]};
  });
  return mergeProposals(parts);
}
