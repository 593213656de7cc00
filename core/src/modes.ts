import type {FinderAnswers, Mode} from './records/profile';
import {type Text, text} from './text';

export const MODE_NAMES: Record<Mode, Text> = {
  business: text('事業', 'Business'),
  sideJob: text('かんたん副業', 'Easy Side Job'),
  deductionsOnly: text('控除のみ', 'Deductions Only'),
};

export const MODE_HINTS: Record<Mode, Text> = {
  business: text(
    'フリーランス・個人事業主向け。複式簿記で青色申告も白色申告もできます',
    'For freelancers and sole proprietors. Double-entry books for a blue or white return',
  ),
  sideJob: text(
    '給与のほかに副収入がある方向け。収入と経費をかんたんに記録します',
    'For side income beside a salary. Record income and costs in a simple form',
  ),
  deductionsOnly: text(
    '会社員・パートの方向け。医療費やふるさと納税の控除を申告します',
    'For employees and part-timers. Claim medical costs, donations and other deductions',
  ),
};

type FinderQuestion = {
  id: keyof FinderAnswers;
  ask: Text;
  help: Text;
  when?(answers: FinderAnswers): boolean;
};

export const FINDER_QUESTIONS: readonly FinderQuestion[] = [
  {
    id: 'businessIncome',
    ask: text('事業の収入はありますか？', 'Do you have business income?'),
    help: text(
      'フリーランスや個人事業主として、続けて行っている仕事の収入です。',
      'Income from ongoing work as a freelancer or sole proprietor.',
    ),
  },
  {
    id: 'employmentIncome',
    ask: text('給与の収入はありますか？', 'Do you have employment income?'),
    help: text(
      '会社員、パート、アルバイトの給料です。源泉徴収票がもらえます。',
      'Pay from a full-time or part-time job, which comes with a withholding slip.',
    ),
  },
  {
    id: 'sideIncome',
    ask: text('副業の収入はありますか？', 'Do you have any side income?'),
    help: text(
      '原稿料、配達、ネット販売など。掛け持ちのアルバイトは給与に入ります。',
      'Such as writing, deliveries or selling online. A second employer counts as employment.',
    ),
    when: answers => answers.businessIncome === false,
  },
  {
    id: 'sideIncomeOverLimit',
    ask: text('副業のもうけは20万円を超えますか？', 'Is your side income over ¥200,000?'),
    help: text(
      '1年間の収入から経費を引いた額です。見込みでかまいません。',
      "The year's receipts less costs. An estimate will do.",
    ),
    when: answers => answers.sideIncome === true,
  },
  {
    id: 'consumptionTaxLiable',
    ask: text('消費税の課税事業者ですか？', 'Are you liable for consumption tax?'),
    help: text(
      'インボイス登録をした方や、2年前の売上が1,000万円を超えた方は「はい」です。',
      'Yes if you registered to issue invoices, or your sales two years before were over ¥10,000,000.',
    ),
    when: answers => answers.businessIncome === true || answers.sideIncome === true,
  },
  {
    id: 'blueApprovalFiled',
    ask: text('青色申告の承認申請書を出しましたか？', 'Have you applied for blue return approval?'),
    help: text(
      'その年の3月15日まで（開業した年は開業から2か月以内）に税務署へ出す書類です。',
      'It goes to the tax office by 15 March of the tax year, or within two months of opening.',
    ),
    when: answers => answers.businessIncome === true,
  },
];

export const NO_FINDER_ANSWERS = Object.fromEntries(
  FINDER_QUESTIONS.map(({id}) => [id, null]),
) as FinderAnswers;

/** The questions that the answers so far call for, and the answers without any that no longer apply. */
export function followFinder(given: FinderAnswers): {
  asked: FinderQuestion[];
  answers: FinderAnswers;
} {
  const answers = {...NO_FINDER_ANSWERS};
  const asked = [];
  for (const question of FINDER_QUESTIONS) {
    if (question.when?.(answers) ?? true) {
      asked.push(question);
      answers[question.id] = given[question.id];
    }
  }
  return {asked, answers};
}

/** Null until every question asked has its answer. */
export function recommendMode(given: FinderAnswers): {mode: Mode; reason: Text} | null {
  const {asked, answers} = followFinder(given);
  if (asked.some(({id}) => answers[id] === null)) {
    return null;
  }
  if (answers.businessIncome) {
    return {
      mode: 'business',
      reason: text(
        '事業の収入があるので、帳簿と決算書が必要です。',
        'You have business income, which needs books and a financial statement.',
      ),
    };
  }
  if (answers.sideIncome) {
    const reason = answers.sideIncomeOverLimit
      ? text(
          '副業のもうけが20万円を超えるので、副業の収入と経費を記録して申告します。',
          'Your side income is over ¥200,000, so you record its receipts and costs and report them.',
        )
      : text(
          '20万円以下の副業でも、申告するときは一緒に申告する必要があります。',
          'Side income of ¥200,000 or less must still be included if you file.',
        );
    return {mode: 'sideJob', reason};
  }
  return {
    mode: 'deductionsOnly',
    reason: text(
      '事業や副業の収入がないので、帳簿は要りません。控除を入力するだけで申告できます。',
      'With no business or side income you need no books, only your deductions.',
    ),
  };
}
