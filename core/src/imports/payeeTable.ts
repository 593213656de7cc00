import type {BuiltInId} from '../books/builtInAccounts';
import type {TaxRate} from '../records/entry';
import {type Text, text} from '../text';

export type Trade = {
  name: Text;
  /** The account when the money was spent on the business. */
  accountId: BuiltInId;
  taxRate?: TaxRate;
  /** What such a line on a freelancer's statement usually is. */
  usually: 'business' | 'either' | 'private';
  /** One payee to a word, with its spellings joined by `|`. */
  brands?: string;
  /** Words that show the trade of a payee that is not listed. */
  words?: string;
};

export const TRADES: readonly Trade[] = [
  {
    name: text('電車・バス', 'Trains and buses'),
    accountId: 'travel',
    usually: 'business',
    brands: `jr東日本|jr東|東日本旅客鉄道|えきねっと jr東海|東海旅客鉄道|スマートex|エクスプレス予約|ex予約
      jr西日本|西日本旅客鉄道|e5489 東京メトロ|トウキョウメトロ osakametro|大阪メトロ willer|ウィラー`,
    words: `jr ジェイアール 鉄道 テツドウ 電鉄 デンテツ 地下鉄 交通局 モノレール 新幹線 バス 運賃 乗車券
      特急券 グリーン券 定期券 テイキケン`,
  },
  {
    name: text('タクシー', 'Taxis'),
    accountId: 'travel',
    usually: 'business',
    brands: 'goタクシー|goアプリ|タクシーgo sride didi uber|ubertrip 日本交通 国際自動車',
    words: 'タクシー taxi ハイヤー 交通 コウツウ',
  },
  {
    name: text('飛行機・宿泊', 'Flights and hotels'),
    accountId: 'travel',
    usually: 'either',
    brands: `ana|全日空|全日本空輸 jal|日本航空 スカイマーク|skymark peach ジェットスター|jetstar
      ソラシドエア スターフライヤー airdo 楽天トラベル|ラクテントラベル じゃらん 一休 jtb agoda|アゴダ
      bookingcom expedia|エクスペディア airbnb 東横イン|東横inn|トウヨコイン アパホテル ルートイン ドーミーイン`,
    words: '航空 コウクウ airlines ホテル hotel 旅館 トラベル',
  },
  {
    name: text('高速道路・駐車場・レンタカー', 'Tolls, parking and car hire'),
    accountId: 'travel',
    usually: 'business',
    brands: `etc nexco 首都高 阪神高速 タイムズ 三井のリパーク|リパーク 名鉄協商 akippa luup`,
    words: '高速道路 通行料 パーキング parking 駐車 レンタカー カーシェア',
  },
  {
    name: text('ガソリン・車の整備', 'Fuel and car care'),
    accountId: 'vehicleCosts',
    usually: 'either',
    brands: `eneos|エネオス 出光|イデミツ|apollostation|アポロステーション コスモ石油|コスモセキユ キグナス
      オートバックス イエローハット`,
    words: '石油 セキユ ガソリン 給油 洗車 車検',
  },
  {
    name: text('電話・インターネット', 'Phone and internet'),
    accountId: 'communication',
    usually: 'business',
    brands: `ドコモ|docomo|nttドコモ|ahamo kddi|au電話|au料金|povo uqモバイル|uqmobile|uqwimax
      ソフトバンク|softbank|linemo ワイモバイル|ymobile 楽天モバイル|ラクテンモバイル|rakutenmobile
      ntt|ntt東日本|ntt西日本|nttファイナンス ocn iij|iijmio mineo|オプテージ biglobe|ビッグローブ
      nuro|sonet|ソネット nifty|ニフティ jcom|ジェイコム`,
    words: '電話 デンワ 通信料 ツウシンリョウ 携帯 ケイタイ プロバイダ 光回線 wimax',
  },
  {
    name: text('サーバー・ソフトの利用料', 'Hosting and software subscriptions'),
    accountId: 'communication',
    usually: 'business',
    brands: `aws|amazonwebservices|アマゾンウェブサービス googlecloud googleworkspace|gsuite|googlegsuite
      googleone microsoft|マイクロソフト|msft adobe|アドビ github gitlab slack zoom notion figma canva
      dropbox chatwork|チャットワーク openai|chatgpt anthropic|claudeai jetbrains atlassian vercel heroku
      cloudflare digitalocean 1password deepl shopify wix さくらインターネット エックスサーバー|xserver
      お名前com|お名前ドットコム|onamae ムームードメイン ロリポップ conoha モリサワ サイボウズ
      マネーフォワード freee`,
    words: 'サーバー ドメイン クラウド hosting',
  },
  {
    name: text('アプリストア', 'App stores'),
    accountId: 'communication',
    usually: 'either',
    brands: 'applecombill|itunes|icloud googleplay',
  },
  {
    name: text('郵便', 'Postage'),
    accountId: 'communication',
    usually: 'business',
    brands: '日本郵便|郵便局|ニッポンユウビン|ユウビンキョク',
    words: '切手 レターパック',
  },
  {
    name: text('宅配便', 'Couriers'),
    accountId: 'packing',
    usually: 'business',
    brands: `ヤマト運輸|ヤマトウンユ|クロネコヤマト 佐川急便|サガワキュウビン 西濃運輸|セイノウウンユ
      福山通運 日本通運 クリックポスト dhl fedex`,
    words: '運輸 ウンユ 急便 宅配便 ゆうパック 送料 ダンボール',
  },
  {
    name: text('電気・ガス・水道', 'Electricity, gas and water'),
    accountId: 'utilities',
    usually: 'either',
    brands: `東京電力|トウキョウデンリョク|tepco 関西電力|カンサイデンリョク 中部電力|チュウブデンリョク
      東京ガス|トウキョウガス 大阪ガス|オオサカガス 東邦ガス|トウホウガス 西部ガス|サイブガス
      looop 楽天でんき auでんき eneosでんき ソフトバンクでんき オクトパスエナジー`,
    words: `電力 デンリョク 電気料 電気代 デンキリョウ デンキダイ ガス 瓦斯 ガスリョウ ガスダイ
      水道局 水道料 水道代 上下水道 スイドウ`,
  },
  {
    name: text('事務用品・工具', 'Office supplies and tools'),
    accountId: 'supplies',
    usually: 'business',
    brands: `アスクル|askul モノタロウ|monotaro カウネット たのめーる 伊東屋|itoya 世界堂 ミスミ
      キンコーズ|kinkos ユザワヤ シモジマ`,
    words: '文具 ブング 文房具 事務用品 画材 金物',
  },
  {
    name: text('家電・パソコン', 'Electronics'),
    accountId: 'supplies',
    usually: 'either',
    brands: `ヨドバシ|yodobashi ビックカメラ|biccamera ヤマダデンキ|ヤマダ電機 エディオン|edion ケーズデンキ
      ジョーシン|上新電機 ノジマ ソフマップ ドスパラ パソコン工房 applestore|applejapan|アップルストア
      dell lenovo|レノボ マウスコンピューター anker`,
    words: '家電 電機 カメラ',
  },
  {
    name: text('通販・雑貨・ホームセンター', 'Online, variety and hardware shops'),
    accountId: 'supplies',
    usually: 'either',
    brands: `amazon|アマゾン|amzn 楽天市場|ラクテンイチバ yahooショッピング|ヤフーショッピング ヤフオク
      メルカリ|mercari aliexpress ダイソー|daiso セリア|seria キャンドゥ 無印良品|ムジルシリョウヒン|muji
      ロフト|loft ハンズ ニトリ ikea|イケア ドンキホーテ カインズ|cainz コーナン コメリ dcm ビバホーム`,
    words: 'ホームセンター',
  },
  {
    name: text('本・電子書籍', 'Books'),
    accountId: 'books',
    usually: 'either',
    brands: `kindle|amazondownloads 紀伊國屋書店|紀伊国屋書店|キノクニヤショテン 丸善|ジュンク堂 三省堂
      有隣堂 蔦屋書店 ブックオフ|bookoff honto 楽天ブックス|楽天kobo oreilly 日経電子版|日経id`,
    words: '書店 ショテン 書房 書籍 ブックス books',
  },
  {
    // A printed paper on subscription has the reduced rate (消費税法 別表第一).
    name: text('新聞の定期購読', 'Newspaper subscriptions'),
    accountId: 'books',
    taxRate: 8,
    usually: 'either',
    words: '新聞 シンブン',
  },
  {
    name: text('広告・印刷', 'Advertising and printing'),
    accountId: 'advertising',
    usually: 'business',
    brands: `googleads|google広告 facebk|facebook|metaads yahoo広告 line広告 ラクスル|raksul プリントパック
      prtimes`,
    words: '広告 コウコク 名刺 印刷 インサツ',
  },
  {
    name: text('仕事の依頼サイト', 'Freelance marketplaces'),
    accountId: 'outsourcing',
    usually: 'business',
    brands: 'クラウドワークス|crowdworks ランサーズ|lancers ココナラ|coconala upwork fiverr',
    words: '外注 ガイチュウ 業務委託',
  },
  {
    name: text('専門家への報酬', 'Professional advisers'),
    accountId: 'fees',
    usually: 'business',
    words: '税理士 ゼイリシ 会計事務所 弁護士 ベンゴシ 法律事務所 司法書士 行政書士 社労士',
  },
  {
    name: text('講座・セミナー', 'Courses and seminars'),
    accountId: 'training',
    usually: 'either',
    brands: 'udemy coursera schoo ストアカ peatix connpass',
    words: 'セミナー 講座 研修 受講料',
  },
  {
    name: text('コワーキング', 'Shared offices'),
    accountId: 'rent',
    usually: 'business',
    brands: 'wework リージャス|regus いいオフィス bizcomfort',
    words: 'コワーキング シェアオフィス レンタルオフィス バーチャルオフィス',
  },
  {
    name: text('家賃', 'Rent'),
    accountId: 'rent',
    usually: 'either',
    brands: '大東建託|ダイトウケンタク レオパレス 大和リビング|ダイワリビング 全保連|ゼンホレン',
    words: '家賃 ヤチン 賃料 チンリョウ 不動産 フドウサン 月極',
  },
  {
    name: text('損害保険', 'Property and vehicle insurance'),
    accountId: 'insurance',
    usually: 'either',
    words: '損保 ソンポ 損害保険 海上火災 海上日動 住友海上 カイジョウ 火災保険 自動車保険 自賠責',
  },
  {
    name: text('カフェ・会議室', 'Cafés and meeting rooms'),
    accountId: 'meetings',
    usually: 'either',
    brands: `スターバックス|starbucks ドトール|doutor タリーズ|tullys コメダ珈琲|コメダコーヒー ルノアール
      サンマルク エクセルシオール ベローチェ プロント|pronto スペースマーケット インスタベース`,
    words: 'カフェ cafe コーヒー coffee 珈琲 喫茶 会議室',
  },
  {
    name: text('飲食店・贈り物', 'Restaurants and gifts'),
    accountId: 'entertainment',
    usually: 'either',
    brands: '鳥貴族|トリキゾク 叙々苑 高島屋|髙島屋|タカシマヤ 三越 伊勢丹 日比谷花壇',
    words: `居酒屋 イザカヤ 酒場 焼肉 ヤキニク 焼鳥 寿司 鮨 割烹 料理 飲食 レストラン restaurant ダイニング
      ビストロ 百貨店 生花`,
  },
  {
    name: text('ふだんの食事', 'Everyday meals'),
    accountId: 'meetings',
    usually: 'private',
    brands: `マクドナルド|mcdonald モスバーガー ケンタッキー|kfc 吉野家|ヨシノヤ すき家 松屋 なか卯 大戸屋
      やよい軒 サイゼリヤ ガスト デニーズ ジョナサン 丸亀製麺 日高屋 餃子の王将 coco壱番屋 スシロー くら寿司
      ミスタードーナツ ubereats|ウーバーイーツ 出前館|デマエカン wolt`,
    words: '食堂 ラーメン うどん 弁当 ベーカリー',
  },
  {
    name: text('コンビニ', 'Convenience stores'),
    accountId: 'supplies',
    usually: 'private',
    brands: `セブンイレブン|seveneleven|7eleven ファミリーマート|familymart|ファミマ ローソン|lawson
      ミニストップ|ministop デイリーヤマザキ セイコーマート newdays|ニューデイズ`,
    words: 'コンビニ キオスク 自販機 物販',
  },
  {
    name: text('スーパー・ドラッグストア', 'Supermarkets and chemists'),
    accountId: 'supplies',
    usually: 'private',
    brands: `イオン|aeon|イオンリテール|イオンモール まいばすけっと マックスバリュ イトーヨーカドー 西友|seiyu
      ライフ マルエツ サミット ヤオコー オーケー 成城石井 コストコ|costco カルディ マツモトキヨシ ウエルシア
      ツルハ スギ薬局 ココカラファイン サンドラッグ`,
    words: 'スーパー 生協 コープ 青果 精肉 ドラッグ',
  },
  {
    name: text('衣料品', 'Clothes'),
    accountId: 'supplies',
    usually: 'private',
    brands:
      'ユニクロ|uniqlo ジーユー|gu zozo|zozotown|ゾゾタウン zara abcマート ワークマン 洋服の青山',
  },
  {
    name: text('病院・薬局', 'Doctors and pharmacies'),
    accountId: 'ownerDrawings',
    usually: 'private',
    words: '病院 ビョウイン 医院 クリニック 歯科 内科 眼科 皮膚科 薬局 ヤッキョク 調剤 整骨院 整体',
  },
  {
    name: text('娯楽・暮らし', 'Leisure and home life'),
    accountId: 'ownerDrawings',
    usually: 'private',
    brands: `netflix|ネットフリックス spotify|スポティファイ hulu unext|ユーネクスト disneyplus dazn
      amazonprime|amazonプライム|アマゾンプライム youtube|googleyoutube nhk nintendo|任天堂|ニンテンドー
      playstation steamgames chocozap|チョコザップ エニタイム`,
    words: `動画配信 シネマ 映画 カラオケ フィットネス 美容室 美容院 理容 ネイル 保育 ホイク 幼稚園 給食
      キュウショク 授業料 学費`,
  },
];
