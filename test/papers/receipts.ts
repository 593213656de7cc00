import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {PaperKind} from '@choba/core/records/document';
import {drawPdf} from '../support/drawPaper';
import {type Cell, drawForm, type Form} from './drawForm';

/** An invented paper, with the item that it should give. */
type SamplePaper = {
  kind: PaperKind;
  draw(fontFile?: string): Promise<Buffer>;
  item: Partial<DeductionItem>;
};

const roll = (paper: string) => (fontFile?: string) => drawPdf(paper, {fontFile});
const letter = (paper: string) => (fontFile?: string) => drawPdf(paper, {fontFile, width: 420});
const grid = (draw: (form: Form) => void) => (font?: string) => drawForm([210, 148], draw, font);
const cells = (width: number, words: string) =>
  words.split('/').map((each): Cell => [width, each, 8]);

/** The health ministry's model layout, whose 合計 is the cost before insurance. */
function hospital(form: Form) {
  form.write(120, 10, '領　収　証', 16);
  form.row(10, 18, 6, [30, '患者番号', 8], [60, '氏名', 8], [100, '請求期間(入院の場合)', 8]);
  form.row(
    10,
    24,
    8,
    [30, '004521', 9],
    [60, '帳場 花子 様', 10],
    [100, '令和7年12月26日 ~ 令和7年12月28日', 9],
  );
  form.row(10, 35, 6, ...cells(38, '受診科/領収書No./発行日/負担割合/本・家'));
  form.row(10, 41, 8, ...cells(38, '整形外科/20871/令和8年1月9日/30%/本人'));
  form.row(10, 53, 6, ...cells(27, '初・再診料/入院料等/医学管理等/検査/画像診断/投薬/手術'));
  form.row(10, 59, 8, ...cells(27, '>291点/>6,420点/>点/>1,133点/>470点/>86点/>4,100点'));
  form.row(10, 78, 6, ...cells(35, '選定療養/その他'));
  form.row(10, 84, 8, ...cells(35, '>円/>3,300円'));
  form.row(100, 78, 6, ...cells(25, '/保険/保険(食事)/保険外負担'));
  form.row(100, 84, 8, ...cells(25, '合計/>125,000円/>4,140円/>3,300円'));
  form.row(100, 92, 8, ...cells(25, '負担額/>37,500円/>3,060円/>3,300円'));
  form.row(100, 100, 10, [25, '領収額|合計', 8], [75, '>43,860円', 11]);
  form.write(190, 120, '東京都中野区本町9-4-1', 8);
  form.write(190, 126, '医療法人社団 若葉会 若葉総合病院', 10);
  form.write(190, 132, 'TEL 03-5550-0144', 8);
}

function pharmacy(form: Form) {
  form.write(120, 10, '領収証', 16);
  form.write(60, 22, '帳場 一郎 様', 12);
  form.row(100, 17, 6, ...cells(50, '生年月日/発行日'));
  form.row(100, 23, 8, ...cells(50, '令和4年5月6日/令和8年6月18日'));
  form.write(90, 38, '処方元 ひかり小児科医院', 8);
  form.row(10, 46, 6, ...cells(38, '調剤技術料/薬学管理料/薬剤料/合計点数/負担割合'));
  form.row(10, 52, 8, ...cells(38, '>172点/>87点/>356点/>615点/2割'));
  form.row(48, 68, 6, ...cells(38, '患者負担金/保険外負担/前回未収金/領収金額'));
  form.row(48, 74, 9, ...cells(38, '>1,230円/>50円/>0円/>1,280円'));
  form.write(190, 100, 'すずらん薬局 高円寺店', 11);
  form.write(190, 107, '東京都杉並区高円寺南9-3-3', 8);
  form.write(190, 113, 'TEL 03-5550-0171', 8);
}

/** A drugstore's receipt around these lines. */
export function drugstoreReceipt(lines: string): string {
  return `
    #ドラッグひまわり
    ^TEL 03-5550-0188
    2026年4月12日(日) 18:20
    ${lines.trim()}`;
}

const AT_DRUGSTORE = {
  kind: 'selfMedication',
  payee: 'ドラッグひまわり',
  paidDate: '2026-04-12',
} as const;

export const PAPERS = {
  hospital: {
    kind: 'medical',
    draw: grid(hospital),
    item: {
      taxYear: 2026,
      payee: '医療法人社団 若葉会 若葉総合病院',
      patient: '帳場 花子',
      paidDate: '2026-01-09',
      amountYen: 43_860,
      medicalKind: 'treatment',
    },
  },
  pharmacy: {
    kind: 'medical',
    draw: grid(pharmacy),
    item: {
      payee: 'すずらん薬局 高円寺店',
      patient: '帳場 一郎',
      paidDate: '2026-06-18',
      amountYen: 1280,
      medicalKind: 'medicine',
    },
  },
  dentist: {
    kind: 'medical',
    draw: roll(`
      #さくら歯科クリニック
      ^TEL 03-5550-0150
      ^領収書
      帳場 太郎 様
      2026/09/03 10:42
      初・再診料|58点
      処置|724点
      合計点数|782点
      医療費総額|¥7,820
      一部負担金|¥2,350
      お預り|¥3,000
      お釣り|¥650`),
    item: {
      payee: 'さくら歯科クリニック',
      patient: '帳場 太郎',
      paidDate: '2026-09-03',
      amountYen: 2350,
      medicalKind: 'treatment',
    },
  },
  careService: {
    kind: 'medical',
    draw: letter(`
      #居宅サービス利用料領収証
      帳場 ウメ 様|領収日 令和8年8月25日
      訪問看護 介護保険1割負担|4,710円
      日用品費|1,800円
      領収額|6,510円
      うち医療費控除の対象となる金額|4,710円
      |杉並訪問看護センター
      |TEL 03-5550-0162`),
    item: {
      payee: '杉並訪問看護センター',
      paidDate: '2026-08-25',
      amountYen: 4710,
      medicalKind: 'careService',
    },
  },
  taxIncluded: {
    kind: 'selfMedication',
    draw: roll(
      drugstoreReceipt(`
      ★鎮痛薬S 12錠|¥768
      シャンプー 詰替|¥547
      ★鼻炎カプセル|¥1,980
      値引|-200
      ※緑茶|¥108
      合計|¥3,203
      お預り|¥5,000
      お釣り|¥1,797
      ※印は軽減税率対象商品です
      ★印はセルフメディケーション税制対象`),
    ),
    item: {...AT_DRUGSTORE, amountYen: 768 + 1780, medicines: '鎮痛薬S 12錠、鼻炎カプセル'},
  },
  taxAdded: {
    kind: 'selfMedication',
    draw: roll(
      drugstoreReceipt(`
      ◆総合かぜ薬|¥1,285
      ◆湿布 14枚
      2個 × 単699|¥1,398
      のど飴 ※|¥198
      台所洗剤|¥248
      小計|¥3,129
      外税10%|¥293
      外税8%|¥15
      合計|¥3,437
      ◆はセルフメディケーション税制対象商品`),
    ),
    // (1,285 + 1,398) × 1.1, rounded down once.
    item: {...AT_DRUGSTORE, amountYen: 2951, medicines: '総合かぜ薬、湿布 14枚'},
  },
  listedApart: {
    kind: 'selfMedication',
    draw: roll(
      drugstoreReceipt(`
      胃腸薬 顆粒|¥1,320
      点眼薬|¥880
      セルフメディケーション税制対象計|¥2,200
      歯ブラシ|¥300
      小計|¥2,500
      クーポン割引|-250
      合計|¥2,250
      クレジット|¥2,250`),
    ),
    // A tenth came off everything.
    item: {...AT_DRUGSTORE, amountYen: 1980},
  },
  hometown: {
    kind: 'donationCert',
    draw: letter(`
      |第 20417 号
      |令和9年1月12日
      #寄附金受領証明書
      住所 東京都杉並区高円寺北9-1-2
      氏名 帳場 花子 様
      ^寄附金額 金 30,000 円
      ^受領年月日 令和8年12月29日
      上記の寄附金を受領したことを証明します。
      |北海道美幌町長 山田 一男
      この証明書は寄附金控除を受ける際に必要です。`),
    item: {
      taxYear: 2026,
      payee: '北海道美幌町',
      donationKind: 'hometown',
      donationDate: '2026-12-29',
      amountYen: 30_000,
    },
  },
  npo: {
    kind: 'donationCert',
    draw: letter(`
      #領収書
      帳場 太郎 様|発行日 2026年7月3日
      寄付日|寄付金額|方法
      2026年6月20日|¥12,000|銀行振込
      当法人の特定非営利活動に係る事業に関連する寄附金として受領しました。
      |認定特定非営利活動法人 森の学び舎
      |理事長 川口 緑`),
    item: {
      payee: '認定特定非営利活動法人 森の学び舎',
      donationKind: 'npo',
      donationDate: '2026-06-20',
      amountYen: 12_000,
    },
  },
  foundation: {
    kind: 'donationCert',
    draw: letter(`
      #寄附金領収証
      帳場 花子 様
      #¥50,000-
      入金日:令和8年3月2日
      上記は、税額控除の対象となる寄附金であることを証明します。
      金額 50,000円
      |公益財団法人 青空奨学会`),
    item: {
      payee: '公益財団法人 青空奨学会',
      donationKind: 'publicInterest',
      donationDate: '2026-03-02',
      amountYen: 50_000,
    },
  },
} satisfies Record<string, SamplePaper>;
