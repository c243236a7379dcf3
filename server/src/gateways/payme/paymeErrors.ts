import type { LocalizedText } from '../../../../domain/center/localizedText';
import type { Settings } from '../../settings';

/** Payme reads a code in this range as a fault in `account`, and `data` as the field's name. */
const ACCOUNT_ERROR_CODES = { min: -31099, max: -31050 };

const INVALID_REQUEST: LocalizedText = {
  en: 'Invalid request',
  ru: 'Неверный запрос',
  uz: 'Soʻrov notoʻgʻri',
};

const UNKNOWN_TRANSACTION: LocalizedText = {
  en: 'Transaction not found',
  ru: 'Транзакция не найдена',
  uz: 'Tranzaksiya topilmadi',
};

/** The payer reads `message`. */
const ERRORS = {
  not_post: { code: -32300, message: INVALID_REQUEST },
  invalid_json: { code: -32700, message: INVALID_REQUEST },
  invalid_request: { code: -32600, message: INVALID_REQUEST },
  unknown_method: { code: -32601, message: INVALID_REQUEST },
  invalid_fiscal_data: { code: -32602, message: INVALID_REQUEST },
  unknown_receipt: { code: -32001, message: UNKNOWN_TRANSACTION },
  unknown_transaction: { code: -31003, message: UNKNOWN_TRANSACTION },
  unauthorized: {
    code: -32504,
    message: { en: 'Access denied', ru: 'Нет доступа', uz: 'Ruxsat yoʻq' },
  },
  internal: {
    code: -32400,
    message: {
      en: 'Something went wrong. Please try again',
      ru: 'Произошла ошибка. Попробуйте снова',
      uz: 'Xatolik yuz berdi. Qayta urinib koʻring',
    },
  },
  wrong_amount: {
    code: -31001,
    message: { en: 'Wrong amount', ru: 'Неверная сумма', uz: 'Summa notoʻgʻri' },
  },
  not_refundable: {
    code: -31007,
    message: {
      en: 'The package is in use and cannot be refunded',
      ru: 'Абонемент уже используется, возврат невозможен',
      uz: 'Abonement ishlatilgan, pulni qaytarib boʻlmaydi',
    },
  },
  wrong_state: {
    code: -31008,
    message: {
      en: 'This transaction is closed',
      ru: 'Эта транзакция закрыта',
      uz: 'Bu tranzaksiya yopilgan',
    },
  },
  unknown_invoice: {
    code: -31050,
    message: { en: 'Invoice not found', ru: 'Счёт не найден', uz: 'Hisob topilmadi' },
  },
  invoice_closed: {
    code: -31051,
    message: {
      en: 'This invoice has expired or was cancelled',
      ru: 'Счёт просрочен или отменён',
      uz: 'Hisob muddati tugagan yoki bekor qilingan',
    },
  },
  invoice_paid: {
    code: -31053,
    message: {
      en: 'This invoice is already paid',
      ru: 'Счёт уже оплачен',
      uz: 'Hisob allaqachon toʻlangan',
    },
  },
  invoice_held: {
    // PAYME_HELD_ERROR_CODE gives the code.
    code: null,
    message: {
      en: 'Someone is already paying this invoice',
      ru: 'Этот счёт уже оплачивают',
      uz: 'Bu hisob hozir toʻlanmoqda',
    },
  },
} satisfies Record<string, { code: number | null; message: LocalizedText }>;

export type PaymeErrorKind = keyof typeof ERRORS;

/** An expected rejection of a Merchant API call. */
export class PaymeError extends Error {
  override readonly name = 'PaymeError';

  constructor(readonly kind: PaymeErrorKind) {
    super(`Payme call rejected: kind=${kind}`);
  }
}

/** Returns the `error` member of a JSON-RPC response. */
export function buildPaymeError(settings: Settings, kind: PaymeErrorKind) {
  const code = ERRORS[kind].code ?? settings.PAYME_HELD_ERROR_CODE;
  const isAccountError = code >= ACCOUNT_ERROR_CODES.min && code <= ACCOUNT_ERROR_CODES.max;
  return {
    code,
    message: ERRORS[kind].message,
    data: isAccountError ? settings.PAYME_ACCOUNT_FIELD : null,
  };
}
