import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  ALL_NO,
  aPurchase,
  aSale,
  consumptionTaxOf,
  LARGE_ISSUER,
  SMALL_ISSUER,
} from '../../../../../test/support/consumptionTax';
import {isBlocking} from '../../../finding';
import {type AnswerKey, type ConsumptionAnswers, METHODS} from '../../../records/consumptionReturn';
import {TAX_YEARS} from '../../../taxYears';
import type {ConsumptionTax} from '../prepare';
import {BUSINESS_TYPE_NUMBERS} from '../rules';
import {WORDING} from './wording';

const unanswered = ({steps}: ConsumptionTax) =>
  steps.filter(step => step.answer === undefined).map(step => step.key);
const statuses = ({methods}: ConsumptionTax) => methods.map(({status}) => status).join(' ');
const findings = (tax: ConsumptionTax) =>
  tax.findings.map(({id}) => id.replace('consumptionTax:', ''));
const step = ({steps}: ConsumptionTax, key: AnswerKey) => steps.find(each => each.key === key);
const EXEMPT = {consumptionTaxLiable: false};

describe('liability', () => {
  test('four questions tell a small trader that no return is due, and three do not', () => {
    const fresh = consumptionTaxOf({profile: EXEMPT});
    expect(unanswered(fresh)).toEqual([
      'invoiceRegistered',
      'basePeriodOverLimit',
      'firstHalfSalesOverLimit',
      'unusualCase',
    ]);
    for (const key of unanswered(fresh)) {
      const tax = consumptionTaxOf({profile: EXEMPT, answers: {...ALL_NO, [key]: undefined}});
      expect(tax.liability.status).toBe('unknown');
      expect(tax.findings).toMatchObject([{severity: 'blocking', fix: {step: key}}]);
    }
    expect(consumptionTaxOf({profile: EXEMPT, answers: ALL_NO})).toMatchObject({
      liability: {status: 'notLiable'},
      methods: [],
      findings: [],
      filing: null,
    });
  });

  test('an employee with no trade is asked nothing', () => {
    const tax = consumptionTaxOf({profile: {...EXEMPT, mode: 'deductionsOnly'}});
    expect(tax).toMatchObject({steps: [], liability: {status: 'notLiable'}, findings: []});
  });

  test.each<[ConsumptionAnswers, string | undefined]>([
    [{basePeriodOverLimit: true, basePeriodSalesYen: 10_000_000}, undefined],
    [{basePeriodOverLimit: true, basePeriodSalesYen: 10_000_001}, 'basePeriod'],
    [{firstHalfSalesOverLimit: true}, undefined],
    [{firstHalfSalesOverLimit: true, firstHalfWagesOverLimit: true}, 'firstHalf'],
    [{firstHalfWagesOverLimit: true, electedTaxable: true}, undefined],
    [{unusualCase: true, electedTaxable: true}, 'elected'],
    [{unusualCase: true, costlyAsset: true}, 'costlyAsset'],
    [{invoiceRegistered: true}, 'registered'],
  ])('%o gives the ground %s', (answers, ground) => {
    const {liability} = consumptionTaxOf({answers: {...ALL_NO, ...answers}});
    expect(liability).toMatchObject(ground ? {status: 'liable', ground} : {status: 'notLiable'});
  });

  test('a profile that disagrees with the answers blocks filing, either way round', () => {
    const unaware = consumptionTaxOf({profile: EXEMPT, answers: SMALL_ISSUER});
    expect(unaware.filing).toBeNull();
    expect(unaware.findings[0]?.message.en).toBe(
      'You are a registered invoice issuer, so you must file consumption tax for 2026. Your profile says that you are exempt: correct it',
    );
    expect(findings(consumptionTaxOf({answers: ALL_NO}))).toEqual(['profileDisagrees']);
  });

  test.each([
    ['inheritedBusiness', 'inherited'],
    ['shortenedPeriod', 'shortenedPeriod'],
  ])('%s ends the questions with its reason and no figure', (key, id) => {
    const tax = consumptionTaxOf({answers: {...SMALL_ISSUER, unusualCase: true, [key]: true}});
    expect(findings(tax)).toEqual([id]);
    expect(tax).toMatchObject({methods: [], chosen: null, filing: null});
  });
});

describe('the relief, the simplified method and the general method', () => {
  test.each<[ConsumptionAnswers, string]>([
    [{}, 'open closed open'],
    [{simplifiedElected: true}, 'open open closed'],
    [{simplifiedElected: undefined}, 'open unknown unknown'],
    [{firstHalfSalesOverLimit: undefined}, 'unknown closed open'],
    [{basePeriodSalesYen: 10_000_000}, 'open closed open'],
    [{basePeriodSalesYen: 10_000_001}, 'closed closed open'],
    [{simplifiedElected: true, basePeriodSalesYen: 50_000_000}, 'closed open closed'],
    [{simplifiedElected: true, basePeriodSalesYen: 50_000_001}, 'closed closed open'],
    [{unusualCase: true, electedTaxable: true}, 'open closed open'],
    [{unusualCase: true, electedTaxable: true, invoiceRegistered: false}, 'closed closed open'],
    [{unusualCase: true, costlyAsset: true}, 'closed closed open'],
  ])('%o leaves them %s', (answers, expected) => {
    expect(statuses(consumptionTaxOf({answers: {...SMALL_ISSUER, ...answers}}))).toBe(expected);
  });

  test("a closed method says why, with the filer's own sales", () => {
    expect(consumptionTaxOf({answers: LARGE_ISSUER}).methods[0]?.reason).toEqual({
      ja: '2024年の課税売上高（¥15,000,000）が1,000万円を超えているため、使えません',
      en: 'Your taxable sales in 2024 (¥15,000,000) were over ¥10,000,000, so you cannot use it',
    });
  });
});

describe('earlier years', () => {
  const asking = {...SMALL_ISSUER, basePeriodSalesYen: undefined};
  // The National Tax Agency's example: ¥7,500,000 while exempt and ¥3,300,000 after registering.
  const base = {
    taxYear: 2024,
    answers: {...SMALL_ISSUER, registeredThisYear: true, registeredOn: '2024-10-15'},
    entries: [aSale('2024-10-14', 7_500_000), aSale('2024-10-15', 3_300_000)],
  };

  test("a filed year's books give the base-period sales", () => {
    const tax = consumptionTaxOf({answers: asking}, {...base, profile: {locked: true}});
    expect(tax.filing).toMatchObject({
      basePeriodSalesYen: 10_500_000,
      basePeriodThousandYen: 10_500,
    });
    expect(statuses(tax)).toBe('closed closed open');
  });

  test('books that are not filed may be incomplete, so their figure is only offered', () => {
    expect(step(consumptionTaxOf({answers: asking}, base), 'basePeriodSalesYen')).toMatchObject({
      answer: undefined,
      hint: {value: 10_500_000, source: {en: 'Your 2024 books show ¥10,500,000'}},
    });
  });

  test.each([
    [10_000_000, 'unknown'],
    [10_000_001, 'liable'],
  ])('unfiled books of an exempt year with sales of %i leave a filer %s', (yen, status) => {
    const earlier = {taxYear: 2024, profile: EXEMPT, entries: [aSale('2024-05-01', yen)]};
    expect(consumptionTaxOf({profile: EXEMPT}, earlier).liability.status).toBe(status);
  });

  test("the filer's own figure overrules the books, with a warning", () => {
    const tax = consumptionTaxOf({answers: SMALL_ISSUER}, {...base, profile: {locked: true}});
    expect(tax.filing?.basePeriodSalesYen).toBe(5_000_000);
    expect(findings(tax)).toContain('basePeriodInDoubt');
  });

  test('a new year keeps what lasts, and asks again what may have changed', () => {
    const tax = consumptionTaxOf(
      {taxYear: 2027},
      {profile: {locked: true}, answers: SMALL_ISSUER, entries: [aSale('2026-03-01', 5_500_000)]},
    );
    expect(tax.liability.status).toBe('liable');
    expect(unanswered(tax)).toEqual([
      'basePeriodSalesYen',
      'unusualCase',
      'simplifiedElected',
      'soldAssets',
      'recoveredDebts',
      'interimAssessed',
    ]);
    expect(step(tax, 'simplifiedElected')?.hint).toMatchObject({value: false, certain: false});
  });
});

describe('every path through the questions', () => {
  const anyAnswers = (taxYear: number) => {
    const stock = fc.constantFrom(0, 110_000, 900_000);
    const ofKind = {
      yesNo: fc.constantFrom(false, false, true),
      yen: fc.constantFrom(0, 10_000_000, 10_000_100, 50_000_100, 100_000_100),
      date: fc.constantFrom(`${taxYear}-01-01`, `${taxYear}-06-15`, `${taxYear}-12-31`),
      businessType: fc.constantFrom(...BUSINESS_TYPE_NUMBERS),
      yenByRate: fc.record({standard: stock, reduced: stock}),
    };
    const fields = Object.entries(WORDING).map(([key, wording]) => [
      key,
      ofKind[wording(taxYear).kind],
    ]);
    return fc.record(Object.fromEntries(fields)) as fc.Arbitrary<ConsumptionAnswers>;
  };
  const anyFiler = fc.constantFrom(...TAX_YEARS).chain(taxYear =>
    fc.record({
      year: fc.record({
        taxYear: fc.constant(taxYear),
        method: fc.constantFrom(null, ...METHODS),
        entries: fc.subarray([
          aSale(`${taxYear}-02-01`, 3_300_000),
          aSale(`${taxYear}-08-01`, 1_080_000, {taxRate: 8, businessType: 2}),
          aSale(`${taxYear}-09-01`, 900_000, {taxRate: 'exempt'}),
          aPurchase(`${taxYear}-11-01`, 4_400_000, {qualifiedInvoice: false}),
        ]),
        yearEnd: fc.constantFrom(
          {},
          {
            openingBalances: [{accountId: 'stock', counterparty: '', amountYen: 500_000}],
            closingStockYen: 500_000,
          },
        ),
      }),
      truth: anyAnswers(taxYear),
      secondThoughts: anyAnswers(taxYear),
      changedAt: fc.nat(),
    }),
  );

  test('ends in a return or a stated reason, also after an earlier answer changes', () => {
    const endings = new Set<string>();
    fc.assert(
      fc.property(anyFiler, ({year, truth, secondThoughts, changedAt}) => {
        let answers: ConsumptionAnswers = {};
        const finish = (): ConsumptionTax => {
          const {steps, liability} = consumptionTaxOf({...year, answers});
          const next = steps.find(each => each.answer === undefined);
          if (next) {
            answers = {...answers, [next.key]: truth[next.key]};
            return finish();
          }
          const profile = {consumptionTaxLiable: liability.status === 'liable'};
          const tax = consumptionTaxOf({...year, answers, profile});
          const [reason] = tax.findings.filter(isBlocking);
          const ending = [
            tax.filing?.method,
            liability.status === 'notLiable' && 'exempt',
            reason?.id,
          ];
          expect(ending.filter(Boolean)).toHaveLength(1);
          endings.add(ending.find(Boolean) as string);

          const asked = Object.fromEntries(steps.map(({key, answer}) => [key, answer]));
          const withLeftovers = consumptionTaxOf({
            ...year,
            answers: {...secondThoughts, ...asked},
            profile,
          });
          expect(withLeftovers.findings).toEqual(tax.findings);
          expect(withLeftovers.chosen?.settlement.payable.amountYen).toBe(
            tax.chosen?.settlement.payable.amountYen,
          );
          return tax;
        };
        const {steps} = finish();
        const {key} = steps[changedAt % steps.length]!;
        answers = {...answers, [key]: secondThoughts[key]};
        finish();
      }),
    );
    expect([...endings]).toEqual(expect.arrayContaining(['exempt', 'general', 'simplified']));
    expect(endings).not.toContain('consumptionTax:unanswered');
  });
});
