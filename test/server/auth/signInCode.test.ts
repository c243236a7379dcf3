import { countBy, range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const PHONE = '+998901234567';
const center = setUpCenter({ settings: { SMS_HOURLY_BUDGET: 8, SMS_FOREIGN_HOURLY_BUDGET: 1 } });

async function requestCode(phone = PHONE) {
  await center.call('requestCode', { phone });
  return center.readLastCode(phone);
}

const verifyCode = code => center.call('verifyCode', { phone: PHONE, code });
const getWrongCode = code => (code === '000000' ? '111111' : '000000');

async function guessWrongly(code, guessCount) {
  for (const _ of range(guessCount)) await getOutcome(verifyCode(getWrongCode(code)));
}

async function requestCodesApart(codeCount, intervalMs) {
  for (const _ of range(codeCount)) {
    await requestCode();
    center.advanceTime(intervalMs);
  }
}

describe('requestCode', () => {
  test('sends six digits to the E.164 form of a typed number', async () => {
    await center.call('requestCode', { phone: '90 123-45-67' });

    expect(center.sms.messages).toEqual([{ to: PHONE, text: expect.stringMatching(/\b\d{6}\b/) }]);
  });

  test('writes the SMS in the requested language', async () => {
    await center.call('requestCode', { phone: PHONE, language: 'ru' });

    expect(center.sms.messages[0].text).toContain('Код для входа');
  });

  test('neither stores nor logs the code or the number', async () => {
    const code = await requestCode();

    const storedText = JSON.stringify([
      await center.readCollection('signInCodes'),
      center.logEntries,
    ]);
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|901234567`));
  });

  test('answers alike for a known and an unknown number', async () => {
    const [knownPhone] = center.desk.addFamily().phones;

    expect(await center.call('requestCode', { phone: knownPhone })).toEqual(
      await center.call('requestCode', { phone: PHONE }),
    );
  });

  test('refuses a number with too few digits', async () => {
    expect(await getOutcome(requestCode('90 123'))).toBe('invalid_phone');
  });

  test('reports an SMS outage', async () => {
    center.sms.isDown = true;

    expect(await getOutcome(requestCode())).toBe('sms_unavailable');
  });
});

describe('send limits', () => {
  test('a second send within 60 s is refused with the time to wait', async () => {
    await requestCodesApart(1, 20 * SECOND_MS);

    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'code_already_sent', retryAfterSeconds: 40 },
    });
  });

  test('the sixth send in an hour is refused', async () => {
    await requestCodesApart(5, 6 * MINUTE_MS);

    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'too_many_requests', retryAfterSeconds: 30 * 60 },
    });
  });

  test('the eleventh send in a day is refused', async () => {
    await requestCodesApart(10, HOUR_MS);

    await expect(requestCode()).rejects.toMatchObject({
      details: { retryAfterSeconds: 14 * 3600 },
    });
  });

  test('all numbers share an hourly budget', async () => {
    const outcomes = await Promise.all(
      range(10).map(index => getOutcome(requestCode(`+99890000000${index}`))),
    );

    expect(countBy(outcomes, outcome => outcome)).toEqual({ accepted: 8, too_many_requests: 2 });
  });

  test('foreign numbers cannot use up the budget of +998 numbers', async () => {
    await requestCode('+79161234567');

    expect(await getOutcome(requestCode('+79161234568'))).toBe('too_many_requests');
    expect(await getOutcome(requestCode())).toBe('accepted');
  });
});

describe('verifyCode', () => {
  test('accepts a code at 5 minutes', async () => {
    const code = await requestCode();
    center.advanceTime(5 * MINUTE_MS);

    expect(await verifyCode(code)).toEqual({ token: expect.any(String) });
  });

  test('refuses a code after 5 minutes', async () => {
    const code = await requestCode();
    center.advanceTime(5 * MINUTE_MS + 1);

    expect(await getOutcome(verifyCode(code))).toBe('code_expired');
  });

  test('a code works once, also when sent twice at once', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all([
      getOutcome(verifyCode(code)),
      getOutcome(verifyCode(code)),
    ]);

    expect(outcomes.sort()).toEqual(['accepted', 'code_expired']);
  });

  test('5 failures lock the number for 10 minutes', async () => {
    const code = await requestCode();
    await guessWrongly(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({
      details: { reason: 'number_locked', retryAfterSeconds: 600 },
    });
  });

  test('a new code works after the lock', async () => {
    await guessWrongly(await requestCode(), 5);
    center.advanceTime(10 * MINUTE_MS);

    expect(await getOutcome(verifyCode(await requestCode()))).toBe('accepted');
  });

  test('a new code does not reset the failure count', async () => {
    await guessWrongly(await requestCode(), 4);
    center.advanceTime(MINUTE_MS);

    expect(await getOutcome(verifyCode(getWrongCode(await requestCode())))).toBe('number_locked');
  });

  test('guesses without a live code do not count', async () => {
    await guessWrongly('123456', 6);

    expect(await getOutcome(verifyCode(await requestCode()))).toBe('accepted');
  });

  test('of 20 wrong guesses at once, the fifth locks the number', async () => {
    const wrongCode = getWrongCode(await requestCode());

    const outcomes = await Promise.all(range(20).map(() => getOutcome(verifyCode(wrongCode))));

    expect(countBy(outcomes, outcome => outcome)).toEqual({ wrong_code: 4, number_locked: 16 });
  });

  test('with the CRM down, a new number is not taken for a new family', async () => {
    center.crmTransport.fault = 'down';

    expect(await getOutcome(verifyCode(await requestCode()))).toBe('crm_unavailable');
    expect(await center.readCollection('users')).toEqual([]);
  });

  test('a new number keeps its code through a CRM outage', async () => {
    const code = await requestCode();
    center.crmTransport.fault = 'down';
    await getOutcome(verifyCode(code));
    center.crmTransport.fault = 'none';

    expect(await getOutcome(verifyCode(code))).toBe('accepted');
  });

  test('the custom token carries no role', async () => {
    const { token } = await verifyCode(await requestCode());

    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url'))).not.toHaveProperty('claims');
  });
});
