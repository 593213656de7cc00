import {SCHEME_NAMES} from '@choba/core/deductions/itemNames';
import {etaxText} from '@choba/core/filing/characters';
import {FORM_NAMES} from '@choba/core/filing/formVersions';
import {groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {
  type DeductionItem,
  MUTUAL_AID_SCHEMES,
  type PremiumKind,
} from '@choba/core/records/deductionItem';
import {quakePair} from '@choba/core/return/facts/paymentFacts';
import type {WorkedReturn} from '@choba/core/return/worked';
import {type Elements, ref} from '../../etax/elements';
import {tagAfter} from '../../etax/tags';
import {type Form, FURTHER_SHEETS} from '../../form';
import {amount, entry, label} from '../../pdf/cells';
import {across, down, gap, table} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import type {FormSource, ReturnSource} from '../../source';
import {copiesFor, type Portion, portionOf} from '../rows';
import {type Strip, drawSchedule, heading, note, sectionTitle} from './frame';

type ListedKind = Exclude<PremiumKind, 'mutualAid'>;
type PremiumRow = {name: string; amountYen: number};

type PremiumDetails = {
  source: FormSource;
  lists: Record<ListedKind, Portion<PremiumRow>>;
  /** One for each of `MUTUAL_AID_SCHEMES`. */
  mutualAidYen: number[];
};

/** Each list's heading and its number of rows. */
const LISTS: Record<ListedKind, [heading: string, rows: number]> = {
  socialInsurance: ['社会保険の種類', 6],
  newGeneral: ['新生命保険料（保険会社等の名称）', 5],
  oldGeneral: ['旧生命保険料（保険会社等の名称）', 5],
  newAnnuity: ['新個人年金保険料（保険会社等の名称）', 5],
  oldAnnuity: ['旧個人年金保険料（保険会社等の名称）', 5],
  care: ['介護医療保険料（保険会社等の名称）', 5],
  earthquake: ['地震保険料（保険会社等の名称）', 4],
  oldLongTerm: ['旧長期損害保険料（保険会社等の名称）', 4],
};
const KINDS = Object.keys(LISTS) as ListedKind[];

const MUTUAL_AID_NAMES = [
  '中小企業基盤整備機構の共済契約の掛金',
  '企業型年金・個人型年金加入者掛金',
  '心身障害者扶養共済制度に関する掛金',
];

/** An insurers' list takes seven tags that count up in tens from `first`. */
function insurers(first: string, {rows, furtherYen, totalYen}: Portion<PremiumRow>): Elements {
  const tag = (nth: number) => tagAfter(first, nth);
  return {
    [tag(0)]: rows.map(row => ({[tag(1)]: row.name, [tag(2)]: row.amountYen})),
    [tag(3)]: furtherYen > 0 && {[tag(4)]: FURTHER_SHEETS, [tag(5)]: furtherYen},
    [tag(6)]: totalYen,
  };
}

const sumLine = (words: string, yen: number | undefined) => across([2, label(words)], amount(yen));

function listPart({lists}: PremiumDetails, kind: ListedKind): Part {
  const [title, count] = LISTS[kind];
  const {rows, furtherYen, totalYen} = lists[kind];
  const listed = table(
    [
      [2, heading(title), row => entry(row.name)],
      [1, heading('支払保険料（円）'), row => amount(row.amountYen)],
    ],
    rows,
    count,
  );
  return down(
    [count + 1, listed],
    furtherYen > 0 && sumLine(FURTHER_SHEETS, furtherYen),
    sumLine('合計', totalYen),
  );
}

function premiumsSheet(details: PremiumDetails): Form {
  const {lists, mutualAidYen} = details;
  const social = lists.socialInsurance;
  return {
    code: 'KOE040',
    content: {
      IDA00000: ref('NENBUN'),
      IDB00000: ref('NOZEISHA_NM'),
      IDC00000: social.rows.map(row => ({
        IDC00010: etaxText(row.name, 10),
        IDC00020: row.amountYen,
      })),
      IDD00000: social.furtherYen > 0 && {IDD00010: FURTHER_SHEETS, IDD00020: social.furtherYen},
      IDE00000: social.totalYen,
      IDF00000: {
        IDF00010: mutualAidYen[0],
        IDF00020: mutualAidYen[1],
        IDF00030: mutualAidYen[2],
        IDF00040: sumBy(mutualAidYen, Number),
      },
      IDG00000: {
        ...insurers('IDG00150', lists.newGeneral),
        ...insurers('IDG00010', lists.oldGeneral),
        ...insurers('IDG00220', lists.newAnnuity),
        ...insurers('IDG00080', lists.oldAnnuity),
        ...insurers('IDG00290', lists.care),
      },
      IDH00000: {
        ...insurers('IDH00010', lists.earthquake),
        ...insurers('IDH00080', lists.oldLongTerm),
      },
    },
    draw(pdf) {
      const list = (kind: ListedKind) => listPart(details, kind);
      const pair = (height: number, left: Part, right: Part): Strip => [
        height,
        across([25, left], gap, [25, right]),
      ];
      const mutualAid = down(
        across([2, heading('掛金の種類')], heading('支払掛金（円）')),
        [6, down(...MUTUAL_AID_NAMES.map((name, n) => sumLine(name, details.mutualAidYen[n])))],
        sumLine('合計', sumBy(details.mutualAidYen, Number)),
      );
      drawSchedule(pdf, details.source, FORM_NAMES.KOE040.ja, [
        pair(28, sectionTitle('１　社会保険料')[1], sectionTitle('２　小規模企業共済等掛金')[1]),
        pair(130, list('socialInsurance'), mutualAid),
        sectionTitle('３　生命保険料'),
        pair(116, list('newGeneral'), list('oldGeneral')),
        [8, gap],
        pair(116, list('newAnnuity'), list('oldAnnuity')),
        [8, gap],
        pair(116, list('care'), gap),
        sectionTitle('４　地震保険料等'),
        pair(100, list('earthquake'), list('oldLongTerm')),
        note(
          'e-Taxでは紙の控除証明書の代わりにこの内容を送信します。証明書は5年間保存してください。書面で提出するときは、証明書を添付します。',
        ),
      ]);
    },
  };
}

/** Of one contract's earthquake and old long-term premiums, the return claims only one. */
function claimedItems({items, answers, particulars}: WorkedReturn): DeductionItem[] {
  const paidYen = (kind: string) => sumBy(items, item => (item.kind === kind ? item.amountYen : 0));
  const [earthquake, oldLongTerm] = (answers.sameQuakeContract && quakePair(items)) || [];
  const unclaimed =
    paidYen('earthquake') > particulars.premiums.earthquake.offSlipYen ? earthquake : oldLongTerm;
  return items.filter(item => item !== unclaimed);
}

/** 控除証明書等の記載事項: the premiums that neither a slip nor an attached certificate proves. */
export function premiumForms(source: ReturnSource): Form[] {
  const onPaper = claimedItems(source.worked).filter(
    item => !source.attachedIds.has(item.documentId),
  );
  const rowsOf = (kind: PremiumKind): PremiumRow[] =>
    Array.from(
      groupBy(
        onPaper.filter(item => item.kind === kind),
        item => (item.scheme ? SCHEME_NAMES[item.scheme].ja : item.payee),
      ),
      ([name, items]) => ({name, amountYen: sumBy(items, item => item.amountYen)}),
    );
  const mutualAidYen = MUTUAL_AID_SCHEMES.map(scheme =>
    sumBy(onPaper, item =>
      item.kind === 'mutualAid' && item.scheme === scheme ? item.amountYen : 0,
    ),
  );
  const lists = KINDS.map(kind => [rowsOf(kind), LISTS[kind][1]] as const);
  return copiesFor([...lists, [rowsOf('mutualAid'), MUTUAL_AID_SCHEMES.length]]).map(nth => {
    const portions = lists.map(([rows, size], n) => [
      KINDS[n],
      portionOf(rows, size, nth, row => row.amountYen),
    ]);
    return premiumsSheet({
      source,
      lists: Object.fromEntries(portions),
      mutualAidYen: nth === 0 ? mutualAidYen : [],
    });
  });
}
