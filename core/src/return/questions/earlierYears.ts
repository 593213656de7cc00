import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import {lossesOf} from '../facts/incomeFacts';
import {amountNeeded, formDetail} from './details';
import {FROM_LAST_YEAR, knownFrom, type Question} from './question';

const PREPAID = text('予定納税', 'Prepaid tax');

/** What earlier returns leave to this one: tax billed in advance, and losses. */
export function earlierYearQuestions(year: Circumstances): Question[] {
  const {taxYear, record, last, carried} = year;
  return [
    {
      key: 'prepaid',
      ask: text('予定納税の通知は届きましたか？', 'Were you told to prepay income tax?'),
      help: text(
        `前の年の税額が15万円以上だと、${taxYear}年6月ごろに「予定納税額の通知書」が届きます。`,
        `If the year before’s tax was ¥150,000 or more, a notice (予定納税額の通知書) came in about June ${taxYear}.`,
      ),
      deliberate: last?.answers.prepaid,
      detail: formDetail(
        {name: 'prepaid'},
        amountNeeded(PREPAID),
        record.prepaidYen ? [{title: PREPAID, amountYen: record.prepaidYen}] : [],
      ),
    },
    {
      key: 'losses',
      ask: text(
        '前の年から繰り越した事業の赤字はありますか？',
        'Are you bringing a business loss forward?',
      ),
      help: text(
        `青色申告した${taxYear - 3}〜${taxYear - 1}年分の赤字です。${taxYear - 1}年分の申告書第四表に載っています。`,
        `From blue returns for ${taxYear - 3} to ${taxYear - 1}. It is on the loss schedule (第四表) of your ${taxYear - 1} return.`,
      ),
      // Books that were never filed may be only part of a year, so their loss is no answer.
      known: knownFrom(FROM_LAST_YEAR, carried?.filed ? carried.losses.length > 0 : null),
      deliberate: lossesOf(year).length > 0,
      detail: formDetail(
        {name: 'losses'},
        amountNeeded(text('繰り越した赤字', 'Loss brought forward')),
        lossesOf(year).map(({amount}) => ({title: amount.label, amountYen: amount.amountYen})),
      ),
    },
  ];
}
