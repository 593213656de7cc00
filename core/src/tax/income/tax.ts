import type {Figure} from '../../figure';
import {floorTo, formatYen as yen, shareFloor} from '../../money';
import {text} from '../../text';
import {dividendCredit} from './credits/dividend';
import {type DonationCredits, donationCredits} from './credits/donation';
import {type FixedReduction, fixedReduction} from './credits/fixedReduction';
import {type HousingCredit, housingCredit} from './credits/housingLoan';
import type {Deductions} from './deductions/deductions';
import {
  adjusted,
  difference,
  DOWN_TO_100,
  DOWN_TO_1000,
  type Heading,
  heading,
  line,
  remainder,
  steps,
  total,
} from './explain';
import {applyFormula, lookUp, writeFormula} from './rules/bands';
import type {IncomeTaxRules} from './rules/types';
import type {Situation} from './situation';
import {taxWithheld, type Withheld} from './withholding';

const TAXABLE = heading(
  '課税される所得金額',
  'Taxable income',
  '所得税法 第89条、国税通則法 第118条',
);
const COMPUTED = heading('課税所得に対する税額', 'Tax on taxable income', '所得税法 第89条');
const AFTER_CREDITS = heading('差引所得税額', 'Tax after credits', '所得税法 第21条');
const BASE = heading('基準所得税額', 'Income tax before surtax', '復興財源確保法 第10条');
const TOTAL = heading('所得税等の額', 'Total tax for the year', '復興財源確保法 第17条');
const DECLARED = heading(
  '申告納税額',
  'Tax after withholding',
  '所得税法 第120条、国税通則法 第119条',
);
const PREPAID = heading('予定納税額', 'Tax prepaid', '所得税法 第104条');
const BALANCE = heading(
  '納める税金（マイナスは還付）',
  'Tax to pay (a minus is a refund)',
  '所得税法 第128条、第138条、第139条',
);

/** 税金の計算, in the order of 第一表. Each credit is shown in full, even if the tax is smaller. */
export type Tax = {
  taxableIncome: Figure;
  computed: Figure;
  dividendCredit: Figure;
  housingCredit: HousingCredit;
  donationCredits: DonationCredits;
  afterCredits: Figure;
  fixedReduction: FixedReduction;
  base: Figure;
  surtax: Figure;
  total: Figure;
  withheld: Withheld;
  /** 申告納税額. It may be negative. */
  declared: Figure;
  prepaid: Figure;
  /** 第3期分の税額: to pay if positive, refunded if negative. */
  balance: Figure;
};

export function taxableIncomeOf(head: Heading, income: Figure, deductions: Figure): Figure {
  const left = remainder(head, income, [deductions]);
  return adjusted(left, floorTo(left.amountYen, 1000), DOWN_TO_1000);
}

export function taxByRateTable(taxable: Figure, rules: IncomeTaxRules): Figure {
  const formula = lookUp(rules.rates, taxable.amountYen);
  const amountYen = applyFormula(formula, taxable.amountYen);
  const how = steps(
    formula.plusYen === 0
      ? text(`税率は${formula.percent}%です。`, `Your tax rate is ${formula.percent}%.`)
      : text(
          `いちばん高い部分の税率は${formula.percent}%です。それより低い税率がかかる部分の差額を引きます。`,
          `Your top rate is ${formula.percent}%. The amount taken off allows for the part taxed at lower rates.`,
        ),
    `${writeFormula(formula, taxable.amountYen)} = ${yen(amountYen)}`,
  );
  return line(COMPUTED, amountYen, how, [taxable]);
}

function surtaxOn(base: Figure, {surtax}: IncomeTaxRules): Figure {
  const amountYen = shareFloor(base.amountYen, surtax.perMille, 1000);
  const how = steps(
    text(
      '所得税に上乗せされる税金です。1円未満は切り捨てます。',
      'This is added on top of income tax. A fraction of a yen is dropped.',
    ),
    `${yen(base.amountYen)} × ${surtax.perMille / 10}% = ${yen(amountYen)}`,
  );
  return line(surtax, amountYen, how, [base]);
}

/** Tax to pay drops to ¥100; a refund is kept to the yen. */
function declaredTax(yearTax: Figure, withheld: Figure): Figure {
  const left = difference(DECLARED, yearTax, [withheld]);
  return left.amountYen > 0 ? adjusted(left, floorTo(left.amountYen, 100), DOWN_TO_100) : left;
}

export function computeTax(situation: Situation, deductions: Deductions): Tax {
  const {facts, incomes, rules} = situation;
  const taxableIncome = taxableIncomeOf(TAXABLE, incomes.total, deductions.total);
  const computed = taxByRateTable(taxableIncome, rules);
  const credits = {
    dividendCredit: dividendCredit(incomes.dividends, taxableIncome, rules),
    housingCredit: housingCredit(situation),
    donationCredits: donationCredits(situation, deductions.donation.giftsYen, computed),
  };
  const afterCredits = remainder(AFTER_CREDITS, computed, Object.values(credits));
  const reduction = fixedReduction(situation);
  const base = remainder(BASE, afterCredits, [reduction]);
  const surtax = surtaxOn(base, rules);
  const yearTax = total(TOTAL, [base, surtax]);
  const withheld = taxWithheld(facts);
  const declared = declaredTax(yearTax, withheld);
  const prepaid = total(PREPAID, [facts.prepaid]);
  return {
    taxableIncome,
    computed,
    ...credits,
    afterCredits,
    fixedReduction: reduction,
    base,
    surtax,
    total: yearTax,
    withheld,
    declared,
    prepaid,
    balance: difference(BALANCE, declared, [prepaid]),
  };
}
