import {CODE_ALPHABET, inviteCodeSchema, transferCodeSchema} from '../codes';
import {profileFormSchema} from '../profile';

function parseForm(overrides) {
  const form = {displayName: '和子', insurerPhone: '', agentPhone: '', roadServicePhone: ''};
  return profileFormSchema.safeParse({...form, ...overrides});
}

describe('codes', () => {
  it('use 31 symbols without 0, O, 1, I and L', () => {
    expect(new Set(CODE_ALPHABET).size).toBe(31);
    expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  });

  it.each(['ａｂ３\u3000ｋ７ｍ', ' ab3-k7m\n', 'AB3ーK7M', 'AB3−K7M', '\u200bAB3K7M'])(
    'parse %j as AB3K7M',
    text => {
      expect(inviteCodeSchema.parse(text)).toBe('AB3K7M');
    },
  );

  it('parse a transfer code that is written in groups', () => {
    expect(transferCodeSchema.parse('ab3k-7m22 ＸＹＺ９ー4567')).toBe('AB3K7M22XYZ94567');
  });

  it.each([
    ['AB3K7', 'wrongLength'],
    ['AB3K7MM', 'wrongLength'],
    ['AB3K70', 'invalidCharacter'],
    ['AB3K7/', 'invalidCharacter'],
  ])('refuse %s with %s', (text, expectedMessage) => {
    expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('phone numbers', () => {
  it.each([
    ['０９８ー０００ー００００', '0980000000'],
    ['098−000−0000', '0980000000'],
    ['098ｰ000‐0000', '0980000000'],
    ['（０９８）０００－００００', '0980000000'],
    ['\u202d+81 98.000.0000\u202c', '+81980000000'],
    ['＃８１３９', '#8139'],
    ['♯8139', '#8139'],
    ['', null],
    ['\u3000', null],
  ])('parse %j as %j', (agentPhone, expectedNumber) => {
    expect(parseForm({agentPhone}).data.agentPhone).toBe(expectedNumber);
  });

  it.each(['12', '1'.repeat(16), '098-CALL', '098#000'])('refuse %s', agentPhone => {
    expect(parseForm({agentPhone}).error.issues).toMatchObject([
      {path: ['agentPhone'], message: 'invalidPhoneNumber'},
    ]);
  });
});

describe('display names', () => {
  it.each(['<b>Ken</b>', 'A & B', '{{name}}', '👨‍👩‍👧 家族', 'ｹﾝ', '比嘉\u3000和子'])(
    'keep %s as typed',
    displayName => {
      expect(parseForm({displayName}).data.displayName).toBe(displayName);
    },
  );

  it('lose surrounding spaces and line breaks', () => {
    expect(parseForm({displayName: '\u3000比嘉\r\n和子 '}).data.displayName).toBe('比嘉 和子');
  });

  it.each([
    ['\u3000 ', 'required'],
    ['あ'.repeat(41), 'tooLong'],
  ])('refuse %j with %s', (displayName, expectedMessage) => {
    expect(parseForm({displayName}).error.issues).toMatchObject([{message: expectedMessage}]);
  });
});
