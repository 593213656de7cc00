import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {XMLParser} from 'fast-xml-parser';
import {damaged} from '../refusals';

/** An element, named without its prefix. */
export type XmlElement = {name: string; text: string; children: XmlElement[]};

/** Twice a full medical notice written with prefixes and indentation. */
export const MAX_XML_CHARACTERS = 2_000_000;
/** Tags and attributes together. A full medical notice has under 30,000. */
export const MAX_XML_TAGS = 60_000;
/** The deepest official format has seven levels. */
export const MAX_XML_DEPTH = 20;

const TOO_LONG = text(
  'XMLファイルは200万文字、タグと属性は6万個までです',
  'An XML file can be at most 2,000,000 characters long, with 60,000 tags and attributes',
);
const TOO_DEEP = text(
  `XMLの入れ子は${MAX_XML_DEPTH}段までです`,
  `XML can be nested at most ${MAX_XML_DEPTH} deep`,
);
const HAS_DOCTYPE = text(
  'DOCTYPEを含むXMLは取り込めません。発行元のファイルをそのまま選んでください',
  'XML with a DOCTYPE cannot be imported. Choose the file just as its issuer gave it',
);

const ATTRIBUTES = ':@';
const TEXT = '#text';
type ParsedNode = Record<string, ParsedNode[]> & {
  [ATTRIBUTES]?: Record<string, string>;
  [TEXT]?: string;
};

const parser = new XMLParser({
  preserveOrder: true,
  ignorePiTags: true,
  ignoreDeclaration: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  // The switch that also turns on numeric references, such as &#x9AD9; for 髙.
  htmlEntities: true,
  // The library does not count the innermost element.
  maxNestedTags: MAX_XML_DEPTH - 1,
  jPath: false,
});

const tagOf = (node: ParsedNode) => Object.keys(node).find(key => key !== ATTRIBUTES) ?? '';
const isElement = (node: ParsedNode) => !(TEXT in node);

function elementOf(node: ParsedNode): XmlElement {
  const tag = tagOf(node);
  const content = node[tag] ?? [];
  return {
    name: tag.slice(tag.indexOf(':') + 1),
    text: content.map(child => child[TEXT] ?? '').join(''),
    children: content.filter(isElement).map(elementOf),
  };
}

function wellFormed(source: string): ParsedNode[] {
  try {
    return parser.parse(source, true);
  } catch (error) {
    throw /nested tags/i.test(String(error)) ? new Refusal('tooLarge', TOO_DEEP) : damaged();
  }
}

export function parseXml(source: string): {root: XmlElement; namespace: string} {
  const tags = source.split(/[<=]/, MAX_XML_TAGS + 2).length - 1;
  if (source.length > MAX_XML_CHARACTERS || tags > MAX_XML_TAGS) {
    throw new Refusal('tooLarge', TOO_LONG);
  }
  if (/<!(?:DOCTYPE|ENTITY)/i.test(source)) {
    throw refuseField('file', HAS_DOCTYPE);
  }
  const [root, ...others] = wellFormed(source).filter(isElement);
  if (!root || others.length > 0) {
    throw damaged();
  }
  const declaration = ['xmlns', ...tagOf(root).split(':').slice(0, -1)].join(':');
  return {root: elementOf(root), namespace: root[ATTRIBUTES]?.[declaration] ?? ''};
}
