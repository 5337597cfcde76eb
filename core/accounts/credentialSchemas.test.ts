import { emailSchema, newPasswordSchema, passwordSchema, resetCodeSchema } from './index';

function getMessages(schema, input) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}

describe('emailSchema', () => {
  it('trims and lower-cases', () => {
    expect(emailSchema.parse(" Pat.O'Neil+Shop@Example.COM\n")).toBe("pat.o'neil+shop@example.com");
  });

  it.each([
    ['  ', 'Enter your e-mail address.'],
    ['pat@example', 'Enter an e-mail address like name@example.com.'],
    ['a@example.com\r\nBcc: b@example.com', 'Enter an e-mail address like name@example.com.'],
    [`${'a'.repeat(243)}@example.com`, 'This e-mail address is too long.'],
  ])('gives invalid address %# one message', (input, expectedMessage) => {
    expect(getMessages(emailSchema, input)).toEqual([expectedMessage]);
  });
});

describe('password schemas', () => {
  it('keeps surrounding spaces', () => {
    expect(newPasswordSchema.parse(' sawdust ')).toBe(' sawdust ');
  });

  it('requires 8 characters of a new password only', () => {
    expect(getMessages(newPasswordSchema, '1234567')).toEqual(['Use at least 8 characters.']);
    expect(getMessages(passwordSchema, '1234567')).toEqual([]);
  });

  it("counts bcrypt's limit of 72 in bytes", () => {
    expect(getMessages(newPasswordSchema, 'é'.repeat(36))).toEqual([]);
    expect(getMessages(newPasswordSchema, `${'é'.repeat(36)}a`)).toEqual([
      expect.stringContaining('too long'),
    ]);
  });
});

describe('resetCodeSchema', () => {
  it.each([' 0123 4567 ', '0123-4567'])('reads %j as eight digits', (input) => {
    expect(resetCodeSchema.parse(input)).toBe('01234567');
  });

  it.each(['1234567', '123456789', '1234567a'])('refuses %j', (input) => {
    expect(getMessages(resetCodeSchema, input)).toEqual([
      'Enter the 8-digit code from the e-mail.',
    ]);
  });
});
