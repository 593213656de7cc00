import {sumBy} from '@choba/core/money';
import {remembering} from '@choba/core/remembering';
import {fitWords} from '@choba/core/validation';
import {countOf} from '../cells';
import {balanceChanges, signsExplained} from './balances';
import type {DatedDraft, Situation} from './drafts';
import {whichDirection, whichSign} from './questions';
import {type Direction, directionOf, PLAIN_DIRECTION} from './vocabulary';

/** A row with a lone amount. Its kind or the balance has `shown` a direction; its description has only `hinted`. */
type Open = {draft: DatedDraft; shown: Direction; hinted: Direction};
type Rule = (row: Open) => Direction;

const IN = 1;
const OUT = -1;
/** The direction of a positive amount, by the user's answer. */
const POSITIVE_MEANS = {positive: OUT, negative: IN};
/** A card statement can hold this many refunds and little else without casting doubt on its signs. */
const FEW_REFUNDS = 2;
const CANCELLED = '取消';

/** Moves every amount to `inYen` or `outYen`. The drafts are in the order in which they happened. */
export function withDirections(printed: DatedDraft[], situation: Situation): DatedDraft[] {
  const drafts = withCancellationsTurned(withPositiveWithdrawals(printed), situation);
  const open = openRows(drafts, situation);
  const [first] = open;
  if (!first) {
    return drafts;
  }
  const rule = signGivesDirection(open, situation)
    ? ruleBySign(open, first.draft, situation)
    : ruleByWords(open, situation);
  const directions = new Map(open.map(row => [row.draft, rule(row)]));
  return drafts.map(draft => {
    const direction = directions.get(draft);
    const yen = Math.abs(draft.amountYen);
    return direction
      ? {...draft, inYen: direction === IN ? yen : 0, outYen: direction === OUT ? yen : 0}
      : draft;
  });
}

/** Some banks print every withdrawal with a minus. At the others a minus undoes a withdrawal. */
function withPositiveWithdrawals(drafts: DatedDraft[]): DatedDraft[] {
  if (!drafts.some(({outYen, amountStyle}) => outYen < 0 && amountStyle !== 'price')) {
    return drafts;
  }
  const turned = drafts.map(draft => ({...draft, outYen: -draft.outYen}));
  const fit = (list: DatedDraft[]) =>
    signsExplained(list.map(({inYen, outYen, balanceYen}) => ({yen: inYen - outYen, balanceYen})));
  return (fit(turned) - fit(drafts) || sumBy(turned, ({outYen}) => Math.sign(outYen))) > 0
    ? turned
    : drafts;
}

/** A bank cancels a line by printing it again, under the same 入金 or 出金, marked 取消. */
function withCancellationsTurned(drafts: DatedDraft[], {type}: Situation): DatedDraft[] {
  const changes = balanceChanges(drafts);
  return drafts.map((draft, index) => {
    if (type !== 'bank' || !draft.kinds.includes(CANCELLED)) {
      return draft;
    }
    const undone =
      draft.code ||
      draft.kinds.map(kind => (kind === CANCELLED ? 0 : directionOf(kind, type))).find(Boolean);
    const yen = Math.abs(draft.amountYen || draft.inYen - draft.outYen);
    const change = changes[index] ?? 0;
    const movedYen = Math.abs(change) === yen ? change : -(undone ?? 0) * yen;
    return movedYen ? {...draft, amountYen: 0, inYen: movedYen, outYen: 0} : draft;
  });
}

function openRows(drafts: DatedDraft[], {type}: Situation): Open[] {
  const changes = balanceChanges(drafts);
  const directionIn = remembering((words: string) => directionOf(words, type));
  const byBalance = drafts.map(({amountYen}, index) => {
    const change = changes[index] ?? 0;
    return Math.abs(change) === Math.abs(amountYen) ? Math.sign(change) : 0;
  });
  // The balances may show that a bank numbers the two directions the other way round.
  const codeSign = Math.sign(sumBy(drafts.entries(), ([at, {code}]) => code * byBalance[at]!)) || 1;
  return drafts.flatMap((draft, index) => {
    if (!draft.amountYen) {
      return [];
    }
    const kind = draft.kinds.find(directionIn) ?? '';
    return {
      draft,
      shown:
        draft.code * codeSign ||
        (PLAIN_DIRECTION.test(kind) ? 0 : byBalance[index]) ||
        directionIn(kind),
      hinted: directionIn(draft.description),
    };
  });
}

function signGivesDirection(open: Open[], {type}: Situation): boolean {
  const positives = open.filter(({draft}) => draft.amountYen > 0);
  const negatives = open.length - positives.length;
  if (type === 'card' || negatives > 0) {
    // Where most payments and also the top-ups are positive, a minus only marks a cancellation.
    const payments = countOf(positives, ({shown}) => shown === OUT);
    return payments <= negatives || !positives.some(({shown}) => shown === IN);
  }
  // Where some lines are plainly called deposits, the others may not be.
  const namesDeposits = open.some(({draft}) =>
    draft.kinds.some(kind => PLAIN_DIRECTION.test(kind)),
  );
  return open.every(
    ({draft, shown}) =>
      draft.amountStyle === 'inIsPositive' && (shown === IN || (!shown && !namesDeposits)),
  );
}

function ruleBySign(open: Open[], example: DatedDraft, situation: Situation): Rule {
  const {type, choices} = situation;
  const vote = (clue: 'shown' | 'hinted') =>
    Math.sign(sumBy(open, row => row[clue] * Math.sign(row.draft.amountYen)));
  // A card's refund may be marked by a word alone, and then says nothing about the signs.
  const positive =
    (type === 'card' ? 0 : vote('shown')) ||
    (choices.spendingSign && POSITIVE_MEANS[choices.spendingSign]) ||
    (example.amountStyle === 'inIsPositive' ? IN : 0) ||
    (type === 'emoney' ? vote('hinted') : 0) ||
    customaryPositive(open, example, situation);
  if (!positive) {
    throw whichSign(example);
  }
  const hasMinus = open.some(({draft}) => draft.amountYen < 0);
  return ({draft, shown}) =>
    (type === 'card' && shown) ||
    (draft.markedRefund && !hasMinus ? IN : positive * Math.sign(draft.amountYen));
}

/** What a positive amount means where nothing in the rows says so: most of a card's rows are purchases. */
function customaryPositive(open: Open[], {amountStyle}: DatedDraft, {type}: Situation): Direction {
  const negatives = countOf(open, ({draft}) => draft.amountYen < 0);
  const positives = open.length - negatives;
  if (amountStyle === 'price') {
    return positives > negatives || (type === 'card' && negatives <= FEW_REFUNDS) ? OUT : 0;
  }
  switch (type) {
    case 'bank':
      return IN;
    case 'emoney':
      return negatives > positives ? IN : 0;
    case 'card': {
      const plusRefunds = countOf(
        open,
        ({draft, shown}) => draft.amountYen > 0 && (shown === IN || draft.markedRefund),
      );
      const fewest =
        plusRefunds > 0 && plusRefunds === positives ? 0 : Math.max(positives, FEW_REFUNDS);
      return negatives > fewest ? IN : positives > negatives ? OUT : 0;
    }
  }
}

/** For files that print amounts in both directions as positive. */
function ruleByWords(open: Open[], {type, choices}: Situation): Rule {
  const wordOf = ({kinds, description}: DatedDraft) =>
    fitWords(kinds.join(' ') || description, 100);
  const answered = new Map(
    Object.entries(choices.directions ?? {}).map(([word, answer]) => [
      word,
      answer === 'in' ? IN : OUT,
    ]),
  );
  const seen = new Map<string, Direction>();
  for (const {draft, shown} of open.filter(row => row.shown)) {
    const word = wordOf(draft);
    seen.set(word, (seen.get(word) ?? shown) === shown ? shown : 0);
  }

  const unshown = ({draft, hinted}: Open): Direction => {
    const word = wordOf(draft);
    const known = answered.get(word) || seen.get(word);
    if (known) {
      return known;
    }
    if (type === 'emoney' && draft.kinds.length === 0) {
      // What is no top-up or refund names a shop or a station.
      return hinted || OUT;
    }
    if (draft.kinds.length > 0 || seen.size > 0) {
      if (!hinted) {
        throw whichDirection(word, draft);
      }
      return hinted;
    }
    const positive =
      draft.amountStyle === 'price'
        ? OUT
        : hinted || (choices.spendingSign && POSITIVE_MEANS[choices.spendingSign]);
    if (!positive) {
      throw whichSign(draft);
    }
    return positive;
  };

  // Among such amounts a minus undoes a payment or a top-up.
  return row =>
    row.draft.amountYen > 0
      ? row.shown || unshown(row)
      : directionOf(`${wordOf(row.draft)}取消`, type);
}
