import {checkSlip} from '@choba/core/deductions/slipCheck';
import {paperReadingSchema} from '@choba/core/documents/paperReading';
import type {PaperKind} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import fc from 'fast-check';
import {afterAll, describe, expect, test} from 'vitest';
import {drugstoreReceipt, PAPERS} from '../../../test/papers/receipts';
import {drawSlip, SLIPS} from '../../../test/papers/slips';
import {drawPdf, photograph} from '../../../test/support/drawPaper';
import {createOcrReader} from '../reading/ocrReader';
import {rowOf} from '../reading/text/rows';
import {readPaper} from './readPaper';

const reader = createOcrReader();
afterAll(() => reader.close());

const originOf = (kind: PaperKind) => ({
  documentId: 'paper',
  kind,
  taxYear: 2026,
  today: '2027-02-20',
});
const read = async (kind: PaperKind, file: Promise<Buffer>) =>
  reader.readWith(await file, layer => readPaper(layer, originOf(kind)));
const asRead = (slip: object) => ({...slip, id: expect.any(String), documentId: 'paper'});

const UNMARKED = drugstoreReceipt(`
  鎮痛薬S|¥768
  シャンプー|¥547
  合計|¥1,315
  クレジット|¥1,315`);

describe('receipts', () => {
  test.each(Object.entries(PAPERS))('%s', async (_, {kind, draw, item}) => {
    const {items} = await read(kind, draw());
    expect(items).toMatchObject([{...item, source: 'upload', documentId: 'paper'}]);
  });

  test.each(['selfMedication', 'medical'] as const)(
    'a drugstore receipt with no marks claims nothing as %s until the user chooses',
    async kind => {
      expect(await read(kind, drawPdf(UNMARKED))).toMatchObject({
        items: [],
        unfinished: {kind, payee: 'ドラッグひまわり', paidDate: '2026-04-12'},
        goods: [
          {name: '鎮痛薬S', amountYen: 768, marked: false},
          {name: 'シャンプー', amountYen: 547, marked: false},
        ],
      });
    },
  );

  test('a star counts only where the legend gives it to the scheme', async () => {
    const sale = UNMARKED.replace('シャンプー', '★シャンプー') + '\n★印は特売品です';
    expect((await read('selfMedication', drawPdf(sale))).items).toEqual([]);
    const both = sale.replace('鎮痛薬S', '鎮痛薬S #') + '\n「#」はセルフメディケーション税制対象';
    expect((await read('selfMedication', drawPdf(both))).items).toMatchObject([{amountYen: 768}]);
  });

  test('a gift to a body that cites no ground for the deduction is questioned', async () => {
    const receipt =
      '#領収書\n帳場 太郎 様\n寄付金額 5,000円\n受領日 2026年5月1日\n特定非営利活動法人 まちの会';
    const {unsure, notes} = await read('donationCert', drawPdf(receipt));
    expect([unsure, notes[0]?.en]).toEqual([
      ['donationKind'],
      expect.stringMatching(/could not tell whether/),
    ]);
  });

  test('a covering letter is passed over, and a further certificate is pointed out', async () => {
    const gift = (yen: string) =>
      `#寄附金受領証明書\n寄附金額 ${yen}円\n受領日 令和8年5月1日\n宮崎県都城市長 池田 一郎`;
    const letter =
      '令和8年5月10日\nこのたびは本市をご支援いただき、まことにありがとうございました。';
    const pages = [letter, gift('10,000'), gift('20,000')].join('\f');
    const {items, notes} = await read('donationCert', drawPdf(pages, {width: 420}));
    expect(items).toMatchObject([{payee: '宮崎県都城市', amountYen: 10_000}]);
    expect(notes).toMatchObject([{en: expect.stringMatching(/^Other pages hold other amounts/)}]);
  });
});

describe('withholding slips', () => {
  test.each(Object.entries(SLIPS))('%s, with commas and with ruled thousands', async (_, slip) => {
    expect(checkSlip(slip)).toEqual([]);
    for (const ruled of [false, true]) {
      expect(await read('withholdingSlip', drawSlip(slip, {ruled}))).toMatchObject({
        slips: [asRead(slip)],
        unsure: [],
      });
    }
  });

  test('boxes that do not add up are kept as printed and marked', async () => {
    const {slips, unsure} = await read(
      'withholdingSlip',
      drawSlip({...SLIPS.single, grossPayYen: 6_000_000}),
    );
    expect([slips[0]?.grossPayYen, unsure]).toEqual([
      6_000_000,
      ['employmentIncomeYen', 'grossPayYen'],
    ]);
  });

  test('a pension slip is not taken for pay', async () => {
    const pension =
      '#令和8年分 公的年金等の源泉徴収票\n区分|支払金額|源泉徴収税額\n第1号|1,800,000|12,000\n社会保険料の額\n120,000';
    await expect(read('withholdingSlip', drawPdf(pension, {width: 420}))).rejects.toThrow(
      'could not be read as a withholding slip for employment income',
    );
  });
});

test('any misreading gives a valid result or a refusal', async () => {
  const files = [
    ...Object.values(PAPERS).map(({kind, draw}) => [kind, draw()] as const),
    ['withholdingSlip', drawSlip(SLIPS.family)] as const,
  ];
  const scrap = fc.constantFrom(
    '',
    '0',
    '99999999999',
    '¥1',
    '-500',
    '★',
    '合計',
    '税制 ¥9',
    '令和99年分',
    '\u0000',
    '𠮷',
    '領収額',
  );
  const misreadings = fc.array(fc.tuple(fc.nat(), scrap), {maxLength: 12});
  for (const [kind, file] of files) {
    await reader.readWith(await file, layer => {
      const lines = layer.rows.flatMap(row => row.lines);
      return fc.assert(
        fc.asyncProperty(misreadings, async changes => {
          const changed = new Map(changes.map(([n, text]) => [lines[n % lines.length], text]));
          const rows = layer.rows.map(row =>
            rowOf(row.lines.map(line => ({...line, text: changed.get(line) ?? line.text}))),
          );
          const result = await readPaper({...layer, rows}, originOf(kind)).catch(error => error);
          return result instanceof Refusal || paperReadingSchema.safeParse(result).success;
        }),
        {numRuns: 8},
      );
    });
  }
});

describe('photographs', {timeout: 120_000}, () => {
  const photoOf = async (pdf: Promise<Buffer>, width: number) =>
    photograph(await pdf, width, '#ece8dc');

  test('a slip', async () => {
    const {slips, unsure} = await read('withholdingSlip', photoOf(drawSlip(SLIPS.family), 1600));
    expect([slips, unsure]).toEqual([
      [asRead(SLIPS.family)],
      ['mutualAidYen', 'nationalPensionYen'],
    ]);
  });

  test('a drugstore receipt, whose marks are always left for the user to check', async () => {
    const {items, unsure} = await read('selfMedication', photoOf(PAPERS.taxIncluded.draw(), 750));
    expect(items).toMatchObject([{amountYen: 2548}]);
    expect(unsure).toContain('amountYen');
  });
});
