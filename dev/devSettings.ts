export const DEV_CRM_TOKEN = 'dev-crm-token';
export const DEV_SMS_TOKEN = 'dev-sms-token';

export const DEV_PAYME = {
  merchantId: '000000000000000000d014a0',
  login: 'Paycom',
  key: 'dev-payme-key',
  accountField: 'order_id',
};

export const DEV_CLICK = {
  serviceId: '111',
  merchantId: '222',
  merchantUserId: '333',
  secretKey: 'dev-click-secret',
};

/** Server settings that point every gateway at the dev server's fakes. */
export function createDevEnvironment(urls: {
  devServerUrl: string;
  functionsUrl: string;
}): Record<string, string> {
  return {
    SIGNING_KEY: 'dev-signing-key-0123456789abcdef',
    CRM_URL: `${urls.devServerUrl}/crm`,
    CRM_TOKEN: DEV_CRM_TOKEN,
    PUBLIC_URL: urls.functionsUrl,
    SMS_URL: `${urls.devServerUrl}/sms`,
    SMS_TOKEN: DEV_SMS_TOKEN,
    PAYME_KEY: DEV_PAYME.key,
    PAYME_MERCHANT_ID: DEV_PAYME.merchantId,
    PAYME_CHECKOUT_URL: `${urls.devServerUrl}/checkout/payme`,
    PAYME_IKPU_CODE: '00000000000000001',
    PAYME_PACKAGE_CODE: '1000001',
    PAYME_VAT_PERCENT: '0',
    CLICK_SECRET_KEY: DEV_CLICK.secretKey,
    CLICK_SERVICE_ID: DEV_CLICK.serviceId,
    CLICK_MERCHANT_ID: DEV_CLICK.merchantId,
    CLICK_MERCHANT_USER_ID: DEV_CLICK.merchantUserId,
    CLICK_CHECKOUT_URL: `${urls.devServerUrl}/checkout/click`,
    CLICK_API_URL: `${urls.devServerUrl}/click-api`,
  };
}
