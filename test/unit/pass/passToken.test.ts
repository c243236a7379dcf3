import fc from 'fast-check';
import { createPassToken, parsePassToken } from '../../../server/src/services/pass/passToken';

const settings = { SIGNING_KEY: 'a-key-for-this-test' };
const claimsArbitrary = fc.record({
  childId: fc.stringMatching(/^[A-Za-z0-9-]{1,68}$/),
  expiresAt: fc.integer({ min: 0, max: 2 ** 44 }),
});

test('a token parses to the claims that it was made from', () => {
  fc.assert(
    fc.property(claimsArbitrary, claims => {
      expect(parsePassToken(settings, createPassToken(settings, claims))).toEqual(claims);
    }),
  );
});

test('changing any digit invalidates the token', () => {
  fc.assert(
    fc.property(claimsArbitrary, fc.nat(), (claims, seed) => {
      const digits = [...createPassToken(settings, claims)];
      const index = seed % digits.length;
      digits[index] = String((Number(digits[index]) + 1) % 10);

      expect(parsePassToken(settings, digits.join(''))).toBeUndefined();
    }),
  );
});

test('a token signed with another key is invalid', () => {
  const token = createPassToken(
    { SIGNING_KEY: 'another-key' },
    { childId: 'child1', expiresAt: 1 },
  );

  expect(parsePassToken(settings, token)).toBeUndefined();
});
