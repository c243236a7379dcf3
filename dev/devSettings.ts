export const DEV_CRM_TOKEN = 'dev-crm-token';
export const DEV_SMS_TOKEN = 'dev-sms-token';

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
  };
}
