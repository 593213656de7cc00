import {expect, test} from 'vitest';
import {consentResultIn, mayBrowse} from './consentUrls';

const RETURN = 'https://api.example.com/consent/return';

test('a release build browses https and nothing else', () => {
  const urls = [
    'https://bank.example',
    'http://bank.example',
    'file:///a',
    'intent://a',
    'data:,a',
  ];
  expect(urls.filter(url => mayBrowse(url, false))).toEqual(['https://bank.example']);
});

test('only our own return address ends a consent', () => {
  expect(consentResultIn(`${RETURN}?state=s&code=a%2Bb==#top`, RETURN)).toEqual({
    state: 's',
    code: 'a+b==',
  });
  expect(consentResultIn(`${RETURN}.example.net?state=s&code=c`, RETURN)).toBeNull();
  expect(consentResultIn(`https://bank.example/?next=${RETURN}?state=s`, RETURN)).toBeNull();
  expect(consentResultIn(`${RETURN}?state=%`, RETURN)).toBeNull();
  expect(consentResultIn(`${RETURN}?code=c`, RETURN)).toBeNull();
});
