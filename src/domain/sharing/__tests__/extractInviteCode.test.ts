import {extractInviteCode} from '../extractInviteCode';

it.each([
  ['ab3k7m', 'AB3K7M'],
  ['ａｂ３　ｋ７ｍ', 'AB3K7M'],
  [' AB3-K7M\n', 'AB3K7M'],
  ['AB3', 'AB3'],
  ['AB3K7MX', 'AB3K7M'],
  ['Choose “Enter a code” and type AB3K7M. The code is valid until 11 Jan 09:40.', 'AB3K7M'],
  ['「コードを入力する」を選び、AB3K7M と入力してください。1月11日 09:40まで有効です。', 'AB3K7M'],
])('reads %j as %s', (text, expectedCode) => {
  expect(extractInviteCode(text)).toBe(expectedCode);
});
