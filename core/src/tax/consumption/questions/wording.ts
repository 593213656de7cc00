import type {AnswerKey, ConsumptionAnswers} from '../../../records/consumptionReturn';
import type {BusinessType} from '../../../records/entry';
import {type Text, text} from '../../../text';

type KindOf<Value> = [Value] extends [boolean]
  ? 'yesNo'
  : [Value] extends [BusinessType]
    ? 'businessType'
    : [Value] extends [number]
      ? 'yen'
      : [Value] extends [string]
        ? 'date'
        : 'yenByRate';

export type Wording<Key extends AnswerKey> = {
  /** The control that takes the answer. */
  kind: KindOf<NonNullable<ConsumptionAnswers[Key]>>;
  question: Text;
  /** Why it is asked and where to find the answer. */
  help: Text;
};

/** Each question's words for the tax year `y`. `flow.ts` says when it is asked. */
// prettier-ignore
export const WORDING: {[Key in AnswerKey]: (y: number) => Wording<Key>} = {
  invoiceRegistered: y => ({
    kind: 'yesNo',
    question: text(`${y}年に、インボイス発行事業者として登録されていた期間はありますか？`, `Were you a registered invoice issuer at any time in ${y}?`),
    help: text('登録していれば、税務署の登録通知書に「T」と13桁の番号があります。登録した人は、売上が少なくても消費税の申告が必要です。', 'If so, the tax office sent you a notice with a number: T and 13 digits. A registered issuer files consumption tax however small the sales.'),
  }),
  basePeriodOverLimit: y => ({
    kind: 'yesNo',
    question: text(`${y - 2}年の売上は1,000万円を超えていましたか？`, `Were your sales in ${y - 2} over ¥10,000,000?`),
    help: text(`${y - 2}年分の青色申告決算書か収支内訳書の「売上（収入）金額」で確認できます。給与は含めません。開業前なら「いいえ」です。`, `See 売上（収入）金額 on your blue financial statement or income and expense statement for ${y - 2}. Salary does not count. If you had not started yet, answer no.`),
  }),
  basePeriodSalesYen: y => ({
    kind: 'yen',
    question: text(`${y - 2}年の課税売上高はいくらでしたか？`, `What were your taxable sales in ${y - 2}?`),
    help: text('申告書に載せる金額です。消費税を申告していた期間の売上は税抜で、免税だった期間の売上は受け取った金額のまま合計します。輸出は含め、給与や補助金は含めません。開業前なら0円です。', 'The return prints this amount. Add sales without tax for any months when you were liable, and whole sales for any when you were exempt. Exports count; salary and grants do not. If you had not started yet, enter 0.'),
  }),
  firstHalfSalesOverLimit: y => ({
    kind: 'yesNo',
    question: text(`${y - 1}年の1月から6月の売上は1,000万円を超えていましたか？`, `Were your sales from January to June ${y - 1} over ¥10,000,000?`),
    help: text(`半年分だけで判定します。${y - 1}年の帳簿か、青色申告決算書2ページ目の「月別売上（収入）金額」で確認できます。`, `Only those six months count. See your books for ${y - 1}, or the monthly sales on page 2 of that year's blue financial statement.`),
  }),
  firstHalfWagesOverLimit: y => ({
    kind: 'yesNo',
    question: text(`${y - 1}年の1月から6月に支払った給与も1,000万円を超えていましたか？`, `Did you also pay over ¥10,000,000 in wages from January to June ${y - 1}?`),
    help: text('この半年の判定は、売上の代わりに、従業員や専従者に支払った給与と賞与で行えます。人を雇っていなければ「いいえ」です。', 'This test may use the wages and bonuses that you paid to staff and family workers in place of sales. If you employed nobody, answer no.'),
  }),
  unusualCase: () => ({
    kind: 'yesNo',
    question: text('事業の相続、1,000万円以上の資産の購入、消費税の特別な届出のどれかをしたことがありますか？', 'Have you ever inherited a business, bought a business asset of ¥10,000,000 or more, or made a special consumption tax election?'),
    help: text('特別な届出とは「課税事業者選択届出書」と「課税期間特例選択届出書」のことで、インボイスの登録や簡易課税の届出は含みません。ほとんどの人は「いいえ」です。', 'The special elections are to be taxed by choice (課税事業者選択届出書) and to file monthly or quarterly (課税期間特例選択届出書). Invoice registration and the simplified method do not count. Most people answer no.'),
  }),
  electedTaxable: y => ({
    kind: 'yesNo',
    question: text(`「消費税課税事業者選択届出書」は${y}年に有効ですか？`, `Is an election to be taxed (消費税課税事業者選択届出書) in force for ${y}?`),
    help: text('還付を受けるためなどに、自分から課税事業者になる届出です。「選択不適用届出書」を出すまで続きます。届出書の控えで確認できます。', 'People file it to become liable by choice, usually for a refund. It lasts until withdrawn. Check your copy of the form.'),
  }),
  inheritedBusiness: y => ({
    kind: 'yesNo',
    question: text(`${y - 2}年以降に相続した事業があり、その${y - 2}年の売上は1,000万円を超えますか？`, `Have you inherited, in ${y - 2} or later, a business whose ${y - 2} sales were over ¥10,000,000?`),
    help: text(`亡くなった方の決算書で確認します。相続が${y - 1}年までなら、自分の${y - 2}年の売上を足して判定します。`, `See the late owner's statements. If you inherited before ${y}, add your own sales in ${y - 2}.`),
  }),
  costlyAsset: y => ({
    kind: 'yesNo',
    question: text(`${y - 2}年か${y - 1}年に、一般課税で申告しながら高額な資産を買いましたか？`, `Did you buy a costly asset in ${y - 2} or ${y - 1} while filing by the general method?`),
    help: text('1つで税抜1,000万円以上の資産や在庫のことです。「課税事業者選択届出書」で課税事業者になって2年以内なら、税抜100万円以上の固定資産も含みます。買った年から3年間は申告が必要です。', 'This means one asset or item of stock of ¥10,000,000 or more without tax, or a fixed asset of ¥1,000,000 or more in the first two years of an election to be taxed. It keeps you liable for three years.'),
  }),
  shortenedPeriod: y => ({
    kind: 'yesNo',
    question: text(`${y}年は、課税期間を1か月か3か月に短縮していますか？`, `Have you elected to file monthly or quarterly in ${y}?`),
    help: text('「消費税課税期間特例選択届出書」を出した人だけが当てはまります。中間納付とは別のものです。ほとんどの人は「いいえ」です。', 'Only if you filed a 消費税課税期間特例選択届出書. Interim payments are something else. Most people answer no.'),
  }),
  registeredThisYear: y => ({
    kind: 'yesNo',
    question: text(`インボイスの登録日は${y}年中ですか？`, `Did your invoice registration begin in ${y}?`),
    help: text('年の途中で登録した人は、登録日からの取引だけを申告します。', 'If you registered during the year, only dealings from that day on are taxed.'),
  }),
  registeredOn: () => ({
    kind: 'date',
    question: text('登録日はいつですか？', 'On what day did it begin?'),
    help: text('申請した日ではなく、登録通知書の「登録年月日」です。国税庁の適格請求書発行事業者公表サイトでも確認できます。', "Use 登録年月日 on the registration notice, not the day you applied. The National Tax Agency's public list of issuers shows it too."),
  }),
  simplifiedElected: y => ({
    kind: 'yesNo',
    question: text(`${y}年分に適用される「簡易課税制度選択届出書」を出していますか？`, `Have you elected the simplified method (簡易課税制度選択届出書) for ${y}?`),
    help: text('実際の経費の代わりに、業種ごとの割合で税額を計算する届出です。取りやめるまで続きます。届出書の控えの「適用開始課税期間」で確認できます。', 'It replaces your real costs with a set percentage for your trade, and lasts until withdrawn. Your copy of the form shows its first year under 適用開始課税期間.'),
  }),
  businessType: () => ({
    kind: 'businessType',
    question: text('主な仕事はどれに当たりますか？', 'Which of these is your main line of work?'),
    help: text('簡易課税の税額の計算に使います。届出をしていない方も、届け出ると得になるかが分かります。別の区分の売上は、取引ごとに変えられます。', 'It sets the tax under the simplified method. If you have not elected that, it shows whether electing would pay. A sale of another type can be marked on its own entry.'),
  }),
  firstHalfSalesLarge: y => ({
    kind: 'yesNo',
    question: text(`${y - 1}年の1月から6月の課税売上高は5,000万円を超えていましたか？`, `Were your taxable sales from January to June ${y - 1} over ¥50,000,000?`),
    help: text('税抜で判定します。5,000万円以下なら、1万円未満の仕入れはインボイスがなくても全額を控除できます。', 'Count them without tax. If they were not, a purchase under ¥10,000 earns full credit with no invoice.'),
  }),
  soldAssets: y => ({
    kind: 'yesNo',
    question: text(`${y}年に、固定資産台帳にない事業用の機材や道具を売りましたか？`, `In ${y}, did you sell any business equipment that is not in your list of fixed assets?`),
    help: text('売却や下取りの代金にも消費税がかかります。台帳に記録した売却と、売上高や雑収入として記帳したものは計算済みです。免税だった期間の分は除きます。', 'A sale or trade-in is taxable. Those recorded under fixed assets, sales or other income are already counted. Leave out any made while you were exempt.'),
  }),
  assetSalesYen: () => ({
    kind: 'yen',
    question: text('売った代金は合わせていくらですか？', 'What did they sell for in all?'),
    help: text('帳簿上の価額やもうけではなく、税込の代金です。私用と兼用のものは事業の割合の分だけにし、土地は除きます。', 'Enter the price with tax, not the book value or the gain. For something also used privately, enter the business share. Leave out land.'),
  }),
  exemptLastYear: y => ({
    kind: 'yesNo',
    question: text(`${y - 1}年の年末は免税事業者でしたか？`, `Were you exempt at the end of ${y - 1}?`),
    help: text(`${y - 1}年分の消費税の申告が不要だったなら「はい」です。持ち越した在庫の消費税を差し引けます。`, `Answer yes if no consumption tax return was due for ${y - 1}. The tax inside the stock that you brought forward then comes off.`),
  }),
  openingStockYen: () => ({
    kind: 'yenByRate',
    question: text('課税事業者になる前日の在庫は、税率ごとにいくらでしたか？', 'What stock did you hold the day before you became liable, at each rate?'),
    help: text('免税だった間に仕入れた商品や材料の、税込の仕入値です。棚卸表で確認し、その明細は保存してください。なければ0円です。', 'Enter the cost, with tax, of goods and materials bought while you were exempt. Take it from your stock count, and keep that list. Enter 0 for none.'),
  }),
  exemptNextYear: y => ({
    kind: 'yesNo',
    question: text(`${y + 1}年は免税事業者に戻りますか？`, `Will you be exempt again in ${y + 1}?`),
    help: text(`${y - 1}年の課税売上高が1,000万円以下で、${y + 1}年にインボイスの登録もなければ、ふつうは免税に戻ります。その場合、年末の在庫の消費税は差し引けません。`, `Usually so if your taxable sales in ${y - 1} were ¥10,000,000 or less and you will not be a registered issuer in ${y + 1}. The tax inside your closing stock then earns no credit.`),
  }),
  closingStockYen: y => ({
    kind: 'yenByRate',
    question: text(`年末の在庫のうち${y}年に仕入れた分は、税率ごとにいくらですか？`, `How much of your closing stock was bought in ${y}, at each rate?`),
    help: text('税込の仕入値です。12月31日の棚卸表で確認できます。', 'Enter its cost with tax, from your stock count of 31 December.'),
  }),
  importedGoods: y => ({
    kind: 'yesNo',
    question: text(`${y}年に、事業用の品物を輸入して税関に消費税を納めましたか？`, `Did you pay consumption tax at customs on goods for the business in ${y}?`),
    help: text('配送業者が立て替えた分も含みます。二重に差し引かないよう、輸入した品物の代金とその消費税は「不課税」で記帳してください。', 'Tax that a carrier paid for you counts too. Enter the price of those goods and that tax as out of scope, so that it is not deducted twice.'),
  }),
  importTaxYen: () => ({
    kind: 'yenByRate',
    question: text('税関に納めた消費税（国税）は、税率ごとにいくらですか？', 'How much national tax did you pay at customs, at each rate?'),
    help: text('課税事業者だった期間の、輸入許可通知書の「消費税」の合計です。「地方消費税」と「関税」は含めません。', 'Add up 消費税 on your import permits (輸入許可通知書) for the time when you were liable. Leave out 地方消費税 and duty (関税).'),
  }),
  reverseCharge: y => ({
    kind: 'yesNo',
    question: text(`${y}年に「リバースチャージ方式の対象」と書かれた請求を受けましたか？`, `Did any bill in ${y} say that the reverse charge (リバースチャージ) applies?`),
    help: text('海外の会社のネット広告などが当たります。非課税の売上が5%を超える人は、その消費税を自分で申告します。', 'Online advertising from a company abroad is the usual case. When over 5% of your sales are non-taxable, you declare that tax yourself.'),
  }),
  recoveredDebts: y => ({
    kind: 'yesNo',
    question: text(`以前の消費税の申告で貸倒れにした代金を、${y}年に回収しましたか？`, `In ${y}, did you recover a debt written off on an earlier consumption tax return?`),
    help: text('差し引いた消費税を戻します。売上と二重にならないよう、その入金は「不課税」で記帳してください。ほとんどの人は「いいえ」です。', 'The tax deducted then is added back. Enter the receipt as out of scope, so that it is not also a sale. Most people answer no.'),
  }),
  recoveredDebtsYen: () => ({
    kind: 'yenByRate',
    question: text('回収した金額は、税率ごとにいくらですか？', 'How much did you recover, at each rate?'),
    help: text('税込の金額を、もとの売上の税率で分けます。', 'Enter it with tax, at the rate of the original sale.'),
  }),
  interimAssessed: y => ({
    kind: 'yesNo',
    question: text(`${y}年分の消費税の中間納付はありましたか？`, `Were you billed for interim consumption tax for ${y}?`),
    help: text('前年の消費税（国税）が48万円を超えると、税務署から年の途中に通知が届きます。所得税の予定納税とは別のものです。', "The tax office sends a notice during the year when the last year's national tax was over ¥480,000. Prepaid income tax (予定納税) is something else."),
  }),
  interimNationalYen: () => ({
    kind: 'yen',
    question: text('中間納付の消費税（国税）は合計いくらですか？', 'How much interim national tax was billed in all?'),
    help: text('税務署からの通知の「中間納付税額」です。まだ納めていない分も含めます。', "It is 中間納付税額 on the tax office's notice. Include any that you have yet to pay."),
  }),
  interimLocalYen: () => ({
    kind: 'yen',
    question: text('中間納付の地方消費税は合計いくらですか？', 'How much interim local tax was billed in all?'),
    help: text('同じ通知の「中間納付譲渡割額」です。', 'It is 中間納付譲渡割額 on the same notice.'),
  }),
};
