import {dayOf, eraYearOf, type IsoDate, monthOf, yearOf} from '@choba/core/dates';
import {create} from 'xmlbuilder2';

/** Elements by tag, in the schema's order. An array repeats its tag, and undefined leaves it out. */
export type Fields = Record<string, unknown>;

export const code = (value: number | string) => ({kubun_CD: value});
export const westernYear = (year: number) => ({'gen:yyyy': year});

export function eraYear(year: number): Fields {
  return eraYearOn(`${year}-12-31`);
}

function eraYearOn(date: IsoDate): Fields {
  const {era, year} = eraYearOf(date);
  return {'gen:era': era.code, 'gen:yy': year};
}

const monthAndDay = (date: IsoDate) => ({'gen:mm': monthOf(date), 'gen:dd': dayOf(date)});
export const westernDate = (date: IsoDate) => ({
  ...westernYear(yearOf(date)),
  ...monthAndDay(date),
});
export const eraDate = (date: IsoDate) => ({...eraYearOn(date), ...monthAndDay(date)});

/** Has the shape that the schemas ask for, and verifies nothing. */
function placeholderSignature(id: string): Fields {
  const using = (algorithm: string) => ({'@Algorithm': `http://www.w3.org/${algorithm}`});
  return {
    '@xmlns:dsig': 'http://www.w3.org/2000/09/xmldsig#',
    '@Id': `_${id}`,
    'dsig:SignedInfo': {
      'dsig:CanonicalizationMethod': using('TR/2001/REC-xml-c14n-20010315'),
      'dsig:SignatureMethod': using('2001/04/xmldsig-more#rsa-sha256'),
      'dsig:Reference': {
        '@URI': `#${id}`,
        'dsig:Transforms': {'dsig:Transform': using('2000/09/xmldsig#enveloped-signature')},
        'dsig:DigestMethod': using('2001/04/xmlenc#sha256'),
        'dsig:DigestValue': 'AAAA',
      },
    },
    'dsig:SignatureValue': 'AAAA',
    'dsig:KeyInfo': {'dsig:X509Data': {'dsig:X509Certificate': 'AAAA'}},
  };
}

/** A certificate in the National Tax Agency's envelope. */
export function certificateXml(root: string, fields: Fields): string {
  const element = {
    '@xmlns': 'http://xml.e-tax.nta.go.jp/XSD/kyotsu',
    '@xmlns:gen': 'http://xml.e-tax.nta.go.jp/XSD/general',
    '@VR': '1.0',
    '@id': root,
    '@page': 1,
    '@sakuseiDay': '2027-02-10',
    '@sakuseiNM': '見本',
    '@softNM': 'Choba tests',
    ...fields,
    'dsig:Signature': placeholderSignature(root),
  };
  return create({encoding: 'UTF-8'}, {[root]: element}).end({prettyPrint: true});
}
