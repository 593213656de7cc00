import {type IsoDate, isoDate} from '@choba/core/dates';
import {etaxText} from '@choba/core/filing/characters';
import type {Procedure} from '@choba/core/filing/formVersions';
import type {FormSource} from '../source';
import type {RefundAccount} from '../taxpayer';
import {
  code,
  type Content,
  eraDate,
  eraYear,
  personalNumber,
  phoneNumber,
  type SharedFact,
} from './elements';

const PROCEDURE_NAMES: Record<Procedure, string> = {
  RKO0010: '所得税及び復興特別所得税申告',
  RSH0010: '消費税及び地方消費税申告(一般・個人)',
  RSH0030: '消費税及び地方消費税申告(簡易課税・個人)',
};

/** 確定. A corrected return sent by the deadline is another of the same. */
const FINAL_RETURN = 1;

function accountOf(account: RefundAccount | null): Content {
  switch (account?.to) {
    case 'bank':
      return {
        'gen:kinyukikan_NM': {
          '@kinyukikan_KB': account.bankKind,
          '#text': etaxText(account.bank, 15),
        },
        'gen:shiten_NM': {'@shiten_KB': account.branchKind, '#text': etaxText(account.branch, 15)},
        'gen:yokin': account.depositKind,
        'gen:koza': account.number,
      };
    case 'postBank':
      return {'gen:kigobango1': account.symbol, 'gen:kigobango2': account.number};
    default:
      return null;
  }
}

/** The IT part, in the order of its schema. */
export function sharedFacts(
  {taxYear, taxpayer}: Pick<FormSource, 'taxYear' | 'taxpayer'>,
  procedure: Procedure,
  today: IsoDate,
): Record<SharedFact, Content> {
  const incomeTax = procedure === 'RKO0010';
  const [zip1, zip2] = taxpayer.postcode.split('-');
  return {
    ZEIMUSHO: {'gen:zeimusho_CD': taxpayer.office?.code, 'gen:zeimusho_NM': taxpayer.office?.name},
    TEISYUTSU_DAY: eraDate(today),
    NOZEISHA_ID: taxpayer.etaxId,
    NOZEISHA_BANGO: personalNumber(taxpayer.myNumber),
    NOZEISHA_NM_KN: taxpayer.kana,
    NOZEISHA_NM: taxpayer.name,
    NOZEISHA_ZIP: {'gen:zip1': zip1, 'gen:zip2': zip2},
    NOZEISHA_ADR: taxpayer.address,
    ICHIGATSUIPPI_ADR: incomeTax && taxpayer.newYearAddress,
    NOZEISHA_YAGO: etaxText(taxpayer.tradeName, 30),
    NOZEISHA_TEL: phoneNumber(taxpayer.phone),
    BIRTHDAY: incomeTax && eraDate(taxpayer.birthDate),
    SETAINUSHI_NM: incomeTax && taxpayer.householder?.name,
    SETAINUSHI_ZOKU: incomeTax && etaxText(taxpayer.householder?.relation ?? '', 5),
    SHOKUGYO: etaxText(taxpayer.occupation, 20),
    KANPU_KINYUKIKAN: accountOf(taxpayer.refundAccount),
    TETSUZUKI: {procedure_CD: procedure, procedure_NM: PROCEDURE_NAMES[procedure]},
    NENBUN: incomeTax && eraYear(taxYear),
    KAZEI_KIKAN_FROM: !incomeTax && eraDate(isoDate(taxYear, 1, 1)),
    KAZEI_KIKAN_TO: !incomeTax && eraDate(isoDate(taxYear, 12, 31)),
    SHINKOKU_KBN: code(FINAL_RETURN),
  };
}
