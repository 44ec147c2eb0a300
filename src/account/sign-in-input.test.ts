import { parseCodeInput, signInFormSchema } from './sign-in-input';

describe('email', () => {
  it.each([
    '  Maya@Harbor.Example\r\n',
    'Maya Lin <maya@harbor.example>',
    'MAILTO:maya@harbor.example',
    '\u202Amaya@harbor.example\u202C',
  ])('normalizes %j', email => {
    expect(signInFormSchema.parse({ email })).toEqual({
      email: 'maya@harbor.example',
    });
  });

  it('straightens a smart apostrophe', () => {
    expect(signInFormSchema.parse({ email: 'o’neil@harbor.example' })).toEqual({
      email: "o'neil@harbor.example",
    });
  });

  it.each([
    '',
    'maya',
    'maya@harbor',
    'maya@harbor,com',
    'maya@harbor..com',
    'a@b.example, c@d.example',
    'A <a@b.example>, C <c@d.example>',
    `${'a'.repeat(300)}@b.example`,
  ])('refuses %j', email => {
    expect(signInFormSchema.safeParse({ email }).success).toBe(false);
  });
});

describe('code', () => {
  it.each([
    ['a typed digit', '04', '048', '048'],
    ['a deleted digit', '048', '04', '04'],
    ['a typed letter', '04', '04x', '04'],
    ['a grouped code', '', ' 048 211\n', '048211'],
    ['full-width digits', '', '０４８２１１', '048211'],
    ['a sentence', '', 'Use 048211 within 10 minutes', '048211'],
    ['a code pasted after digits', '04', '04048211', '048211'],
    ['a longer number', '', '04821199', null],
    ['a seventh digit', '048211', '0482119', null],
  ])('parses %s', (_name, previousCode, text, expectedCode) => {
    expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
  });
});
