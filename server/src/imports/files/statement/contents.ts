import type {StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {cellAt, countOf, hasWords, yenIn} from '../cells';
import {withAmountsFound} from './amountColumns';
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
  withOtherDirection,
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
function withForeignAmounts({meanings, lines}: Block): Meanings {
  const isForeign = (column: number) =>
    meanings[column] === 'currencyOfNext' && lines.some(({cells}) => !isYen(cellAt(cells, column)));
  const isAmount = (meaning: Meaning) => ['price', 'amount', 'billed'].includes(meaning);
  const hasTwo = countOf(meanings, isAmount) > 1;
  return meanings.map((meaning, column) => {
    if (hasTwo) {
      return isAmount(meaning) && isForeign(column - 1) ? 'foreignAmount' : meaning;
    }
    return isForeign(column) && isAmount(meanings[column + 1] ?? 'unknown') ? 'currency' : meaning;
  });
}

/** 入出金 and 収支 head an amount in some files, and the word for its direction in others. */
function withDirectionWords(block: Block): Meanings {
  const signed = block.meanings.includes('amount') ? samplesOf(block, 'signedAmount') : [];
  return withVerdicts(
    block.meanings,
    allAs(
      signed.filter(sample => !holdsFigures(sample)),
      'direction',
    ),
  );
}

/** Where only one direction has a heading that we know, the other is the neighbour that takes turns with it. */
function withOtherDirection({meanings, lines}: Block): Meanings {
  const hasIn = meanings.includes('moneyIn');
  if (hasIn === meanings.includes('moneyOut') || hasAny(meanings, 'price', 'amount')) {
    return meanings;
  }
  const known = meanings.indexOf(hasIn ? 'moneyIn' : 'moneyOut');
  const partner = [known + 1, known - 1].find(column => {
    const filled =
      meanings[column] === 'unknown' ? lines.filter(({cells}) => yenIn(cellAt(cells, column))) : [];
    return filled.length > 2 * countOf(filled, ({cells}) => yenIn(cellAt(cells, known)));
  });
  return partner === undefined ? meanings : meanings.with(partner, hasIn ? 'moneyOut' : 'moneyIn');
}

/** A lone 支払額 or 受取額 is only the amount, where the lines plainly name both directions. */
function withTwoWayAmount(block: Block, type: StatementType): Meanings {
  const {meanings} = block;
  if (countOf(meanings, meaning => hasMoney([meaning])) !== 1) {
    return meanings;
  }
  const namesBoth = samplesOf(block, 'kind', 'direction').some(({filled}) => {
    const plain = [...new Set(filled)].map(readable).filter(word => PLAIN_DIRECTION.test(word));
    return new Set(plain.map(word => directionOf(word, type))).size > 1;
  });
  const lone = namesBoth ? samplesOf(block, 'moneyIn', 'moneyOut') : [];
  return withVerdicts(meanings, allAs(lone, 'amount'));
}

/** Codes such as USD after an account's amount are its currency, whatever their heading. */
function withCurrencyFound(block: Block, type: StatementType): Meanings {
  const codes = (type === 'card' ? [] : samplesOf(block, 'unknown')).filter(
    ({index, filled}) =>
      hasMoney(block.meanings.slice(index - 1, index)) &&
      filled.every(cell => CURRENCIES.has(cell)),
  );
  return withVerdicts(block.meanings, allAs(codes, 'currency'));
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
  const isLabel = says(/^(ご?(本人|家族)(会員)?|ショッピング)$|様$/);
  const [date = 0] = dateColumns(block.meanings);
  // What repeats before the date is more often the card's name or its holder's.
  const names = sortBy(
    worded.filter(sample => !isPlan(sample) && !isLabel(sample)),
    ({index, filled}) => Number(index < date && new Set(filled).size === 1),
  );
  const [payee] = sortBy(names, ({filled}) => -filled.length);
  return [...allAs(samplesOf(block, 'unknown').filter(isPlan), 'plan'), [payee, 'payee']];
}
