import { parseWholeNumber, searchKey } from '@/rules/text';

test.each([
  ['  JOSÉ  María ', 'jose maria'],
  ['Søren', 'soren'],
  ['Łukasz', 'lukasz'],
  ['O’Neil', "o'neil"],
  ['Işıl', 'isil'],
  ['שלום 🌿', 'שלום 🌿'],
])('%s is searched as %s', (typed, key) => expect(searchKey(typed)).toBe(key));

test.each([
  [' 30 ', 30],
  ['30,0', 30],
  ['３０', 30],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1\u202f200', 1200],
  ['1.5', null],
  ['0.500', null],
  ['-3', null],
  ['3e1', null],
  ['', null],
])('%j is the whole number %s', (typed, number) => expect(parseWholeNumber(typed)).toBe(number));
