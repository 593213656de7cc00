import {medicalNoticeXml, siteCertificateXml, slipXml} from './builders';
import {code, eraDate} from './xml';

export const EMPLOYEE_YEAR = 2026;

const year = EMPLOYEE_YEAR;
const SPOUSE = '佐藤 美咲';

/** What the portal holds for the sample employee, by file name. */
export const EMPLOYEE_CERTIFICATES: Record<string, string> = {
  '源泉徴収票情報.xml': slipXml('TEG159', year, 'みなと商事株式会社', {
    _E00000: {_E00020: 5_000_000},
    _F00000: 3_560_000,
    _G00000: 2_250_000,
    _H00000: {_H00020: 66_800},
    _I00000: {_I00010: code(1)},
    _J00000: 380_000,
    _M00000: {_M00020: 750_000},
    _N00000: 80_000,
    _R00000: 0,
    _Y00000: 90_000,
    _A10000: 85_000,
    _F10000: {_F10010: 'サトウ　ミサキ', _F10020: SPOUSE},
    _J10000: 1_040_000,
    _W00000: eraDate('1986-07-12'),
  }),
  '医療費通知.xml': medicalNoticeXml([
    {year, month: 2, provider: 'あおば歯科クリニック', yen: 46_200},
    {year, month: 3, provider: 'あおば歯科クリニック', yen: 38_400},
    {year, month: 6, provider: '荻窪中央病院', yen: 120_000},
    {year, month: 7, provider: 'ひまわり薬局', yen: 18_600},
    {year, month: 9, provider: 'さくら整形外科', yen: 54_300, patient: SPOUSE},
    {year, month: 10, provider: 'ひまわり薬局', yen: 22_500, patient: SPOUSE},
  ]),
  '寄附金控除に関する証明書.xml': siteCertificateXml(year, [
    {date: `${year}-06-15`, to: '北海道紋別市', yen: 15_000},
    {date: `${year}-11-23`, to: '宮崎県都城市', yen: 25_000},
  ]),
};
