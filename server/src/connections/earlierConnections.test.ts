import {expect, test} from 'vitest';
import {earlierConnections} from './earlierConnections';

function account(words) {
  const [externalId, institutionName, accountNumber = ''] = words.split(' ');
  return {id: words, type: 'bank', externalId, institutionName, accountNumber};
}

test.each([
  ['new ids', ['a 北 1'], ['z 北 1'], ['a 北 1']],
  ['swapped ids', ['a 北 1', 'b 北 2'], ['a 北 2', 'b 北 1'], ['b 北 2', 'a 北 1']],
  ['no numbers', ['a 北', 'b 北'], ['b 北', 'a 北'], ['b 北', 'a 北']],
  ['a new number', ['a 北 1'], ['a 北 2'], ['a 北 1']],
  ['a new name', ['a 北 1'], ['a 南 1'], ['a 北 1']],
  ['another bank under a known id', ['a 北 1'], ['a 南 2'], [undefined]],
  ['the same, with no number', ['a 北'], ['a 南'], [undefined]],
])('%s', (_, held, linked, expected) => {
  const accounts = linked.map(account);
  const earlier = earlierConnections(accounts, held.map(account));
  expect(accounts.map(each => earlier.get(each)?.id)).toEqual(expected);
});
