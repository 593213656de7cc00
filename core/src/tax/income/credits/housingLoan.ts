import type {Figure} from '../../../figure';
import {floorTo, formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import {adjusted, capped, DOWN_TO_100, heading, line, none, steps, yenOf} from '../explain';
import type {HousingCertificate} from '../facts';
import {
  EXTENSION,
  housingIncomeLimitYen,
  type HousingTerms,
  housingTerms,
} from '../rules/housingLoan';
import type {Situation} from '../situation';

const HOUSING = heading('住宅ローン控除', 'Housing loan credit', '租税特別措置法 第41条');
const BASE = heading('控除の対象になるローン残高', 'Loan balance that counts');
const WHOLE = 10_000;

/** With the steps of the 計算明細書 where the credit was worked out from the certificate. */
export type HousingCredit = Figure & {
  worksheet: (HousingTerms & {ownDebtYen: number; withinCostYen: number; baseYen: number}) | null;
};

/** Whether this is one of years 11 to 13 of a 1% credit, which need the building's price. */
export function inExtension(home: HousingCertificate, taxYear: number): boolean {
  const pastYears = taxYear - home.movedInYear - EXTENSION.afterYears;
  return home.purchase === 'extended' && pastYears >= 0 && pastYears < EXTENSION.years;
}

function limitedByPrice(credit: Figure, home: HousingCertificate, terms: HousingTerms): Figure {
  const {pricePercent, years} = EXTENSION;
  const priceYen = Math.min(
    shareFloor(yenOf(home.buildingPrice), home.livingShareBasisPoints ?? WHOLE, WHOLE),
    // The price counts only up to the loan limit that the yearly ceiling stands for.
    shareFloor(terms.ceilingYen, 1000, terms.ratePerMille),
  );
  const limitYen = floorTo(shareFloor(priceYen, pricePercent, 100 * years), 100);
  const working = `${yen(priceYen)} × ${pricePercent}% ÷ ${years}`;
  const why = text(
    `延長された期間は、建物の税抜価格 ${working}（${yen(limitYen)}）までです。`,
    `In the added years the limit is the building’s price before tax, ${working} (${yen(limitYen)}).`,
  );
  return adjusted(credit, Math.min(credit.amountYen, limitYen), why);
}

function fromCertificate(home: HousingCertificate, taxYear: number): HousingCredit {
  const terms = housingTerms(home);
  const {movedInYear: first, balance, cost} = home;
  const last = first + terms.years - 1;
  if (taxYear < first || taxYear > last) {
    const why = text(
      `控除を受けられるのは${first}年分から${last}年分までです。`,
      `The credit runs from ${first} to ${last}.`,
    );
    return {...none(HOUSING, why, [balance]), worksheet: null};
  }
  const {debtShareBasisPoints: debtShare = WHOLE, livingShareBasisPoints: living = WHOLE} = home;
  const ownDebtYen = shareFloor(balance.amountYen, debtShare, WHOLE);
  const withinCostYen = Math.min(ownDebtYen, cost.amountYen);
  const baseYen = shareFloor(withinCostYen, living, WHOLE);
  const baseHow = steps(
    text(
      `あなたが負担する年末残高${yen(ownDebtYen)}と、住宅の取得対価${yen(cost.amountYen)}の少ないほうです。`,
      `The lower of your year-end debt, ${yen(ownDebtYen)}, and the home’s cost, ${yen(cost.amountYen)}.`,
    ),
    living < WHOLE &&
      text(
        `そのうち、住まいに使う${living / 100}%が対象です。`,
        `Only the ${living / 100}% that you live in counts.`,
      ),
  );
  const base = line(BASE, baseYen, baseHow, [balance, cost]);
  const exactYen = shareFloor(baseYen, terms.ratePerMille, 1000);
  const working = `${yen(baseYen)} × ${terms.ratePerMille / 10}% = ${yen(exactYen)}`;
  const exact = line(HOUSING, exactYen, text(`残高 ${working}`, `Balance ${working}`), [base]);
  const usual = capped(adjusted(exact, floorTo(exactYen, 100), DOWN_TO_100), terms.ceilingYen);
  return {
    ...(inExtension(home, taxYear) ? limitedByPrice(usual, home, terms) : usual),
    worksheet: {...terms, ownDebtYen, withinCostYen, baseYen},
  };
}

/** 住宅借入金等特別控除, in full even where the tax is too small to use it all. */
export function housingCredit({facts, incomes: {aggregate}, rules}: Situation): HousingCredit {
  const home = facts.housingLoan;
  if (!home) {
    return {...none(HOUSING), worksheet: null};
  }
  // Without the year of moving in the limit is not known, and a finding asks for it if it matters.
  const limitYen = home.movedInYear === undefined ? Infinity : housingIncomeLimitYen(home);
  if (aggregate.amountYen > limitYen) {
    const why = text(
      `合計所得金額が${yen(limitYen)}を超える年は、控除を受けられません。`,
      `There is no credit in a year with income over ${yen(limitYen)}.`,
    );
    return {...none(HOUSING, why, [aggregate]), worksheet: null};
  }
  if (home.from === 'certificate') {
    return fromCertificate(home, rules.taxYear);
  }
  const how = text(
    `年末調整で計算された${yen(home.credit.amountYen)}をそのまま使います。`,
    `The ${yen(home.credit.amountYen)} that your employer worked out at the year-end adjustment.`,
  );
  return {...line(HOUSING, home.credit.amountYen, how, [home.credit]), worksheet: null};
}
