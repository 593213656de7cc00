import type {PaperReading} from '@choba/core/documents/paperReading';
import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {MedicalKind} from '@choba/core/records/deductionItem';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {amountsIn} from '../reading/fields/amounts';
import {PHONE} from '../reading/fields/identifiers';
import {tidyName} from '../reading/parties/names';
import {readReceipt} from '../reading/readReceipt';
import type {TextLayer} from '../reading/text/textLayer';
import {isExact, labelledDate, labelledYen, withLabelsReread, wordingOf} from './fields';
import {LINES_DO_NOT_ADD_UP, readGoods} from './goods/readGoods';
import {itemReading, type Origin} from './itemReading';
import {type Sheet, sheetOf} from './sheet';

/** A care service's receipt states the part that may be deducted (NTA Tax Answer 1125 and 1127). */
const DEDUCTIBLE = /医療費控除対象金?額?/g;
/** The most telling first. A bare 合計 is often the whole cost, before insurance. */
const PAID = [
  /領.?(金額?|額|合計)|(?<!前回)入金額/g,
  /(?<!前回|前月)(請求|支払)(合計)?(金額?|額)|請求合計/g,
];
const PATIENTS_SHARE = /(?<!保険外|公費|保険者)負担(金額?|額)/g;
const DAY_PAID = /(領収|入金|発行)(年月)?日/g;

const CARE_WORDS = /保険|診|調剤|患者|治療|施術|負担|介護|病院|医院|歯科/;
const PHARMACY = /^(?!(保険|調剤)薬局).+(薬局|ファーマシー)/;
const PROVIDER =
  /..(病院|医院|診療所|クリニック|[歯内外眼膚児喉人]科|[整接]骨院|[鍼針]灸院|センター)|^.(病院|医院)/;
const MAX_NAME_LINES = 10;

const TICK_MEDICINES = text(
  '治療のために買った医薬品だけが対象です。対象の品目を選んでください',
  'Only medicine bought for treatment counts. Choose the items that are',
);
const NOTHING_PAID = text(
  'この領収書の支払額は0円です',
  'This receipt shows that nothing was paid',
);

function kindOf(wording: string): MedicalKind {
  if (
    /薬学管理|調剤(技術|基本|報酬)/.test(wording) ||
    (/薬局/.test(wording) && !/[初再]診/.test(wording))
  ) {
    return 'medicine';
  }
  return /介護/.test(wording) && !/[初再]診/.test(wording) ? 'careService' : 'treatment';
}

function amountPaid(layer: TextLayer, sheet: Sheet, receipt: ReceiptReading) {
  const stated = [DEDUCTIBLE, ...PAID]
    .map(label => labelledYen(sheet, label))
    .find(yen => yen !== null);
  const amountYen = stated ?? labelledYen(sheet, PATIENTS_SHARE) ?? receipt.total;
  const prints = amountsIn(layer.rows.map(row => row.text)).filter(({yen}) => yen === amountYen);
  const isTotal = amountYen === receipt.total && !receipt.unsure.includes('total');
  return {
    amountYen,
    sure: isTotal || (stated !== undefined && (isExact(layer) || prints.length > 1)),
  };
}

/** A pharmacy also prints the clinic that prescribed, and a clinic often signs at the foot. */
async function providerOf(layer: TextLayer, receipt: ReceiptReading, wanted: RegExp) {
  const offered = receipt.vendorCandidates.find(name => wanted.test(name));
  if (offered) {
    return offered;
  }
  const likely = layer.rows.flatMap(({lines}, n) => {
    const isByPhone = layer.rows.slice(n, n + 3).some(row => PHONE.test(row.text));
    return lines.filter(
      line =>
        /[病医骨灸]院|薬局|法人|診療所|科/.test(line.text) ||
        (isByPhone && !/\d\d/.test(line.text)),
    );
  });
  const read = await layer.readKana(likely.slice(-MAX_NAME_LINES));
  return read
    .map(line => tidyName(line.text))
    .findLast(name => wanted.test(name) && !/[。、]/.test(name));
}

/** A clinic's, hospital's, pharmacy's or care service's receipt. */
export async function readMedical(layer: TextLayer, origin: Origin): Promise<PaperReading> {
  const receipt = await readReceipt(layer, origin.today);
  const wording = wordingOf(layer);
  const sheet = sheetOf((await withLabelsReread(layer, /[領収請求]|[支入]\S{0,2}金|控除/)).rows);
  const issued = labelledDate(sheet, DAY_PAID, origin.today);
  const bill = {kind: 'medical', paidDate: issued ?? receipt.date} as const;
  const isDateUnsure = !bill.paidDate || (!issued && receipt.unsure.includes('date'));

  const basket = CARE_WORDS.test(wording) ? null : await readGoods(layer, receipt.total);
  if (basket && basket.goods.length > 1) {
    return itemReading(origin, {
      ...bill,
      medicalKind: 'medicine',
      payee: receipt.vendor,
      amountYen: null,
      goods: basket.goods,
      notes: [TICK_MEDICINES, ...(basket.addsUp ? [] : [LINES_DO_NOT_ADD_UP])],
      doubts: {payee: receipt.unsure.includes('vendor'), paidDate: isDateUnsure},
    });
  }

  const medicalKind = kindOf(wording);
  const provider = await providerOf(
    layer,
    receipt,
    medicalKind === 'medicine' ? PHARMACY : PROVIDER,
  );
  const {amountYen, sure} = amountPaid(layer, sheet, receipt);
  const patient = fitWords(receipt.addressee?.replace(/^((患者|利用者)氏?|氏)名:?/, '') ?? '', 30);
  return itemReading(origin, {
    ...bill,
    medicalKind,
    payee: provider ?? receipt.vendor,
    patient,
    amountYen,
    notes: amountYen === 0 ? [NOTHING_PAID] : [],
    doubts: {payee: !provider, patient: !patient, paidDate: isDateUnsure, amountYen: !sure},
  });
}
