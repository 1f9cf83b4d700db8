import { emailSchema, signInCodeSchema } from './auth';

it.each([' User@Example.COM ', 'ｕｓｅｒ＠example.com'])('normalizes the address %j', (email) => {
  expect(emailSchema.parse(email)).toBe('user@example.com');
});

it.each(['user', 'a@example.com, b@example.com', 'a\u0000@example.com'])(
  'rejects the address %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it.each(['0123 4567', '0123-4567', '０１２３４５６７'])('normalizes the code %j', (code) => {
  expect(signInCodeSchema.parse(code)).toBe('01234567');
});

it.each(['1234567', '123456789', '1234567a'])('rejects the code %j', (code) => {
  expect(signInCodeSchema.safeParse(code).success).toBe(false);
});
