import {
  type DeductionItem,
  DONATION_KINDS,
  MEDICAL_KINDS,
  MUTUAL_AID_SCHEMES,
  PREMIUM_KINDS,
  RESIDENT_CREDITS,
  SOCIAL_INSURANCE_SCHEMES,
} from '@choba/core/records/deductionItem';
import type {WithholdingSlip} from '@choba/core/records/slip';
import {readXml} from '@choba/server/certificates/xml/readXml';
import {medicalNoticeXml, siteCertificateXml} from '../../../test/certificates/builders';
import {aBill, aGift, aNoticeLine, aPremium, aSlip} from '../../../test/certificates/records';
import type {YearRecords} from '../../../test/support/filingYear';
import type {Random} from './random';

function slipOf({awkward, yen, chance}: Random, nth: number): WithholdingSlip {
  const adjusted = nth === 0 && {
    newGeneralYen: yen(5),
    housingCreditYen: chance(0.2) ? yen(3) * 100 : 0,
    housingLoans: [{movedInDate: '2022-04-01'}],
    dependantCounts: {abroad: chance(0.5) ? 9 : 0},
  };
  return aSlip({
    payer: awkward(100),
    payerAddress: awkward(100),
    payKind: awkward(10),
    grossPayYen: yen(7),
    withheldTaxYen: yen(5),
    socialInsuranceYen: yen(5),
    yearEndAdjusted: nth === 0,
    ...adjusted,
  });
}

function typedItems({
  taxYear,
  awkward,
  yen,
  chance,
  pick,
  several,
  dateIn,
  person,
}: Random): DeductionItem[] {
  const bill = () => ({
    payee: awkward(100),
    paidDate: dateIn(taxYear),
    reimbursedYen: chance(0.2) ? yen(4) : 0,
  });
  const premium = () => {
    const kind = pick(PREMIUM_KINDS);
    const social = kind === 'socialInsurance' ? pick([...SOCIAL_INSURANCE_SCHEMES, null]) : null;
    return aPremium(yen(5), {
      kind,
      payee: awkward(100),
      scheme: kind === 'mutualAid' ? pick(MUTUAL_AID_SCHEMES) : social,
    });
  };
  const gift = () =>
    aGift(yen(5), {
      payee: awkward(100),
      payeeAddress: awkward(100),
      donationKind: pick(DONATION_KINDS),
      residentCredit: pick([...RESIDENT_CREDITS, null]),
      donationDate: chance(0.9) ? dateIn(taxYear) : null,
      taxYear,
    });
  return [
    ...several(70, () =>
      aBill(yen(5), {...bill(), taxYear, patient: person(), medicalKind: pick(MEDICAL_KINDS)}),
    ),
    ...several(3, nth => aNoticeLine(nth + 1, yen(4))),
    ...several(60, () =>
      aBill(yen(4), {...bill(), taxYear, kind: 'selfMedication', medicines: awkward(100)}),
    ),
    ...several(60, premium),
    ...several(25, gift),
  ];
}

/** Slips and certificates: typed ones, and signed files as an import reads them. */
export function generatePapers(
  random: Random,
): Required<Pick<YearRecords, 'slips' | 'items' | 'files'>> {
  const {taxYear: year, yen} = random;
  const signed = [
    medicalNoticeXml([{year, month: 5, provider: '髙野医院', yen: yen(5)}]),
    siteCertificateXml(year, [{date: random.dateIn(year), to: '北海道紋別市', yen: yen(5)}]),
  ].filter(() => random.chance(0.3));
  const imported = signed.flatMap((xml, n) =>
    (readXml(xml, year).items ?? []).map(item => ({...item, documentId: `file-${n}`})),
  );
  return {
    slips: random.several(7, nth => slipOf(random, nth)),
    items: [...typedItems(random), ...imported],
    files: signed.map((xml, n) => ({documentId: `file-${n}`, bytes: Buffer.from(xml)})),
  };
}
