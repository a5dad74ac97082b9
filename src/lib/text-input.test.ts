import { parseEmail, parseSignInCode, truncateText } from '@/lib/text-input';

describe('parseEmail', () => {
  it.each([
    [' Visitor@Example.test ', 'visitor@example.test'],
    ['ｖｉｓｉｔｏｒ＠ｅｘａｍｐｌｅ．ｔｅｓｔ', 'visitor@example.test'],
    ['visitor+trip@mail.example.test', 'visitor+trip@mail.example.test'],
    ['', null],
    ['visitor@example', null],
    ['visitor@example.', null],
    ['two words@example.test', null],
  ])('parses %j as %j', (input, expected) => {
    expect(parseEmail(input)).toBe(expected);
  });
});

describe('parseSignInCode', () => {
  it.each([
    ['048', '048'],
    ['４８２７０１', '482701'],
    ['482 701', '482701'],
    ['4827019', '482701'],
    ['Valid for 10 minutes: 482701', '482701'],
    ['abc', ''],
  ])('parses %j as %j', (input, expected) => {
    expect(parseSignInCode(input)).toBe(expected);
  });
});

describe('truncateText', () => {
  it('keeps a character outside the Basic Multilingual Plane whole', () => {
    expect(truncateText('𠮷田家', 1)).toBe('𠮷');
  });
});
