import {possibleFormerJobs} from '../../deductions/slipOverlap';
import {formatYen, groupDigits} from '../../money';
import {yenOf} from '../../tax/income/explain';
import {asWritten, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {soFar} from '../facts/factsOf';
import {booksIncome, papersOfYear} from '../papers';
import {incomeDetail} from './details';
import {backedBy, FROM_FINDER, FROM_LAST_YEAR, knownFrom, type Question, yesFrom} from './question';

/** Side work whose receipts were over this two years earlier needs a 収支内訳書 (所得税法 第120条第6項). */
const STATEMENT_RECEIPTS_YEN = 10_000_000;

function employed({taxYear, slips, profile}: Circumstances): Question {
  return {
    key: 'employed',
    ask: text(
      `${taxYear}年に給与を受け取りましたか？`,
      `Were you paid by an employer in ${taxYear}?`,
    ),
    help: text(
      'パートや、年の途中で辞めた勤務先も含めて、すべての源泉徴収票が必要です。',
      'The return needs the withholding slip (源泉徴収票) of every job, part-time ones and any you left included.',
    ),
    known: knownFrom(FROM_FINDER, profile.finderAnswers.employmentIncome),
    ...backedBy(text('給与', 'Pay'), {
      rows: slips.map(({id, payer, grossPayYen}) => ({
        title: asWritten(payer),
        amountYen: grossPayYen,
        form: {name: 'slip', id},
      })),
      needed: text('源泉徴収票を追加してください', 'Add your withholding slip'),
      add: {label: text('源泉徴収票を追加', 'Add a withholding slip'), form: {name: 'slip'}},
    }),
  };
}

/** An adjusted slip includes the year's former jobs, and only its remarks say so. */
function formerJobIncluded({slips}: Circumstances): Question[] {
  const later = slips.find(slip => slip.yearEndAdjusted);
  const payers = later ? possibleFormerJobs(later, slips).map(slip => slip.payer) : [];
  if (!later || payers.length === 0) {
    return [];
  }
  return [
    {
      key: 'formerJobIncluded',
      ask: text(
        `${later.payer}の源泉徴収票に、${payers.join('や')}の給与は含まれていますか？`,
        `Does the slip from ${later.payer} include your pay from ${payers.join(' or ')}?`,
      ),
      help: text(
        '「摘要」欄に前職として書かれていれば「はい」です。同じ給与を二重に数えないために確認します。かけもちの仕事なら「いいえ」です。',
        'Yes if its remarks (摘要) name it as a former job, so that the pay is not counted twice. No for a job that you held alongside.',
      ),
      deliberate: true,
      detail: {
        rows: [],
        needed: text(
          '摘要にある前職の金額を、源泉徴収票の「前職分・摘要」に入力してください',
          'Copy the former job’s figures into “Former jobs and remarks” on that slip',
        ),
        add: {
          label: text('前職分を入力する', 'Enter the former job'),
          form: {name: 'slip', id: later.id},
        },
      },
    },
  ];
}

/** Shows that the books are counted, and keeps a side job from being filed without its income. */
function bookedIncome({profile, books, record}: Circumstances): Question {
  const amountYen = yenOf(books.figures.revenue);
  const topic =
    profile.mode === 'business'
      ? text('事業の収入', 'Business income')
      : text('副業の収入', 'Side job income');
  const title = text('帳簿の収入の合計', 'Total in your journal');
  const typedHere = record.incomes.some(income => income.kind === 'sideWork');
  return {
    key: 'bookedIncome',
    ask: text('副業で収入を得ましたか？', 'Did your side job bring in anything?'),
    help: text(
      '帳簿に記録した収入と経費が、そのまま申告に入ります。12月までにした仕事は、入金が翌年でも含めます。',
      'The income and costs in your journal go straight onto the return. Include work done by December, even if it was paid later.',
    ),
    when: () => amountYen > 0 || (profile.mode === 'sideJob' && !typedHere),
    known: yesFrom(FROM_FINDER, profile.finderAnswers.sideIncome),
    deliberate: true,
    ...backedBy(topic, {
      rows: amountYen > 0 ? [{title, amountYen, form: {name: 'salesEntries'}}] : [],
      needed: text('副業の収入を帳簿に記録してください', 'Record your side income in the journal'),
      add: {label: text('取引を追加', 'Add an entry'), form: {name: 'entry'}},
    }),
  };
}

function sideWork(year: Circumstances): Question {
  const {mode, finderAnswers} = year.profile;
  const backing = incomeDetail(year, 'sideWork');
  return {
    key: 'sideWork',
    ask:
      mode === 'business'
        ? text('事業とは別の副収入はありましたか？', 'Any side income apart from your business?')
        : text('副業の収入はありましたか？', 'Did you have any side income?'),
    help: text(
      '原稿料、講演料、配達など。申告するときは、20万円以下でも含めます。支払調書や入金の明細で確認できます。',
      'Such as writing, talks or deliveries. If you file, it counts even under ¥200,000. See the payer’s statement (支払調書).',
    ),
    when: () => mode !== 'sideJob' || backing.settledAs,
    known: yesFrom(FROM_FINDER, !booksIncome(year) && finderAnswers.sideIncome),
    ...backing,
  };
}

function otherIncomes(year: Circumstances): Question[] {
  return [
    {
      key: 'pension',
      ask: text('公的年金を受け取りましたか？', 'Did you receive a public pension?'),
      help: text(
        '1月に届く「公的年金等の源泉徴収票」を見ます。遺族年金と障害年金は含めません。',
        'See the pension slip (公的年金等の源泉徴収票) sent in January. Survivor’s and disability pensions do not count.',
      ),
      ...incomeDetail(year, 'pension'),
    },
    {
      key: 'dividends',
      ask: text(
        '申告したい国内株式の配当はありますか？',
        'Any dividends on Japanese shares to declare?',
      ),
      help: text(
        '配当金計算書を見ます。NISAの配当や、投資信託・ETF・REIT・外国株の分は含めません。上場株式の配当は、申告しないことも選べます。',
        'See the dividend statement (配当金計算書). Leave out NISA, funds, ETFs, REITs and foreign shares. Dividends on listed shares need not be declared.',
      ),
      ...incomeDetail(year, 'dividends'),
    },
    {
      key: 'occasional',
      ask: text(
        '保険の満期金や賞金を受け取りましたか？',
        'Did a policy mature, or did you win a prize?',
      ),
      help: text(
        '解約返戻金やふるさと納税の返礼品も含みます。もうけが合わせて50万円以下なら税金はかかりません。保険会社の支払通知で確認できます。',
        'Surrender values and hometown donation gifts count too. Gains of up to ¥500,000 in all bear no tax. See the insurer’s payment notice.',
      ),
      ...incomeDetail(year, 'occasional'),
    },
    {
      key: 'otherMisc',
      ask: text(
        '個人年金や暗号資産の収入はありましたか？',
        'Any income from a private annuity or crypto-assets?',
      ),
      help: text(
        '保険会社の年金支払証明書や、取引所の年間取引報告書を見ます。',
        'See the insurer’s annuity statement or the exchange’s annual report (年間取引報告書).',
      ),
      ...incomeDetail(year, 'otherMisc'),
    },
  ];
}

function aboutIncomes(year: Circumstances): Question[] {
  const {taxYear, rules, record, slips, last} = year;
  const before = papersOfYear(year, taxYear - 2);
  const bookedYen = before?.profile.mode === 'sideJob' ? yenOf(before.books.figures.revenue) : 0;
  const minimum = formatYen(rules.homeWorkerExpensesYen);
  const limit = formatYen(STATEMENT_RECEIPTS_YEN);
  return [
    {
      key: 'homeWorker',
      ask: text(
        '内職、集金、外交員など、決まった相手のために続けている仕事ですか？',
        'Is your work steady personal service for particular clients?',
      ),
      help: text(
        `あてはまれば、経費が少なくても最大${minimum}を経費にできます（家内労働者等の特例）。店や教室のように、不特定の人が相手の仕事は対象外です。`,
        `Home piecework, collecting and canvassing are examples. Up to ${minimum} then counts as expenses, even if you spent less. A shop or class open to anyone does not qualify.`,
      ),
      when: earlier => {
        const {facts, incomes} = soFar(year, {...earlier, homeWorker: true});
        const works = [facts.business?.revenue, facts.sideWork?.revenue].some(yenOf);
        return works && Object.values(incomes.homeWorkerExpenses).some(yenOf);
      },
      known: yesFrom(FROM_LAST_YEAR, last?.answers.homeWorker),
    },
    {
      key: 'sideReceiptsLarge',
      ask: text(
        `${taxYear - 2}年の副業の収入は${groupDigits(STATEMENT_RECEIPTS_YEN / 10_000)}万円を超えましたか？`,
        `Were your side receipts in ${taxYear - 2} over ${limit}?`,
      ),
      help: text(
        '経費を引く前の金額です。超えていれば、申告書に収支内訳書を付けます。',
        'Before expenses. If so, an income and expense statement goes with the return.',
      ),
      when: earlier => booksIncome(year) === 'sideWork' || earlier.sideWork,
      known: yesFrom(text('帳簿から', 'From your books'), bookedYen > STATEMENT_RECEIPTS_YEN),
    },
    {
      key: 'payResidentTaxSelf',
      ask: text(
        '給与以外の所得の住民税は、自分で納めますか？',
        'Will you pay the resident tax on your other income yourself?',
      ),
      help: text(
        '「はい」なら納付書が自宅に届きます（自分で納付）。「いいえ」なら給与から天引きされ、税額が勤務先に通知されます。',
        'With yes, the bill comes to your home (自分で納付). With no, it is taken from your pay and your employer is told the amount.',
      ),
      when: () =>
        slips.length > 0 &&
        (booksIncome(year) || record.incomes.some(income => income.kind !== 'pension')),
      known: knownFrom(FROM_LAST_YEAR, last?.answers.payResidentTaxSelf),
      deliberate: true,
    },
  ];
}

export function incomeQuestions(year: Circumstances): Question[] {
  return [
    employed(year),
    ...formerJobIncluded(year),
    bookedIncome(year),
    sideWork(year),
    ...otherIncomes(year),
    ...aboutIncomes(year),
  ];
}
