import { expect, test } from '../support/browserTests';
import { getTestUrls } from '../support/stackCenter';

const BODIES = {
  'nested 10,000 deep': `{"data":{"phone":${'['.repeat(10_000)}${']'.repeat(10_000)}}}`,
  'with an unknown @type': '{"data":{"phone":{"@type":"unknown"}}}',
};

for (const [description, body] of Object.entries(BODIES)) {
  test(`input ${description} is refused by the deployed callable`, async () => {
    const response = await fetch(`${getTestUrls().functionsUrl}/requestCode`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
    });

    expect(await response.json()).toMatchObject({
      error: { details: { reason: 'invalid_input' } },
    });
  });
}
