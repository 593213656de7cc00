import {XMLParser} from 'fast-xml-parser';
import {describe, expect, test} from 'vitest';
import {
  designerConsumptionReturn,
  shopConsumptionReturn,
} from '../../../../dev/filers/consumptionAnswers';
import {
  medicalNoticeXml,
  siteCertificateXml,
  slipXml,
} from '../../../../test/certificates/builders';
import {aSlip} from '../../../../test/certificates/records';
import {boxesOf, xtxOf} from '../../../../test/support/filedForms';
import {filingYearOf} from '../../../../test/support/filingYear';
import {sourceOf} from '../fillForms';
import type {Form} from '../form';
import {attachableCertificates} from './certificates';
import {eraDate} from './elements';
import {writeXtx} from './envelope';

const refunded = [aSlip({withheldTaxYen: 300_000})];

test('users’ text stays text', () => {
  const name = `R&D; &amp; <a b="c">]]>'`;
  const xml = xtxOf({profile: {fullName: name}, slips: [aSlip({payer: '</ABD00040><!--'})]});
  const {IT, KOA020} = new XMLParser({ignoreAttributes: false}).parse(xml, true).DATA.RKO0010
    .CONTENTS;
  expect([IT.NOZEISHA_NM['#text'], KOA020['@_sakuseiNM']]).toEqual([name, name]);
  expect(KOA020['KOA020-2'].ABD00000.ABD00010.ABD00040).toBe('</ABD00040><!--');
});

test.each([
  [2024, '24.0.1', '22.0', true],
  [2025, '25.0.1', '23.0', true],
  [2026, '26.0.0', '24.0', false],
])(
  '%i has its own versions, and every reference has its target',
  (taxYear, procedure, form, householder) => {
    const xml = xtxOf({profile: {taxYear}, slips: refunded});
    expect(xml).toContain(`<RKO0010 VR="${procedure}"`);
    expect(xml).toContain(`<KOA020 VR="${form}"`);
    expect(xml.includes('<ABA00180 ')).toBe(householder);
    const targets = [...xml.matchAll(/(?:IDREF="|about="#)([\w-]+)/g)].map(([, id]) => id);
    expect(targets).toContain('KOA020-1');
    expect(targets.filter(id => !new RegExp(` id="${id}"`, 'i').test(xml))).toEqual([]);
  },
);

test('the operator’s consumption tax version applies to 2026 alone', () => {
  const versionIn = (taxYear: number) => {
    const profile = {taxYear, mode: 'business', consumptionTaxLiable: true} as const;
    const year = {
      profile,
      consumption: {
        method: null,
        answers: {...designerConsumptionReturn.answers, ...shopConsumptionReturn.answers},
      },
      consumptionVersion2026: '26.0.0',
    } as const;
    return /<RSH0010 VR="(.*?)"/.exec(xtxOf(year, 'consumptionTax'))?.[1];
  };
  expect([2025, 2026].map(versionIn)).toEqual(['23.2.0', '26.0.0']);
});

test('dates change era on the right day', () => {
  expect(eraDate('2019-04-30')).toEqual({'gen:era': 4, 'gen:yy': 31, 'gen:mm': 4, 'gen:dd': 30});
  expect(eraDate('2019-05-01')).toMatchObject({'gen:era': 5, 'gen:yy': 1});
});

describe('the refund account', () => {
  const bank = {
    kind: 'bank',
    bankName: 'ひので信用金庫',
    branchName: '荻窪支店',
    accountType: 'savings',
    number: '0012345',
  } as const;

  test('has its kinds as codes, and keeps leading zeros', () => {
    expect(xtxOf({slips: refunded, taxReturn: {refundAccount: bank}})).toContain(
      '<gen:kinyukikan_NM kinyukikan_KB="2">ひので信用</gen:kinyukikan_NM><gen:shiten_NM shiten_KB="2">荻窪</gen:shiten_NM><gen:yokin>6</gen:yokin><gen:koza>0012345</gen:koza>',
    );
  });

  test('is left out with tax to pay', () => {
    expect(
      xtxOf({slips: [aSlip({withheldTaxYen: 0})], taxReturn: {refundAccount: bank}}),
    ).not.toContain('KANPU');
  });

  test('is a tick alone if it is the registered one', () => {
    const xml = xtxOf({slips: refunded});
    expect(boxesOf(xml).ABZ40000).toBe('1');
    expect(xml).not.toContain('KANPU');
  });
});

test('what a schema lets through is never written', () => {
  const source = sourceOf(filingYearOf(), 'incomeTax');
  const write =
    (form: Partial<Form>, taxpayer = source.taxpayer) =>
    () => {
      const forms = [{code: 'KOA020', content: {}, draw() {}, ...form}];
      return writeXtx({...source, taxpayer, forms, certificates: []}, '2027-02-20');
    };
  expect(write({content: {A: [1, 2], B: 4}, sums: [{total: 'B', of: ['A']}]})).toThrow(
    'B does not add up',
  );
  expect(() => eraDate('2026-02-31')).toThrow('not in the calendar');
  expect(write({}, {...source.taxpayer, etaxId: ''})).toThrow('ID');
});

describe('certificates', () => {
  const notice = medicalNoticeXml([{year: 2026, month: 1, provider: '髙野医院', yen: 1000}]);
  const gifts = siteCertificateXml(2026, [{date: '2026-06-15', to: '津市', yen: 10_000}]);
  const attached = (files: (string | Buffer)[], taxYear = 2026) =>
    attachableCertificates(
      files.map((file, n) => ({documentId: String(n), bytes: Buffer.from(file)})),
      taxYear,
    );

  test('lose only what stands outside the root, and go in the schema’s order', () => {
    const root = notice.slice(notice.indexOf('<TEG700'));
    const saved = `\ufeff<?xml version="1.0"?>\r\n<?xml-stylesheet href="a.xsl"?><!-- <TEG830 > -->${root}\r\n`;
    const [first, second] = attached([gifts, saved]);
    expect(first?.element.toString()).toBe(root);
    expect(second?.kind).toBe('TEG830');
  });

  test.each([
    ['unsigned', notice.replace(/<dsig:Signature .*<\/dsig:Signature>/s, '')],
    ['with an id that begins with a digit', notice.replace('Id="_', 'Id="0')],
    ['in UTF-16', Buffer.from(notice, 'utf16le')],
  ])('one %s is left out', (_, file) => {
    expect(attached([file])).toEqual([]);
  });

  test('so is one whose id is taken, or whose kind the year does not take', () => {
    expect(attached([notice, notice])).toHaveLength(1);
    const slip = slipXml('TEG109', 2025, 'みなと商事', {});
    expect([2024, 2025].map(year => attached([slip], year).length)).toEqual([0, 1]);
  });
});
