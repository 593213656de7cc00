import type {IsoDate} from '@choba/core/dates';
import {etaxSpelling} from '@choba/core/filing/characters';
import {
  FORM_NAMES,
  type FormCode,
  type Procedure,
  versionOf,
} from '@choba/core/filing/formVersions';
import {groupBy, sortBy} from '@choba/core/lists';
import type {TaxYear} from '@choba/core/taxYears';
import {XMLBuilder} from 'fast-xml-parser';
import type {Form} from '../form';
import type {Taxpayer} from '../taxpayer';
import type {Content, Elements, SharedFact} from './elements';
import {sharedFacts} from './sharedFacts';
import {assertSums} from './sums';

/** One return as it goes to e-Tax. */
type Envelope = {
  taxYear: TaxYear;
  taxpayer: Taxpayer;
  forms: readonly Form[];
  /** Issuers' signed certificates, in the schema's order: each root element's own bytes. */
  certificates: readonly {id: string | null; element: Buffer}[];
  /** The procedure's, where it is not the year's usual one. */
  version?: string;
};

const XSD = 'http://xml.e-tax.nta.go.jp/XSD';
const SOFTWARE = 'Choba';
const FORM_ORDER = Object.keys(FORM_NAMES);
const PROCEDURES: Partial<Record<FormCode, Procedure>> = {
  KOA020: 'RKO0010',
  SHA010: 'RSH0010',
  SHA020: 'RSH0030',
};
const REQUIRED_FACTS: SharedFact[] = ['ZEIMUSHO', 'NOZEISHA_NM', 'NOZEISHA_ADR'];
const CERTIFICATES_END = '</TENPU>';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
});

/** Drops blank boxes, empty groups and references to facts that the file does not state. */
function written(content: Content, facts: Elements): Content {
  if (!content || typeof content !== 'object') {
    return typeof content === 'string' ? etaxSpelling(content) : content;
  }
  if ('@IDREF' in content) {
    return String(content['@IDREF']) in facts && content;
  }
  const entries = Object.entries(content).flatMap(([tag, inner]) => {
    const kept = [inner]
      .flat()
      .map(each => written(each, facts))
      .filter(Boolean);
    return kept.length > 0 ? [[tag, Array.isArray(inner) ? kept : kept[0]] as const] : [];
  });
  return entries.some(([tag]) => !tag.startsWith('@')) && Object.fromEntries(entries);
}

function factsOf(envelope: Envelope, procedure: Procedure, today: IsoDate): Elements {
  const identified = Object.entries(sharedFacts(envelope, procedure, today)).map(([id, fact]) => [
    id,
    {'@ID': id, ...(typeof fact === 'object' ? fact : {'#text': fact})},
  ]);
  const facts = written(Object.fromEntries(identified), {}) as Elements;
  if (!/^\d{16}$/.test(envelope.taxpayer.etaxId) || !REQUIRED_FACTS.every(id => id in facts)) {
    throw new Error('e-Tax data needs the tax office and the filer’s ID, name and address');
  }
  return facts;
}

function requireVersion(code: FormCode | Procedure, taxYear: TaxYear): string {
  const version = versionOf(code, taxYear);
  if (!version) {
    throw new Error(`There is no ${code} for ${taxYear}`);
  }
  return version;
}

function formsOf({taxYear, taxpayer, forms}: Envelope, facts: Elements, today: IsoDate) {
  const byCode = groupBy(
    sortBy(forms, form => FORM_ORDER.indexOf(form.code)),
    form => form.code,
  );
  const copyOf = (form: Form, n: number): Elements => {
    assertSums(form.content, form.sums);
    return {
      '@VR': requireVersion(form.code, taxYear),
      '@id': `${form.code}-${n + 1}`,
      '@page': n + 1,
      '@sakuseiDay': today,
      '@sakuseiNM': etaxSpelling(taxpayer.name),
      '@softNM': SOFTWARE,
      ...(written(form.content, facts) as Elements | false),
    };
  };
  return Object.fromEntries([...byCode].map(([code, copies]) => [code, copies.map(copyOf)]));
}

/** Spelt as e-Tax's own software writes it, which is not quite RDF. */
function catalogOf(formIds: readonly unknown[], certificateIds: readonly string[]): Elements {
  const about = (id: unknown) => ({'rdf:description': {'@about': `#${id}`}});
  const list = (ids: readonly unknown[]) =>
    ids.length > 0 ? {'rdf:Seq': {'rdf:li': ids.map(about)}} : '';
  return {
    '@id': 'CATALOG',
    'rdf:RDF': {
      '@xmlns:rdf': 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
      'rdf:description': {
        '@id': 'REPORT',
        SEND_DATA: '',
        IT_SEC: about('IT'),
        FORM_SEC: list(formIds),
        TENPU_SEC: list(certificateIds),
        XBRL_SEC: '',
        XBRL2_1_SEC: '',
        SOFUSHO_SEC: '',
        ATTACH_SEC: '',
        CSV_SEC: '',
      },
    },
  };
}

/** The unsigned .xtx file. It throws for anything that the findings should have stopped. */
export function writeXtx(envelope: Envelope, today: IsoDate): Buffer {
  const {taxYear, certificates} = envelope;
  const [procedure] = envelope.forms.flatMap(form => PROCEDURES[form.code] ?? []);
  if (!procedure) {
    throw new Error('e-Tax data needs a return');
  }
  const facts = factsOf(envelope, procedure, today);
  const forms = formsOf(envelope, facts, today);
  const xml = Buffer.from(
    builder.build({
      '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
      DATA: {
        '@id': 'DATA',
        '@xmlns': `${XSD}/${procedure === 'RKO0010' ? 'shotoku' : 'shohi'}`,
        '@xmlns:gen': `${XSD}/general`,
        '@xmlns:kyo': `${XSD}/kyotsu`,
        '@xmlns:xlink': 'http://www.w3.org/1999/xlink',
        '@xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
        [procedure]: {
          '@VR': envelope.version ?? requireVersion(procedure, taxYear),
          '@id': procedure,
          CATALOG: catalogOf(
            Object.values(forms)
              .flat()
              .map(form => form['@id']),
            certificates.flatMap(({id}) => id ?? []),
          ),
          CONTENTS: {
            '@id': 'CONTENTS',
            IT: {'@VR': '1.5', '@id': 'IT', ...facts},
            ...forms,
            ...(certificates.length > 0 && {TENPU: {'@id': 'TENPU'}}),
          },
        },
      },
    }),
  );
  // Spliced in as bytes, since any rewriting would break the issuer's signature.
  const end = certificates.length > 0 ? xml.lastIndexOf(CERTIFICATES_END) : xml.length;
  return Buffer.concat([
    xml.subarray(0, end),
    ...certificates.map(({element}) => element),
    xml.subarray(end),
  ]);
}
