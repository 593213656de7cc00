import {searchKey} from '../text';

const COMPANY_FORM = /株式会社|有限会社|合同会社|\([株有同]\)/g;

/** Equal for the ways that people write one name: 株式会社青空, ㈱青空 and 青空. */
export function partyKey(name: string): string {
  return searchKey(name).replace(COMPANY_FORM, '');
}

/** Of two spellings, the one for the statements. The choice does not depend on their order. */
export function fullerName(a: string, b: string): string {
  return a.length > b.length || (a.length === b.length && a < b) ? a : b;
}
