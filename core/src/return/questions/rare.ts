import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import {booksIncome} from '../papers';
import {incomeDetail} from './details';
import {notCovered, type Question} from './question';

function uncoveredIncomes(year: Circumstances): Question[] {
  return [
    {
      key: 'separateIncome',
      ask: text(
        '株・投資信託・FX・不動産の売却など、申告するものはありますか？',
        'Anything to declare from shares, funds, FX or selling property?',
      ),
      help: text(
        'NISAと、源泉徴収ありの特定口座だけなら、申告しなくてかまいません。証券会社の年間取引報告書で確認できます。',
        'NISA, and accounts that withhold the tax (源泉徴収ありの特定口座), need not be declared. See your broker’s annual report.',
      ),
      blocks: notCovered(
        '株式・投資信託・FX・不動産の売却などの所得',
        'income from shares, funds, FX or property sales',
      ),
    },
    {
      key: 'rental',
      ask: text('家賃や地代の収入はありましたか？', 'Did you let a home, land or a parking space?'),
      help: text(
        '1年分の収入と経費を入れると、税額の見込みに含めます。管理会社の年間収支報告で確認できます。',
        'The year’s rent and costs still count in the estimate. See your agent’s annual statement.',
      ),
      ...incomeDetail(year, 'rental'),
      blocks: notCovered('不動産所得の申告', 'rental income'),
    },
    {
      key: 'retirement',
      ask: text('退職金を受け取りましたか？', 'Did you receive a retirement lump sum?'),
      help: text(
        '「退職所得の源泉徴収票」があれば「はい」です。iDeCoの一時金も含みます。',
        'Yes if you have a slip for one (退職所得の源泉徴収票). A lump sum from iDeCo counts too.',
      ),
      blocks: notCovered('退職所得の申告', 'retirement income'),
    },
    {
      key: 'soldAsset',
      ask: booksIncome(year)
        ? text(
            '仕事用の車や機材、金、会員権を売りましたか？',
            'Did you sell business equipment, gold or a membership?',
          )
        : text('金や会員権などを売りましたか？', 'Did you sell gold, a membership or the like?'),
      help: booksIncome(year)
        ? text(
            '固定資産台帳に記録した売却は確認済みなので、含めません。生活に使っていた物も含めません。',
            'Leave out household goods, and any sale recorded under fixed assets, which is already checked.',
          )
        : text(
            '買取店の計算書で確認できます。服や家具など、生活に使っていた物は含めません。',
            'See the dealer’s statement. Clothes, furniture and other household goods do not count.',
          ),
      blocks: notCovered('譲渡所得の申告', 'capital gains'),
    },
  ];
}

function uncoveredCases({taxYear}: Circumstances): Question[] {
  return [
    {
      key: 'foreignTax',
      ask: text('外国で所得税を納めましたか？', 'Did you pay income tax to another country?'),
      help: text(
        '支払明細で外国の税金が引かれていれば「はい」です。海外の取引先への売上があるだけなら「いいえ」です。',
        'Yes if a payment statement shows foreign tax taken off. Sales to overseas clients are ordinary sales, and alone are a no.',
      ),
      blocks: notCovered('外国税額控除', 'the foreign tax credit'),
    },
    {
      key: 'livedAbroad',
      ask: text(
        `${taxYear}年に、海外に住んでいた期間はありますか？`,
        `Did you live outside Japan for part of ${taxYear}?`,
      ),
      help: text(
        '日本に住所がなかった期間のことです。旅行や短い出張は含めません。',
        'This means a time when your home was not in Japan. Holidays and short trips do not count.',
      ),
      blocks: notCovered(
        '非居住者だった期間がある年の申告',
        'a year in which you were a non-resident',
      ),
    },
    {
      key: 'otherCase',
      ask: text(
        '農業の収入や、特別な控除はありますか？',
        'Any farming income, or a special relief to claim?',
      ),
      help: text(
        '農業・山林の所得、海外の預金の利子、特定支出控除、平均課税、耐震・省エネ改修の控除、災害減免などです。',
        'Farming or forestry, interest from a bank abroad, employees’ specific expenses, income averaging, credits for refitting a home, or disaster relief.',
      ),
      blocks: notCovered('これらの所得や控除', 'these incomes and reliefs'),
    },
  ];
}

function alreadyFiled({taxYear, record, profile, today, deadline}: Circumstances): Question {
  const reason = text(
    '期限後の訂正は「更正の請求」か「修正申告」になり、帳場は対応していません。国税庁の「確定申告書等作成コーナー」か税務署で手続きしてください。',
    'After the deadline a return is corrected by a claim (更正の請求) or an amendment (修正申告), which Choba does not file. Use the National Tax Agency’s return site or your tax office.',
  );
  return {
    key: 'alreadyFiled',
    ask: text(
      `${taxYear}年分の確定申告は、すでに提出しましたか？`,
      `Have you already filed a return for ${taxYear}?`,
    ),
    help: text(
      '勤務先の年末調整だけなら「いいえ」です。e-Taxのメッセージボックスや申告書の控えで確認できます。',
      'An employer’s year-end adjustment is not a return. See your e-Tax message box or your own copy.',
    ),
    when: () => today > deadline && !profile.locked,
    settledAs: record.filedOn ? text('提出済みの申告', 'Already filed') : undefined,
    blocks: {on: true, reason},
  };
}

/** What Choba does not file. A yes to any of these blocks filing and says where to go. */
export function rareQuestions(year: Circumstances): Question[] {
  return [alreadyFiled(year), ...uncoveredIncomes(year), ...uncoveredCases(year)];
}
