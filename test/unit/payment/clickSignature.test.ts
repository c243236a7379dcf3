import { parseClickRequest } from '../../../server/src/gateways/click/clickRequests';

const settings = { CLICK_SECRET_KEY: 'example-secret', CLICK_SERVICE_ID: '111' };

const transaction = {
  click_trans_id: '3000000001',
  click_paydoc_id: '4000000001',
  service_id: '111',
  merchant_trans_id: '100042',
  error: '0',
};
const prepareFields = {
  ...transaction,
  action: '0',
  amount: '1200000',
  sign_time: '2027-01-07 10:00:00',
  sign_string: '41968c84d5320d7a5998a90354836d0b',
};
const completeFields = {
  ...transaction,
  action: '1',
  merchant_prepare_id: '7',
  amount: '1200000.00',
  sign_time: '2027-01-07 10:00:05',
  sign_string: 'b429c6d0ea547bce30d0cd9713006614',
};

test.each([
  ['Prepare', prepareFields],
  ['Complete', completeFields],
])('the test vector for %s is accepted', (_, fields) => {
  expect(parseClickRequest(settings, fields)).toMatchObject({ ...fields, error: 0 });
});

test('the amount is signed exactly as received', () => {
  expect(() => parseClickRequest(settings, { ...prepareFields, amount: '1200000.00' })).toThrow(
    'kind=wrong_signature',
  );
});
