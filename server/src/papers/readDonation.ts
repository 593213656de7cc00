import type {PaperReading} from '@choba/core/documents/paperReading';
import type {DonationKind} from '@choba/core/records/deductionItem';
import {text} from '@choba/core/text';
import {tidyName} from '../reading/parties/names';
import {readReceipt} from '../reading/readReceipt';
import type {TextLayer} from '../reading/text/textLayer';
import {isExact, labelledDate, labelledYen, withLabelsReread, wordingOf} from './fields';
import {itemReading, type Origin} from './itemReading';
import {sheetOf} from './sheet';

const YEARS_SUM = /年間(寄[附付]|合計)金?額|寄[附付]金?(額?合計|総額)|合計金?額/g;
const GIVEN = /(寄[附付]|受領|領収)金?額|金額|寄[附付]金(?=金|$)/g;
/** A December gift's certificate is issued in January, so the day of issue must not be taken. */
const DAY_RECEIVED = /(受領|領収|寄[附付]|[入人]金|納[付入]|収納|決済)(年月)?日/g;

const HEAD_OF_GOVERNMENT = /^(.{1,14}?[市区町村])長|^(.{2,3}[都道府県])知事/;
const BODY = /法人|赤十字|共同募金|党$|政治資金団体/;
const MAX_NAME_LENGTH = 40;
const MAX_NAME_LINES = 6;

const SEVERAL_GIFTS = text(
  '合計額を1件として読み取りました。同じ寄附をほかにも登録していないか確かめてください',
  'The total was read as one donation. Check that you have not also added the gifts in it',
);
const MAY_NOT_QUALIFY = text(
  '控除の対象になる寄附先かどうか読み取れませんでした。証明書に寄附金控除の対象と書かれているか確かめてください',
  'Choba could not tell whether gifts to this recipient can be deducted. Check that the receipt says they can',
);

/** The municipality whose mayor or governor signed, or else the body that did. */
async function recipientOf(layer: TextLayer): Promise<{government?: string; body?: string}> {
  const likely = layer.rows
    .flatMap(({lines}) => lines)
    .filter(
      line => line.text.length < MAX_NAME_LENGTH && !/[。、,]|第\d|法人[税番]/.test(line.text),
    )
    .filter(line => /[市区町村] ?長|知 ?事/.test(line.text) || BODY.test(line.text));
  const names = (await layer.readKana(likely.slice(0, MAX_NAME_LINES))).map(line =>
    tidyName(line.text),
  );
  const [signed] = names.flatMap(
    name => HEAD_OF_GOVERNMENT.exec(name.replaceAll(' ', ''))?.slice(1).join('') ?? [],
  );
  return {government: signed, body: names.find(name => BODY.test(name))};
}

/** A receipt has to cite what makes its gift deductible (租税特別措置法 第41条の18 to 第41条の18の3). */
function kindOf(wording: string): DonationKind | null {
  if (/認定(特定非営利|NPO)/.test(wording)) {
    return 'npo';
  }
  if (/政党|政治資金団体/.test(wording)) {
    return 'political';
  }
  if (
    /税額控除|41条.?18.?3/.test(wording) &&
    /公益[社財]団|学校法人|社会福祉|更生保護/.test(wording)
  ) {
    return 'publicInterest';
  }
  return /78条|寄[附付]金控除|特定公益増進/.test(wording) ? 'other' : null;
}

/** 寄附金受領証明書, or a charity's receipt. */
export async function readDonation(layer: TextLayer, origin: Origin): Promise<PaperReading> {
  const receipt = await readReceipt(layer, origin.today);
  const reread = await withLabelsReread(layer, /[寄金受収納条]|法人/);
  const sheet = sheetOf(reread.rows);
  const wording = wordingOf(layer) + wordingOf(reread);
  const {government, body} = await recipientOf(layer);
  const isHometown = /ふるさと(納税|寄[附付])|特定事業者/.test(wording) || (government && !body);
  const kind = isHometown ? 'hometown' : kindOf(wording);
  const recipient = isHometown ? government : body;

  const sumYen = labelledYen(sheet, YEARS_SUM);
  const statedYen = sumYen ?? labelledYen(sheet, GIVEN);
  const amountYen = statedYen ?? receipt.total;
  const isTotal = amountYen === receipt.total && !receipt.unsure.includes('total');
  const received = labelledDate(sheet, DAY_RECEIVED, origin.today);
  return itemReading(origin, {
    kind: 'donation',
    donationKind: kind ?? 'other',
    payee: recipient ?? receipt.vendor,
    donationDate: received ?? receipt.date,
    amountYen,
    notes: [...(sumYen ? [SEVERAL_GIFTS] : []), ...(kind ? [] : [MAY_NOT_QUALIFY])],
    doubts: {
      payee: !recipient,
      donationKind: !kind || kind === 'other',
      donationDate: !received,
      amountYen: !isTotal && !(statedYen && isExact(layer)),
    },
  });
}
