import type {WorkedReturn} from '@choba/core/return/worked';
import {yenOf} from '@choba/core/tax/income/explain';
import type {Offset} from '@choba/core/tax/income/incomes/losses';
import {type Elements, eraYear, evenZero, ref} from '../../etax/elements';
import type {Sum} from '../../etax/sums';

export type EarlierLoss = {year: number; broughtYen: number; usedYen: number; carriedYen: number};

/** 第四表（一）and（二） */
export type LossPages = Offset & {
  /** Occasional income before its special allowance. */
  occasionalGainYen: number;
  /** 青色申告者の損失の金額, which is negative. */
  blueLossYen: number;
  /** The three years before, oldest first. */
  earlier: EarlierLoss[];
  /** The income that the casualty, medical and donation deductions are worked from. */
  totalIncomeYen: number;
};

export const LOSS_SUMS: readonly Sum[] = [
  {total: 'ABN01520', of: ['ABN01390', 'ABN01470']},
  {total: 'ABP01240', of: ['ABP00620'], less: ['ABP00990']},
  {total: 'ABP01360', of: ['ABP00740'], less: ['ABP01110']},
];

export function fillLossPages({computed: {incomes}, facts, profile}: WorkedReturn): LossPages {
  const {offset, losses} = incomes;
  return {
    ...offset,
    occasionalGainYen: Math.max(
      0,
      yenOf(facts.occasional?.revenue) - yenOf(facts.occasional?.expenses),
    ),
    blueLossYen: profile.returnType === 'blue' ? Math.min(0, offset.netYen) : 0,
    earlier: losses.table.map(({used, ...row}) => ({...row, usedYen: used.amountYen})),
    totalIncomeYen: yenOf(incomes.total),
  };
}

/** Nothing that Choba files changes in the second and third rounds of 損益の通算. */
export function offsetElements(pages: LossPages): Elements {
  const {ordinaryYen, ordinaryAfterYen, occasionalYen, occasionalAfterYen, occasionalGainYen} =
    pages;
  return {
    ABM00000: {
      ABM00010: ref('NENBUN'),
      ABM00020: ref('SHINKOKU_KBN'),
      ABM00030: {
        ABM00040: {ABM00060: ref('NOZEISHA_ADR')},
        ABM00070: ref('NOZEISHA_NM_KN'),
        ABM00080: ref('NOZEISHA_NM'),
      },
    },
    ABN00000: {
      ABN00010: {
        ABN00020: {ABN00030: ordinaryYen},
        ABN00040: {
          ABN00380: {
            ABN00390: occasionalGainYen,
            ABN00400: occasionalGainYen - occasionalYen,
            ABN00410: occasionalYen,
          },
        },
      },
      ABN00780: {
        ABN00790: {ABN00800: {ABN00810: ordinaryYen}, ABN00820: {ABN00900: occasionalYen}},
        ABN00910: {
          ABN00920: {ABN00930: ordinaryAfterYen},
          ABN00940: {ABN01020: occasionalAfterYen},
        },
        ABN01050: {
          ABN01060: {ABN01070: ordinaryAfterYen},
          ABN01080: {ABN01160: occasionalAfterYen},
        },
        ABN01210: {
          ABN01220: {ABN01230: ordinaryAfterYen},
          ABN01240: {ABN01320: occasionalAfterYen},
        },
        ABN01370: {
          ABN01380: {ABN01390: ordinaryAfterYen},
          ABN01400: {ABN01470: pages.occasionalHalvedYen},
        },
        ABN01520: evenZero(pages.netYen),
      },
    },
  };
}

export function carryElements({blueLossYen, earlier, totalIncomeYen}: LossPages): Elements {
  const [a, b, c] = earlier.map(loss => (loss.broughtYen > 0 ? loss : null));
  return {
    ABO00000: {ABO00010: ref('NENBUN'), ABO00020: ref('SHINKOKU_KBN')},
    ABP00000: {
      ABP00010: {ABP00020: blueLossYen},
      ABP00310: {
        ...(a && {ABP00320: eraYear(a.year), ABP00330: {ABP00340: eraYear(a.year)}}),
        ...(b && {ABP00360: eraYear(b.year), ABP00370: {ABP00380: eraYear(b.year)}}),
        ...(c && {ABP00400: eraYear(c.year), ABP00410: {ABP00420: eraYear(c.year)}}),
        ABP00460: {
          ABP00470: {ABP00480: {ABP00490: {ABP00500: a?.broughtYen}}},
          ABP00590: {ABP00600: {ABP00610: {ABP00620: b?.broughtYen}}},
          ABP00710: {ABP00720: {ABP00730: {ABP00740: c?.broughtYen}}},
        },
        ABP00830: {
          ABP00840: {ABP00850: {ABP00860: {ABP00870: a?.usedYen}}},
          ABP00960: {ABP00970: {ABP00980: {ABP00990: b?.usedYen}}},
          ABP01080: {ABP01090: {ABP01100: {ABP01110: c?.usedYen}}},
        },
        ABP01200: {
          ABP01210: {ABP01220: {ABP01230: {ABP01240: b?.carriedYen}}},
          ABP01330: {ABP01340: {ABP01350: {ABP01360: c?.carriedYen}}},
          ABP01445: evenZero(totalIncomeYen),
        },
      },
    },
  };
}
