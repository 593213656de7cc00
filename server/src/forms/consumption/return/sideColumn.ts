import {groupDigits} from '@choba/core/money';
import {BUSINESS_TYPE_NUMBERS} from '@choba/core/tax/consumption/rules';
import {code, type Elements, evenZero, ticked} from '../../etax/elements';
import {gathered, tagAfter} from '../../etax/tags';
import {blank, centred, entry, label, mark, spread, upright} from '../../pdf/cells';
import {boxName, flanked, noted} from '../../pdf/headings';
import {across, down, gap, heavy, type Share} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {BANK_KINDS, BRANCH_KINDS, DEPOSIT_KINDS, type RefundAccount} from '../../taxpayer';
import {type ReturnFigures, VARIANTS} from './variants';

/** 付記事項. Choba's books use none of these. */
const SPECIAL_BASES = ['割賦基準', '延払基準等', '工事進行基準', '現金主義会計'];
const CREDIT_METHODS = {proportional: 2, full: 3, relief: 8};
const RELIEF = '税額控除に係る経過措置の適用（2割特例）';

/** 参考事項, `rows` high. */
type Reference = {content: Elements; rows: number; part: Part};

const yesOrNo = (yes: boolean) => code(yes ? 1 : 2);
const right = (words: string | false | undefined) => entry(words, {align: 'right', pad: 3});

function yesOrNoRow(name: string, answer: boolean | undefined): Part {
  const choices = across(mark(answer), label('有'), mark(answer === false), label('無'));
  return (sheet, area) => across([area.w - 72, boxName(name)], [72, choices])(sheet, area);
}

function tickRow(name: string, on: boolean): Part {
  return flanked(19, mark(on), spread(name, {pad: 5}));
}

function generalReference({schedule, basePeriodThousandYen: base}: ReturnFigures): Reference {
  const method = schedule.kind === 'general' ? schedule.allocation : 'relief';
  const cases = down([2, label('課税売上高5億円超又は\n課税売上割合95%未満')], spread('上記以外'));
  const methods = down(
    tickRow('個別対応\n方式', false),
    tickRow('一括比例\n配分方式', method === 'proportional'),
    tickRow('全額控除', method === 'full'),
  );
  return {
    content: {
      AAM00000: {
        AAM00010: yesOrNo(false),
        AAM00020: code(CREDIT_METHODS[method]),
        AAM00030: base !== undefined && evenZero(base),
      },
    },
    rows: 4,
    part: down(
      [3, across([22, upright('控除税額の\n計算方法', 7)], [93, cases], [72, methods])],
      flanked(
        50,
        label('基準期間の\n課税売上高', {size: 7}),
        right(base !== undefined && `${groupDigits(base)} 千円`),
      ),
    ),
  };
}

function simplifiedReference({schedule}: ReturnFigures): Reference {
  const simplified = schedule.kind === 'simplified' ? schedule : undefined;
  const types = simplified?.types ?? [];
  const byType = gathered(
    types.map(({type, salesThousandYen, salesPercent}) => {
      const tag = tagAfter('ABL00030', 3 * (type - 1));
      return [
        tag,
        {[tagAfter(tag, 1)]: evenZero(salesThousandYen), [tagAfter(tag, 2)]: salesPercent},
      ];
    }),
  );
  const row = (name: string, sales: Part, share: Part) =>
    across([26, label(name, {size: 7})], [76, sales], [72, share]);
  const rows = BUSINESS_TYPE_NUMBERS.map(type => {
    const own = types.find(each => each.type === type);
    const sales = right(own && `${groupDigits(own.salesThousandYen)} 千円`);
    return row(`第${type}種`, sales, right(own && `${own.salesPercent} %`));
  });
  const headings = row('区分', boxName('課税売上高\n（免税売上高を除く）', 7), spread('売上割合'));
  return {
    content: {
      ABL00000: {
        ABL00010: yesOrNo(false),
        ABL00020: byType,
        ABL00210: simplified && yesOrNo(simplified.usesSeventyFivePercentRule),
      },
      ABY00000: ticked(schedule.kind === 'relief'),
    },
    rows: 8,
    part: down(
      [7, flanked(13, upright('事業区分'), down(headings, ...rows))],
      yesOrNoRow('特例計算適用(令57③)', simplified?.usesSeventyFivePercentRule),
    ),
  };
}

function accountPart(account: RefundAccount | null): Part {
  const bank = account?.to === 'bank' ? account : null;
  const post = account?.to === 'postBank' && `${account.symbol} － ${account.number}`;
  const names = across(
    noted(
      '金融機関名',
      entry(bank && bank.bank + (bank.bankKind ? BANK_KINDS[bank.bankKind] : '')),
    ),
    noted(
      '本支店名',
      entry(bank && bank.branch + (bank.branchKind ? BRANCH_KINDS[bank.branchKind] : '')),
    ),
  );
  const deposit = bank ? centred(`${DEPOSIT_KINDS[bank.depositKind]}預金`) : label('預金');
  const rows = down(
    [1.7, names],
    flanked(56, deposit, flanked(38, label('口座番号'), entry(bank?.number))),
    flanked(56, spread('ゆうちょ銀行の\n貯金記号番号', {pad: 2}), centred(post)),
    flanked(56, spread('郵便局名等', {pad: 2}), blank),
  );
  return flanked(20, upright('還付を受けようと\nする金融機関等', 7), rows);
}

/** The right of 第一表: 付記事項, 参考事項 and where a refund goes. */
export function sideColumn(
  figures: ReturnFigures,
  account: RefundAccount | null,
): {content: Elements; part: Part} {
  const {content, rows, part} = (
    figures.form === 'general' ? generalReference : simplifiedReference
  )(figures);
  const notesTag = `${VARIANTS[figures.form].first.notes}00000`;
  const notes = down(...SPECIAL_BASES.map(name => yesOrNoRow(`${name}の適用`, false)));
  const reference = down(yesOrNoRow('課税標準額に対する消費\n税額の計算の特例の適用', false), [
    rows,
    part,
  ]);
  const boxes: Share[] = [
    [4, flanked(14, upright('付記事項'), notes)],
    [1 + rows, flanked(14, upright('参考事項'), reference)],
    heavy(tickRow(RELIEF, figures.schedule.kind === 'relief')),
    rows < 8 && [8 - rows, blank],
    [6, accountPart(account)],
    tickRow('（個人の方）公金受取口座の利用', account?.to === 'registered'),
    flanked(60, label('※税務署整理欄'), blank),
  ];
  return {
    content: {
      [notesTag]: gathered(
        SPECIAL_BASES.map((_, n) => [tagAfter(notesTag, n + 1), yesOrNo(false)]),
      ),
      ...content,
    },
    part: down(
      [22, heavy(down(...boxes))],
      [0.5, gap],
      [3.5, flanked(52, spread('税理士\n署名', {pad: 6}), blank)],
      [0.5, gap],
      tickRow('税理士法第30条の書面提出有', false),
      tickRow('税理士法第33条の2の書面提出有', false),
    ),
  };
}
