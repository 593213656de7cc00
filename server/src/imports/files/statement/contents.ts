import type {StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {cellAt, countOf, hasDigits, hasWords, yenIn} from '../cells';
import {MONEY_WORD, withAmountsFound} from './amountColumns';
import {type Block, dateLikeness} from './blocks';
import {dateColumns} from './columns';
import {hasAny, hasMoney, type Meaning, type Meanings} from './headings';
import {
  allAs,
  holdsFigures,
  mostly,
  type Sample,
  samplesOf,
  type Verdicts,
  withVerdicts,
} from './samples';
import {directionOf, isYen, PLAIN_DIRECTION, readable} from './vocabulary';

type Step = (block: Block, type: StatementType, choices: StatementChoices) => Meanings;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const STEPS: Step[] = [
  withForeignAmounts,
  withDirectionWords,
  withOtherAmounts,
  withTwoWayAmount,
  withCurrencyFound,
  withAmountsFound,
  withWordsFound,
];

/** Corrects a block's headings by what stands under them, and settles what they leave open. */
export function meaningsByContent(
  block: Block,
  type: StatementType,
  choices: StatementChoices,
): Meanings {
  return STEPS.reduce(
    (meanings, step) => step({...block, meanings}, type, choices),
    block.meanings,
  );
}

/** A debit card lists each amount after its currency: one in yen, one as the shop charged it. */
function withForeignAmounts({headings, meanings, lines}: Block): Meanings {
  const isForeign = (column: number, meaning: Meaning = 'currencyOfNext') =>
    meanings[column] === meaning && lines.some(({cells}) => !isYen(cellAt(cells, column)));
  const isAmount = (meaning: Meaning) => ['price', 'amount', 'billed'].includes(meaning);
  const hasTwo = countOf(meanings, isAmount) > 1;
  const saysYen = (column: number) => /円|￥|jpy/i.test(headings[column] ?? '');
  const hasYen = meanings.some((meaning, column) => hasMoney([meaning]) && saysYen(column));
  return meanings.map((meaning, column) => {
    if (hasYen && meaning === 'currency') {
      return 'ignored';
    }
    if (hasYen && isAmount(meaning) && !saysYen(column) && isForeign(column + 1, 'currency')) {
      return 'foreignAmount';
    }
    if (hasTwo) {
      return isAmount(meaning) && isForeign(column - 1) ? 'foreignAmount' : meaning;
    }
    return isForeign(column) && isAmount(meanings[column + 1] ?? 'unknown') ? 'currency' : meaning;
  });
}

function namesBothDirections({filled}: Sample, type: StatementType): boolean {
  const plain = [...new Set(filled)].map(readable).filter(word => PLAIN_DIRECTION.test(word));
  return new Set(plain.map(word => directionOf(word, type))).size > 1;
}

/** The word for the direction may stand under 入出金 or 収支, which elsewhere head an amount, or under any heading. */
function withDirectionWords(block: Block, type: StatementType): Meanings {
  const signed = block.meanings.includes('amount') ? samplesOf(block, 'signedAmount') : [];
  const worded = samplesOf(block, 'unknown').filter(
    sample =>
      namesBothDirections(sample, type) && sample.filled.every(cell => PLAIN_DIRECTION.test(cell)),
  );
  return withVerdicts(
    block.meanings,
    allAs([...signed.filter(sample => !holdsFigures(sample)), ...worded], 'direction'),
  );
}

/** A column that takes turns with the known amounts holds amounts too, whatever its heading. */
function withOtherAmounts({headings, meanings, lines}: Block, type: StatementType): Meanings {
  const [date] = dateColumns(meanings);
  const known = [...meanings.keys()].filter(column => hasMoney(meanings.slice(column, column + 1)));
  const lacking = (['moneyIn', 'moneyOut'] as const).filter(way => !meanings.includes(way));
  return meanings.map((meaning, column) => {
    const filled =
      meaning === 'unknown' && known.length > 0
        ? lines.filter(({cells}) => yenIn(cellAt(cells, column)) && hasDigits(cellAt(cells, date)))
        : [];
    const shared = countOf(filled, ({cells}) => known.some(at => yenIn(cellAt(cells, at)) !== 0));
    if (filled.length <= 2 * shared) {
      return meaning;
    }
    const heading = headings[column] ?? '';
    if (
      type === 'bank' &&
      known.length === 1 &&
      lacking.length === 1 &&
      Math.abs(known[0]! - column) === 1
    ) {
      return lacking[0]!;
    }
    const direction =
      MONEY_WORD.test(heading) && directionOf(heading, type === 'card' ? 'emoney' : type);
    const out = type === 'card' ? 'price' : 'moneyOut';
    return direction ? (direction > 0 ? 'moneyIn' : out) : 'unplaced';
  });
}

/** A lone 支払額 or 受取額 is only the amount, where the lines plainly name both directions. */
function withTwoWayAmount(block: Block, type: StatementType): Meanings {
  const {meanings} = block;
  if (countOf(meanings, meaning => hasMoney([meaning])) !== 1) {
    return meanings;
  }
  const namesBoth = samplesOf(block, 'kind', 'direction').some(sample =>
    namesBothDirections(sample, type),
  );
  const lone = namesBoth ? samplesOf(block, 'moneyIn', 'moneyOut') : [];
  return withVerdicts(meanings, allAs(lone, 'amount'));
}

/**
 * Codes such as USD after an account's amount are its currency, whatever their heading. Unnamed
 * decimals around them are a foreign amount and its rate.
 */
function withCurrencyFound(block: Block, type: StatementType): Meanings {
  const open = samplesOf(block, 'unknown');
  const codes = open.filter(({filled}) => filled.every(cell => CURRENCIES.has(cell)));
  const ofAmount = codes.filter(
    ({index}) => type !== 'card' && hasMoney(block.meanings.slice(index - 1, index)),
  );
  const foreign = open.filter(
    ({index, filled}) =>
      filled.some(cell => /^-?[\d,]+\.\d+$/.test(cell)) &&
      codes.some(code => Math.abs(code.index - index) === 1 && !code.filled.every(isYen)),
  );
  return withVerdicts(block.meanings, [
    ...allAs(ofAmount, 'currency'),
    ...allAs(foreign, 'ignored'),
  ]);
}

/** Text under no known heading describes the rows where nothing else does. */
function withWordsFound(block: Block, type: StatementType): Meanings {
  const {headings, meanings} = block;
  const worded = samplesOf(block, 'unknown').filter(
    sample =>
      !holdsFigures(sample) && mostly(sample, cell => hasWords(cell) && !dateLikeness(cell)),
  );
  if (hasAny(meanings, 'payee', 'name', 'detail')) {
    return withVerdicts(meanings, allAs(worded, 'words'));
  }
  return withVerdicts(
    meanings,
    type === 'card' && headings.length === 0 ? cardWords(block, worded) : allAs(worded, 'payee'),
  );
}

/** A card's other words may change from one statement to the next, so only the first full column is the payee. */
function cardWords(block: Block, worded: Sample[]): Verdicts {
  const says = (pattern: RegExp) => (sample: Sample) =>
    mostly(sample, cell => pattern.test(readable(cell)));
  const isPlan = says(/^(\d+回|一括|分割|リボ?$|リボ払|ボーナス)/);
  const isLabel = says(/^(ご?(本人|家族)(会員)?|ショッピング)$|様$|^[\w :]*\d{9}$/);
  const [date = 0] = dateColumns(block.meanings);
  // What repeats before the date is more often the card's name or its holder's.
  const names = sortBy(
    worded.filter(sample => !isPlan(sample) && !isLabel(sample)),
    ({index, filled}) => Number(index < date && new Set(filled).size === 1),
  );
  const [payee] = sortBy(names, ({filled}) => -filled.length);
  return [...allAs(samplesOf(block, 'unknown').filter(isPlan), 'plan'), [payee, 'payee']];
}
