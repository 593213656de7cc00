/** Chains are parted by commas, and the ways in which one prints its name by a bar. */
function list(chains: string): string[][] {
  return chains.split(/[,\n]/).flatMap(chain => (chain.trim() ? [chain.trim().split('|')] : []));
}

const CONVENIENCE_STORES = `
  セブン-イレブン|7-ELEVEN, FamilyMart|ファミリーマート, LAWSON|ローソン, MINISTOP|ミニストップ
  Seicomart|セイコーマート, デイリーヤマザキ|Daily YAMAZAKI, NewDays|ニューデイズ, KIOSK|キヨスク
  Bellmart|ベルマート, ポプラ, ハセガワストア, アンスリー, PLUSTA, NATURAL LAWSON|ナチュラルローソン
  LAWSON STORE 100|ローソンストア100`;

const SUPERMARKETS = `
  イオン北海道, イオンリテール, イオン九州, まいばすけっと, マックスバリュ|MaxValu, ダイエー, 西友|SEIYU
  ライフ, マルエツ, サミットストア, オーケー, ヤオコー, いなげや, 成城石井, 業務スーパー, 東急ストア, ベルク
  コープさっぽろ, コープこうべ, コープみらい, 東光ストア, ラルズ, スーパーアークス, ヨークベニマル, ロピア
  万代, 関西スーパー, 阪急オアシス, スーパー玉出, イズミヤ, フレスコ|FRESCO, 平和堂, バロー, マルナカ
  サニー, 西鉄ストア, ハローデイ, サンエー, トライアル|TRIAL, コストコ|COSTCO, ベイシア, 紀ノ国屋, 明治屋
  KALDI|カルディコーヒーファーム, ドン・キホーテ, 北野エース, やまや, カクヤス, 久世福商店`;

const DRUGSTORES = `
  マツモトキヨシ, ウエルシア|welcia, ツルハドラッグ, サンドラッグ, スギ薬局, ココカラファイン, トモズ|Tomod's
  サツドラ|サッポロドラッグストアー, ドラッグストアコスモス|コスモス薬品, ダイコクドラッグ, クスリのアオキ
  クリエイトエス・ディー, キリン堂, コクミンドラッグ, アインズ&トルペ, ドラッグイレブン, ドラッグセイムス
  カワチ薬品, くすりの福太郎, くすりのレデイ, ドラッグストアモリ, 大賀薬局, 日本調剤, アイン薬局`;

const CAFES = `
  STARBUCKS|スターバックス, ドトールコーヒー|DOUTOR, タリーズコーヒー|TULLY'S COFFEE|TULLY'S, コメダ珈琲店
  エクセルシオールカフェ|EXCELSIOR CAFFE, サンマルクカフェ, カフェ・ベローチェ|VELOCE, PRONTO|プロント
  上島珈琲店, 星乃珈琲店, 珈琲館, ルノアール, カフェ・ド・クリエ, BLUE BOTTLE COFFEE, Gong cha|ゴンチャ
  ミスタードーナツ|mister Donut, Krispy Kreme, サーティワンアイスクリーム, ヴィ・ド・フランス|VIE DE FRANCE
  シャトレーゼ, 不二家, 銀座コージーコーナー, GODIVA|ゴディバ, 六花亭, 北菓楼, ROYCE'|ロイズ, LeTAO|ルタオ
  柳月, きのとや|KINOTOYA, 石屋製菓|ISHIYA, とらや, ビアードパパ, イノダコーヒ, 小川珈琲, 宮越屋珈琲`;

const RESTAURANTS = `
  マクドナルド|McDonald's, モスバーガー|MOS BURGER, ケンタッキーフライドチキン|KFC, ロッテリア|LOTTERIA
  バーガーキング|BURGER KING, フレッシュネスバーガー|FRESHNESS BURGER, SUBWAY|サブウェイ, ラッキーピエロ
  吉野家|YOSHINOYA, すき家, 松屋|松屋フーズ, なか卯, 松のや, かつや, てんや, やよい軒, 大戸屋, ほっともっと
  オリジン弁当, ガスト, バーミヤン, ジョナサン, サイゼリヤ, デニーズ|Denny's, ロイヤルホスト|Royal Host
  ジョイフル, ココス|COCO'S, びっくりドンキー, いきなりステーキ, ペッパーランチ, CoCo壱番屋, 洋麺屋五右衛門
  丸亀製麺, はなまるうどん, 資さんうどん, 富士そば, ゆで太郎, 餃子の王将, 大阪王将, 日高屋, 幸楽苑, 一蘭
  一風堂|IPPUDO, 天下一品, リンガーハット, 山岡家, スシロー, くら寿司, はま寿司, かっぱ寿司, すしざんまい
  根室花まる, 鳥貴族, 串カツ田中, 磯丸水産, 魚民, 牛角, 焼肉きんぐ, 焼肉ライク, しゃぶ葉, 築地銀だこ
  とんかつ和幸, 551蓬莱, 崎陽軒, Soup Stock Tokyo, ドミノ・ピザ, ピザハット, ピザーラ`;

const SHOPS = `
  DAISO|ダイソー, Seria|セリア, Can Do|キャンドゥ, ワッツ|Watts, 3COINS, Standard Products, 無印良品|MUJI
  ロフト|Loft, ハンズ|HANDS, PLAZA, Francfranc, ニトリ, IKEA, ヴィレッジヴァンガード|VILLAGE VANGUARD
  ユニクロ|UNIQLO, ジーユー|GU, しまむら, ワークマン, 洋服の青山, AOKI, ZARA, BEAMS, ABC-MART, mont-bell
  ヨドバシカメラ, ビックカメラ|BIC CAMERA, ヤマダデンキ, ケーズデンキ, エディオン|EDION, 上新電機|Joshin
  ノジマ, コジマ, ソフマップ, ドスパラ, パソコン工房, カメラのキタムラ, Apple Japan, JINS, Zoff
  カインズ|CAINZ, コーナン, コメリ, DCM, ビバホーム, ナフコ, 島忠, ジョイフル本田, オートバックス
  イエローハット, 紀伊國屋書店, 丸善ジュンク堂書店, ジュンク堂書店, 丸善|MARUZEN, 三省堂書店, 有隣堂
  くまざわ書店, 未来屋書店, 蔦屋書店, TSUTAYA, BOOKOFF|ブックオフ, ゲオ, TOWER RECORDS|タワーレコード
  アニメイト|animate, まんだらけ, 駿河屋, 伊東屋, 世界堂, ユザワヤ, トイザらス, キデイランド|KIDDY LAND
  ポケモンセンター, ディズニーストア, サンリオ|Sanrio, ANA FESTA, JAL PLAZA, BLUE SKY, ASKUL|アスクル
  MonotaRO|モノタロウ, Amazon.co.jp|アマゾンジャパン, キンコーズ|kinko's`;

const TRANSPORT = `
  北海道旅客鉄道|JR北海道, 東日本旅客鉄道|JR東日本, 東海旅客鉄道|JR東海, 西日本旅客鉄道|JR西日本
  四国旅客鉄道|JR四国, 九州旅客鉄道|JR九州, 東京地下鉄|東京メトロ, 大阪市高速電気軌道|Osaka Metro
  東京都交通局, 札幌市交通局, 仙台市交通局, 横浜市交通局, 名古屋市交通局, 京都市交通局, 神戸市交通局
  福岡市交通局|福岡市地下鉄, 東急電鉄, 小田急電鉄, 京王電鉄, 京成電鉄, 京浜急行電鉄, 西武鉄道, 東武鉄道
  相模鉄道, 名古屋鉄道, 近畿日本鉄道, 南海電気鉄道, 京阪電気鉄道, 阪急電鉄, 阪神電気鉄道, 西日本鉄道
  京福電気鉄道, 江ノ島電鉄, 広島電鉄, 伊予鉄道, 首都圏新都市鉄道, 東京臨海高速鉄道, 東京モノレール
  ゆりかもめ, 沖縄都市モノレール, 北海道中央バス, 東京空港交通, 日本航空, 全日本空輸, スカイマーク
  日本交通, 国際自動車, 第一交通, NEXCO東日本, NEXCO中日本, NEXCO西日本, 首都高速道路, 阪神高速道路
  タイムズ24, 三井のリパーク, NPC24H, 名鉄協商, トヨタレンタカー, ニッポンレンタカー, オリックスレンタカー
  ENEOS, apollostation, 出光, コスモ石油, キグナス, SOLATO`;

const SERVICES = `
  日本郵便, ヤマト運輸, 佐川急便, 東横INN|東横イン, アパホテル|APA HOTEL, ホテルルートイン, ドーミーイン
  スーパーホテル, ダイワロイネットホテル, コンフォートホテル, リッチモンドホテル, 三井ガーデンホテル
  相鉄フレッサイン, ホテルマイステイズ, TOHOシネマズ, イオンシネマ, 快活CLUB, ビッグエコー, NTTドコモ, KDDI
  ソフトバンク, 楽天モバイル, NTT東日本, NTT西日本, NTTファイナンス, 北海道電力, 東北電力, 北陸電力, 関西電力
  東京電力エナジーパートナー, 中部電力ミライズ, 中国電力, 四国電力, 九州電力, 沖縄電力, 東京ガス, 大阪ガス
  東邦ガス, 西部ガス, 北海道ガス, 東京都水道局`;

/** Stores whose names also stand in their tenants' branch names and addresses. */
export const LANDLORDS = list(`
  イオン|AEON, イトーヨーカドー, アピタ, ゆめタウン, 高島屋|Takashimaya, 三越|MITSUKOSHI, 伊勢丹|ISETAN
  大丸|DAIMARU, 松坂屋, そごう, 阪急百貨店, 阪神百貨店, 近鉄百貨店, 東急百貨店, 京王百貨店, 小田急百貨店
  東武百貨店, 丸井今井, 岩田屋`);

export const CHAINS = [
  CONVENIENCE_STORES,
  SUPERMARKETS,
  DRUGSTORES,
  CAFES,
  RESTAURANTS,
  SHOPS,
  TRANSPORT,
  SERVICES,
].flatMap(list);

/** Wording that only one chain's tills print, for when its logo is torn off or illegible. */
export const HOUSE_STYLES: [name: string, ...allOf: RegExp[]][] = [
  ['セブン-イレブン', /買上明.{0,3}上|\d{3}-\d{3}-\d{3}-\d{4}/, /事業者登録番号|計\(税抜\d+%/],
  ['STARBUCKS', /sbux\.jp|starbucks\.co\.jp/i],
  ['LAWSON', /lawson\.(co\.)?jp/i],
];
