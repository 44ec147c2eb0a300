import {
  createMethodSelector,
  createPasswordResponder,
} from './authentication';

const ALL_METHODS = ['publickey', 'password', 'keyboard-interactive'];

function createChallenge(...texts) {
  return {
    instructions: '',
    prompts: texts.map(text => ({ text, isSecret: true })),
  };
}

/** Returns the method that follows the first attempt. */
function selectSecondMethod(options, allowedMethods, isPartialSuccess) {
  const selectMethod = createMethodSelector(options);
  selectMethod(null, null);
  return selectMethod(allowedMethods, isPartialSuccess);
}

describe('createMethodSelector', () => {
  it.each([
    ['publickey', { privateKey: 'key' }],
    ['password', { password: 'secret' }],
    ['none', { password: '' }],
  ])('starts with %s for %j', (expected, options) => {
    expect(createMethodSelector(options)(null, null)).toBe(expected);
  });

  it('stops after a rejected key', () => {
    expect(selectSecondMethod({ privateKey: 'key' }, ALL_METHODS, false)).toBe(
      false,
    );
  });

  it('uses keyboard-interactive where the password method is off', () => {
    expect(
      selectSecondMethod(
        { password: 'secret' },
        ['publickey', 'keyboard-interactive'],
        false,
      ),
    ).toBe('keyboard-interactive');
  });

  it('offers the key again where the code comes first', () => {
    const selectMethod = createMethodSelector({ privateKey: 'key' });

    const methods = [
      selectMethod(null, null),
      selectMethod(['keyboard-interactive'], false),
      selectMethod(['publickey'], true),
    ];

    expect(methods).toEqual(['publickey', 'keyboard-interactive', 'publickey']);
  });
});

describe('createPasswordResponder', () => {
  const echoPrompts = async ({ prompts }) =>
    prompts.map(({ text }) => `typed for ${text}`);

  it.each(['Password: ', "vscode@bastion's password:", 'LDAP Password:'])(
    'answers %j with the saved password',
    async text => {
      const answerChallenge = createPasswordResponder('secret', echoPrompts);

      expect(await answerChallenge(createChallenge(text))).toEqual(['secret']);
    },
  );

  it.each([
    'Verification code:',
    "One-time password (OATH) for `deploy':",
    'Password & verification code:',
    'New password:',
  ])('asks the user for %j', async text => {
    const answerChallenge = createPasswordResponder('secret', echoPrompts);

    expect(await answerChallenge(createChallenge(text))).toEqual([
      `typed for ${text}`,
    ]);
  });

  it('asks the user for a password that is not saved', async () => {
    const answerChallenge = createPasswordResponder(undefined, echoPrompts);

    expect(await answerChallenge(createChallenge('Password:'))).toEqual([
      'typed for Password:',
    ]);
  });

  it('asks only for the other prompts of a combined challenge', async () => {
    const answerChallenge = createPasswordResponder('secret', echoPrompts);

    expect(
      await answerChallenge(createChallenge('PIN:', 'Password:', 'Code:')),
    ).toEqual(['typed for PIN:', 'secret', 'typed for Code:']);
  });

  it('sends the saved password only once', async () => {
    const answerChallenge = createPasswordResponder('secret', echoPrompts);
    await answerChallenge(createChallenge('Password:'));

    await expect(
      answerChallenge(createChallenge('Password:')),
    ).rejects.toMatchObject({ code: 'sshAuthenticationFailed' });
  });
});
