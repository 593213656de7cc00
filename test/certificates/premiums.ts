import {HOLDER} from './builders';
import {certificateXml, code, eraDate, eraYear, type Fields, westernDate, westernYear} from './xml';

/** Each policy gives its amount groups, WCE00190 and on. */
export function lifeInsuranceXml(year: number, policies: readonly Fields[]): string {
  return certificateXml('TEG800', {
    WCA00000: '見本生命保険相互会社',
    WCC00000: westernDate(`${year}-10-01`),
    WCD00000: HOLDER,
    WCE00000: policies.map((amounts, n) => ({
      WCE00010: westernYear(year),
      WCE00020: '生命保険料控除証明書',
      WCE00030: code(3),
      WCE00040: `L-${n + 1}`,
      ...amounts,
    })),
  });
}

export function earthquakeInsuranceXml(
  year: number,
  policies: readonly {earthquakeYen?: number; oldLongTermYen?: number}[],
): string {
  const start = westernDate('2005-04-01');
  return certificateXml('TEG810', {
    WDA00000: '見本損害保険株式会社',
    WDC00000: westernDate(`${year}-10-01`),
    WDD00000: HOLDER,
    WDE00000: policies.map(({earthquakeYen, oldLongTermYen}, n) => ({
      WDE00020: code((earthquakeYen ? 1 : 0) + (oldLongTermYen ? 2 : 0)),
      WDE00030: {WDE00040: `E-${n + 1}`},
      WDE00070: code(1),
      WDE00080: {WDE00090: start, WDE00100: 30},
      WDE00120: {WDE00130: start, WDE00140: 30},
      WDE00160: earthquakeYen && {WDE00170: earthquakeYen * 5, WDE00180: earthquakeYen},
      WDE00190: oldLongTermYen && {WDE00200: oldLongTermYen},
      WDE00215: '所得税法第77条',
    })),
  });
}

/** `amounts` are WOK00000 to WON00000. */
export function nationalPensionXml(year: number, amounts: Fields): string {
  return certificateXml('TEG840', {
    WOA00000: code(1),
    WOB00000: code(amounts.WON00000 ? 2 : 1),
    WOC00000: eraYear(year),
    WOD00000: '1234567890',
    WOE00000: HOLDER,
    WOF00000: '東京都杉並区',
    WOG00000: eraYear(year),
    ...amounts,
    WOQ00000: eraDate(`${year}-10-01`),
    WOR00000: '見本',
    WOT00000: 'N1',
  });
}

/** `plan` is 1 for 小規模企業共済 and 2 for iDeCo. `amounts` are WPG00000 to WPJ00000. */
export function mutualAidXml(year: number, plan: 1 | 2, amounts: Fields): string {
  return certificateXml('TEG850', {
    WPA00000: eraYear(year),
    WPB00000: code(plan),
    WPC00000: HOLDER,
    WPD00000: '東京都杉並区',
    WPE00000: '1234567890',
    WPF00000: eraYear(year),
    ...amounts,
    WPN00000: eraDate(`${year}-10-01`),
    WPO00000: '見本',
    WPP00000: 'M1',
  });
}
