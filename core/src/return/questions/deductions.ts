import type {ItemKind} from '../../records/deductionItem';
import {steps} from '../../tax/income/explain';
import {asWritten, type Text, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {quakePair} from '../facts/paymentFacts';
import {amountNeeded, formDetail, itemDetail} from './details';
import {healthQuestions} from './health';
import {housingQuestions} from './housing';
import type {Question} from './question';

const BESIDES_SLIP = text(
  '源泉徴収票に載っている分は計算済みです。',
  'What is on your slip is already counted.',
);

const BESIDES_PENSION = text(
  '年金から天引きされた分は計算済みなので、含めません。',
  'Leave out what was taken from your pension, which is already counted.',
);

function premiums(year: Circumstances): Question[] {
  const fromPension = year.record.incomes.some(income => income.socialInsuranceYen > 0);
  const onSlip = year.slips.length > 0 && BESIDES_SLIP;
  const adjusted = year.slips.some(slip => slip.yearEndAdjusted);
  const paid = (ja: string, en: string) =>
    adjusted
      ? text(
          `年末調整に出していない${ja}はありますか？`,
          `Any ${en} left out of your year-end adjustment?`,
        )
      : text(`${ja}を自分で支払いましたか？`, `Did you pay any ${en} yourself?`);
  // Unless it is marked as separate, a premium is taken to be one that the slip already holds.
  const detail = (kinds: [ItemKind, ...ItemKind[]], topic: Text, add: Text, isUsual = false) => {
    const offSlip = text(`源泉徴収票にない${add.ja}`, `${add.en} not on the slip`);
    return {
      ...itemDetail(year, kinds, topic, adjusted ? offSlip : add, {countSeparately: adjusted}),
      deliberate: isUsual || year.earlier?.items.some(item => kinds.includes(item.kind)),
    };
  };
  // Whoever is insured through no employer pays for their own pension and health cover.
  const selfInsured =
    year.profile.mode === 'business' && year.slips.every(slip => slip.socialInsuranceYen === 0);
  return [
    {
      key: 'socialInsurance',
      ask: paid('国民年金や国民健康保険の保険料', 'national pension or health premiums'),
      help: steps(
        text(
          '家族の分も含みます。年金は控除証明書、健康保険は市区町村の納付額のお知らせを見ます。',
          'Your family’s count too. See the pension certificate (控除証明書) and your municipality’s notice of premiums paid.',
        ),
        onSlip,
        fromPension && BESIDES_PENSION,
      ),
      ...detail(
        ['socialInsurance'],
        text('社会保険料', 'Social insurance'),
        text('社会保険料を追加', 'Add social insurance'),
        selfInsured,
      ),
    },
    {
      key: 'mutualAid',
      ask: paid('iDeCoや小規模企業共済の掛金', 'iDeCo or mutual aid contributions'),
      help: text(
        '秋ごろに届く「掛金払込証明書」の合計金額です。',
        'The total on the certificate (掛金払込証明書) sent in the autumn.',
      ),
      ...detail(
        ['mutualAid'],
        text('iDeCo・共済の掛金', 'iDeCo and mutual aid'),
        text('掛金を追加', 'Add a contribution'),
      ),
    },
    {
      key: 'lifeInsurance',
      ask: paid('生命保険・医療保険・個人年金の保険料', 'life, medical or annuity premiums'),
      help: text(
        '「生命保険料控除証明書」の、12月までの申告額です。',
        'The amount to December (申告額) on the insurer’s certificate.',
      ),
      ...detail(
        ['newGeneral', 'oldGeneral', 'care', 'newAnnuity', 'oldAnnuity'],
        text('生命保険料', 'Life insurance'),
        text('生命保険料を追加', 'Add life insurance'),
      ),
    },
    {
      key: 'earthquake',
      ask: paid('地震保険料', 'earthquake premiums'),
      help: text(
        '「地震保険料控除証明書」を見ます。火災保険だけの契約は対象外です。',
        'See the insurer’s certificate (地震保険料控除証明書). Fire cover alone does not count.',
      ),
      ...detail(
        ['earthquake', 'oldLongTerm'],
        text('地震保険料', 'Earthquake insurance'),
        text('地震保険料を追加', 'Add earthquake insurance'),
      ),
    },
    {
      key: 'sameQuakeContract',
      ask: text(
        '地震保険料と旧長期損害保険料は、同じ契約のものですか？',
        'Are the earthquake and old long-term premiums for one contract?',
      ),
      help: text(
        '証明書の証券番号が同じなら「はい」です。どちらか有利なほうだけを使います。',
        'Yes if the certificate gives one policy number. Only the better of the two then counts.',
      ),
      when: () => quakePair(year.items),
      deliberate: true,
    },
  ];
}

function donations(year: Circumstances): Question {
  return {
    key: 'donations',
    ask: text(
      'ふるさと納税や寄附をしましたか？',
      'Did you make hometown donations or other gifts?',
    ),
    help: text(
      '寄附金受領証明書を見ます。確定申告をするとワンストップ特例は無効になるので、申請済みの分もすべて入れてください。',
      'See each receipt (寄附金受領証明書). Filing voids one-stop forms, so include the gifts you sent one for.',
    ),
    ...itemDetail(
      year,
      ['donation'],
      text('寄附', 'Donations'),
      text('寄附を追加', 'Add a donation'),
    ),
  };
}

function casualtyLoss({record: {casualty}}: Circumstances): Question {
  return {
    key: 'casualty',
    ask: text(
      '災害や盗難で、住まいや家財に損害がありましたか？',
      'Did a disaster or theft damage your home or belongings?',
    ),
    help: text(
      'り災証明書、被害届、修理の領収書を見ます。詐欺の被害は対象外です。',
      'See the damage certificate (り災証明書), police report and repair bills. Fraud does not count.',
    ),
    detail: formDetail(
      {name: 'casualty'},
      amountNeeded(text('災害や盗難の損害', 'Casualty loss')),
      casualty ? [{title: asWritten(casualty.cause), amountYen: casualty.lossYen}] : [],
    ),
  };
}

export function deductionQuestions(year: Circumstances): Question[] {
  return [
    ...premiums(year),
    ...healthQuestions(year),
    donations(year),
    ...housingQuestions(year),
    casualtyLoss(year),
  ];
}
