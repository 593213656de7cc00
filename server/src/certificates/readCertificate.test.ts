import {reviewProposals} from '@choba/core/deductions/review';
import {Refusal} from '@choba/core/refusal';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import {zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {donationReceiptXml, medicalNoticeXml} from '../../../test/certificates/builders';
import {EMPLOYEE_CERTIFICATES} from '../../../test/certificates/employee';
import {
  earthquakeInsuranceXml,
  lifeInsuranceXml,
  mutualAidXml,
  nationalPensionXml,
} from '../../../test/certificates/premiums';
import {medicalCsv, medicalFormRows, workbook} from '../../../test/certificates/tables';
import {certificateXml} from '../../../test/certificates/xml';
import {readCertificate} from './readCertificate';
import {MAX_ROWS} from './refusals';
import {MAX_UNPACKED_BYTES} from './tables/firstSheet';
import {MAX_XML_CHARACTERS, MAX_XML_DEPTH, MAX_XML_TAGS} from './xml/parseXml';

const read = async file => (await readCertificate(Buffer.from(file), 2026)).proposals;
const itemsOf = async file => (await read(file)).items.map(item => ({...item, id: ''}));
const shiftJis = source => Encoding.convert(source, {from: 'UNICODE', to: 'SJIS', type: 'array'});

const visits = [
  {year: 2025, month: 12, provider: '中央病院', yen: 4_200},
  {year: 2026, month: 3, provider: 'ひまわり薬局', yen: 1_530},
];
const xml = medicalNoticeXml(visits);
const csv = medicalCsv(visits);
const bill = (paid, date = '', back = '') => [
  '健太',
  '中央病院',
  '',
  '該当する',
  '',
  '',
  paid,
  back,
  date,
];
const form = (...bills) => workbook(medicalFormRows(bills));

describe('a notice reads the same however it was saved', () => {
  test.each(
    Object.entries({
      'with a byte order mark': `\ufeff${xml}`,
      'in Shift_JIS': shiftJis(xml.replace('UTF-8', 'Shift_JIS')),
      'in UTF-16': Buffer.from(`\ufeff${xml}`, 'utf16le'),
      'with other prefixes': xml
        .replace(/(<\/?)(?=[A-Z])/g, '$1kyo:')
        .replace('xmlns=', 'xmlns:kyo=')
        .replace(/\bgen\b/g, 'ns2'),
      'with references and CDATA': xml.replace('中央', '&#x4E2D;<![CDATA[央]]><!-- -->'),
      'with a style sheet': xml.replace('?>', '?><?xml-stylesheet href="a.xsl"?>'),
      'with an empty row': xml.replace('<WBD00010>', '<WBD00010/><WBD00010>'),
      'with a year by era': xml.replace(
        '<gen:yyyy>2026</gen:yyyy>',
        '<gen:era>5</gen:era><gen:yy>08</gen:yy>',
      ),
      'as the portal’s CSV': csv,
      'as that CSV saved by Excel': shiftJis(
        csv.replace('2026年3月', 'Mar-26').replaceAll('\n', ',\r\n'),
      ),
      'as that CSV with a memo and no quotes': csv.replaceAll('"', '').replaceAll('\n', ',済\n'),
      'as that CSV retyped': csv
        .replace('2026年3月', '令和８年３月')
        .replace('"1,530"', '１５３０円'),
    }),
  )('%s', async (_, file) => {
    const items = await itemsOf(file);
    expect(items.map(item => item.amountYen)).toEqual([4_200, 1_530]);
    expect(items).toEqual(await itemsOf(xml));
  });
});

describe('the medical expense workbook', () => {
  test('gives each row, also when saved as CSV', async () => {
    const total = ['合計', '', '', '', '', '', 123_300];
    const bills = [
      bill(120_000, 46_096, 50_000),
      bill('３，０００円'),
      bill(300, '2025/12'),
      total,
    ];
    const items = await itemsOf(form(...bills));
    expect(items).toMatchObject([
      {amountYen: 120_000, reimbursedYen: 50_000, paidDate: '2026-03-15', medicalKind: 'medicine'},
      {amountYen: 3_000, taxYear: 2026, patient: '健太', notice: null},
      {amountYen: 300, taxYear: 2025, paidDate: null},
    ]);
    expect(await itemsOf(medicalFormRows(bills).join('\n'))).toEqual(items);
  });

  test('puts a row with no date in the year of the others', async () => {
    const {items, notes} = await read(form(bill(1, 'R7.5.1'), bill(2, '2025-06-01'), bill(3)));
    expect(items.map(item => item.taxYear)).toEqual([2025, 2025, 2025]);
    expect(notes[0].en).toBe('Rows with no date (1) were put in 2025');
  });

  test('imported again with more rows, adds only those', async () => {
    const earlier = await read(form(bill(500), bill(700)));
    const later = await read(form(bill(900), bill(500), bill(500), bill(700)));
    const standings = reviewProposals(
      later,
      {taxYear: 2026, fullName: '佐藤 健太'},
      earlier,
    ).items.map(row => row.standing);
    expect(standings).toEqual(['new', 'alreadyThere', 'new', 'alreadyThere']);
  });
});

const nested = depth => '<a>'.repeat(depth) + '</a>'.repeat(depth);

test.each([
  ['This file cannot be imported', xml.replace('XSD/kyotsu', 'XSD/other')],
  ['This file cannot be imported', '日付,金額\n2026/3/1,500'],
  ['This file cannot be imported', '%PDF-1.7'],
  ['This file cannot be imported', nested(MAX_XML_DEPTH)],
  ['does not read this kind of certificate (TEG204)', certificateXml('TEG204', {})],
  ['The file is damaged', xml.slice(0, xml.lastIndexOf('<WBD00010>'))],
  ['The file is damaged', form(bill(1)).subarray(0, 500)],
  ['XML with a DOCTYPE', xml.replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>')],
  ['Field WBD00050 cannot be read: “15.3”', xml.replace('1530', '15.3')],
  ['Field WBD00030 cannot be read: “2025/13”', xml.replace('>12<', '>13<')],
  ['“ひまわり薬局” cannot be right', xml.replace('1530', '9'.repeat(11))],
  ['窓口相当負担額 in row 10 is missing', csv.slice(0, csv.lastIndexOf('\n'))],
  ['支払った医療費の金額 in row 9 cannot be read: “約3千”', form(bill('約3千'))],
  ['支払年月日 in row 9 cannot be read: “03/04/2026”', form(bill(1, '03/04/2026'))],
  ['nested at most 20 deep', nested(MAX_XML_DEPTH + 1)],
  ['at most 2,000,000 characters', `<a>${' '.repeat(MAX_XML_CHARACTERS)}</a>`],
  ['60,000 tags', `<a>${'<b/>'.repeat(MAX_XML_TAGS)}</a>`],
  ['at most 2,000 rows', medicalCsv(Array(MAX_ROWS + 1).fill(visits[0]))],
  ['unpack to at most 8 MB', zipSync({'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1)})],
  ['reach row 9,999', workbook([[1]], 1_000_000)],
])('refuses (%#): %s', async (message, file) => {
  await expect(read(file)).rejects.toThrow(message);
});

describe('damaged input is read or refused, and never crashes', () => {
  const texts = [
    ...Object.values(EMPLOYEE_CERTIFICATES),
    donationReceiptXml([{date: '2026-06-15', to: '津市', yen: 10_000}]),
    lifeInsuranceXml(2026, [{WCE00190: {WCE00310: {WCE00320: {WCE00350: 45_000}}}}]),
    earthquakeInsuranceXml(2026, [{earthquakeYen: 9_000, oldLongTermYen: 12_000}]),
    nationalPensionXml(2026, {WOK00000: 210_000}),
    mutualAidXml(2026, 2, {WPI00000: 276_000}),
    csv,
  ];
  const survives = file => read(file).catch(error => expect(error).toBeInstanceOf(Refusal));
  const place = fc.noBias(fc.nat());

  test('with bytes cut out or put in', async () => {
    const files = fc.constantFrom(...texts.map(each => Buffer.from(each)), form(bill(1)));
    await fc.assert(
      fc.asyncProperty(files, place, fc.nat(40), fc.uint8Array(), async (file, n, cut, added) => {
        const at = n % file.length;
        await survives(Buffer.concat([file.subarray(0, at), added, file.subarray(at + cut)]));
      }),
      {numRuns: 600},
    );
  });

  test('with a value swapped for another', async () => {
    const values = fc.oneof(
      fc.constantFrom('', '0', '-1', '99', '1e9', '1.5', '9'.repeat(20), '&#0;', 'あ'.repeat(400)),
      fc.string({unit: 'binary'}),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...texts), place, values, async (file, n, value) => {
        const fields = [...file.matchAll(/(?<=[>,])[^<\n]+/g)];
        const {index, 0: old} = fields[n % fields.length];
        await survives(file.slice(0, index) + value + file.slice(index + old.length));
      }),
      {numRuns: 600},
    );
  });
});
