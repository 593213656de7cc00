import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {shopConsumptionReturn} from '../../../dev/filers/consumptionAnswers';
import {aGift, aSlip} from '../../../test/certificates/records';
import {filingYearOf, type YearRecords} from '../../../test/support/filingYear';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {isBlocking} from '../finding';
import {NO_INCOME} from '../return/inputs/familyMember';
import {etaxSpelling, etaxText, forbiddenCharacters} from './characters';
import {etaxFindings, isEtaxOnly} from './etaxFindings';
import {offeredPrintouts} from './printouts';
import {taxFindings} from './taxFindings';

const findings = (records: YearRecords) =>
  etaxFindings(filingYearOf({slips: [aSlip()], ...records}).prepared, 'incomeTax');

test.each([
  [{mode: 'deductionsOnly'}, 'incomeTax'],
  [{mode: 'sideJob'}, 'incomeTax whiteStatement journal generalLedger'],
  [{returnType: 'white'}, 'incomeTax whiteStatement journal generalLedger'],
  [{consumptionTaxLiable: true}, 'incomeTax blueStatement consumptionTax journal generalLedger'],
] as const)('%o is offered %s', (profile, offered) => {
  expect(offeredPrintouts(aProfile(profile)).join(' ')).toBe(offered);
});

describe('characters', () => {
  test('those that e-Tax takes stay as they are', () => {
    const permitted = '髙 﨑 ① ㈱ Ⅲ 〜 ～ − é Ａ１';
    expect(etaxSpelling(permitted)).toBe(permitted);
  });

  test.each([
    ['ｶ)ｱﾏｿﾞﾝ', 'カ)アマゾン', ''],
    ['か\u3099き\n二行目', 'がき 二行目', ''],
    ['𠮷田 㐂一', '吉田 喜一', '𠮷㐂'],
    ['葛\u{e0100}城', '葛城', '葛\u{e0100}'],
    ['Satō №5™', 'Sato No5TM', 'ō№™'],
    ['김😀', '〓〓', '김😀'],
  ])('%s is sent as %s', (typed, sent, faults) => {
    expect(etaxSpelling(typed)).toBe(sent);
    expect(forbiddenCharacters(typed).join('')).toBe(faults);
  });

  test('length is counted after kana are widened', () => {
    expect(etaxText('ｶﾞｷﾞｸﾞｹﾞｺﾞ', 4)).toBe('ガギグゲ');
  });

  test('any text comes out permitted, and stays so when spelt again', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), typed => {
        const sent = etaxSpelling(typed);
        expect(forbiddenCharacters(sent)).toEqual([]);
        expect(etaxSpelling(sent)).toBe(sent);
      }),
    );
  });

  test('the filer’s name blocks until they respell it', () => {
    expect(findings({profile: {fullName: '𠮷田 花子'}})).toMatchObject([
      {
        severity: 'blocking',
        fix: {at: 'profile'},
        message: {
          en: 'e-Tax cannot take “𠮷” in “𠮷田 花子”. Change it to “吉田 花子” or another spelling',
        },
      },
    ]);
  });

  test('so does the address of a relative who lives apart', () => {
    const child = {
      ...{id: 'child', name: '帳場 一', birthDate: '2006-05-05', relation: 'child'},
      ...{income: NO_INCOME, home: 'abroad', address: 'Łódź, Poland'},
    };
    const [first] = findings({yes: ['dependants'], taxReturn: {relatives: [child]}});
    expect(first).toMatchObject({id: 'etax:spelling:Łódź, Poland', severity: 'blocking'});
  });

  test('a payer’s new spelling is shown once before it is sent', () => {
    const slips = [aSlip({payer: '𠮷野家'}), aSlip({payer: '𠮷野家', grossPayYen: 900_000})];
    expect(findings({slips})).toMatchObject([
      {
        severity: 'warning',
        message: {en: 'e-Tax cannot take “𠮷”, so “𠮷野家” will be sent as “吉野家”'},
      },
    ]);
  });
});

describe('a form whose version we lack', () => {
  const items = [aGift(50_000, {donationKind: 'npo', donationDate: null})];
  const housingLoan = {
    movedInDate: '2022-04-01',
    balanceYen: 20_000_000,
    costYen: 30_000_000,
    condition: 'new',
    grade: 'other',
    purchase: 'plain',
  } as const;

  test('blocks a donation credit in 2026, and offers the deduction', () => {
    const asCredit: YearRecords = {items, taxReturn: {choices: {giftsAsCredit: ['npo']}}};
    const [blocked] = findings(asCredit);
    expect(blocked).toMatchObject({
      id: 'etax:version:KOB920',
      severity: 'blocking',
      fix: {step: 'giftsAsCredit'},
    });
    expect(blocked?.message.en).toContain('Take the gifts as a deduction instead');
    expect(findings({items, taxReturn: {choices: {giftsAsCredit: []}}})).toEqual([]);
    expect(findings({...asCredit, profile: {taxYear: 2025}})).toEqual([]);
  });

  test('blocks only the e-filing of a housing credit', () => {
    const year = filingYearOf({
      slips: [aSlip()],
      yes: ['housingLoan'],
      taxReturn: {housingLoan},
    });
    const blockers = taxFindings(year, 'incomeTax').filter(isBlocking);
    expect(blockers.map(({id}) => id)).toEqual(['etax:version:KOB130']);
    expect(blockers.every(isEtaxOnly)).toBe(true);
  });

  test('does not block a housing credit that the employer gave', () => {
    expect(findings({slips: [aSlip({housingCreditYen: 50_000})]})).toEqual([]);
  });
});

test('someone who chose paper gets no e-Tax data at the paper tier', () => {
  expect(findings({profile: {mode: 'business', blueDeductionTier: '550k'}})).toMatchObject([
    {id: 'etax:paper'},
  ]);
});

describe('the consumption tax return', () => {
  const found = (records: YearRecords) => {
    const profile = {mode: 'business', consumptionTaxLiable: true, ...records.profile} as const;
    const year = filingYearOf({
      consumption: shopConsumptionReturn,
      ...records,
      profile,
    });
    return taxFindings(year, 'consumptionTax');
  };
  const blockers = (records: YearRecords) =>
    found(records)
      .filter(isBlocking)
      .map(({id}) => id);

  test('needs the filer’s details, but not the income tax answers', () => {
    expect(blockers({taxReturn: {answers: {}}})).toEqual([]);
    expect(blockers({taxReturn: {filer: null}})).toEqual(['missing:filer']);
    expect(blockers({profile: {taxOffice: ''}})).toEqual(['missing:taxOffice']);
  });

  test('needs an account for a refund of its own', () => {
    const entries = [
      anEntry({lines: [debit('bank', 11_000), credit('sales', 11_000)]}),
      anEntry({lines: [debit('supplies', 99_000), credit('bank', 99_000)]}),
    ];
    expect(blockers({entries, taxReturn: {refundAccount: null}})).toEqual([
      'missing:refundAccount',
    ]);
  });

  test('tells an exporter which boxes of the refund schedule stay empty', () => {
    const warnsOf = taxRate =>
      found({
        entries: [
          anEntry({lines: [debit('bank', 11_000), {...credit('sales', 11_000), taxRate}]}),
          anEntry({lines: [debit('supplies', 99_000), credit('bank', 99_000)]}),
        ],
      }).some(({id}) => id === 'consumptionTax:exportDetails');
    expect([warnsOf(0), warnsOf(10)]).toEqual([true, false]);
  });

  test('is not made for someone who is not liable', () => {
    expect(blockers({profile: {consumptionTaxLiable: false}})[0]).toBe('consumptionTax:notDue');
  });
});
