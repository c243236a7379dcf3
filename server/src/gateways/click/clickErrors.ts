/** The `error` and `error_note` of a response, as the SHOP API words them. */
export const CLICK_RESULTS = {
  success: { error: 0, error_note: 'Success' },
  wrong_signature: { error: -1, error_note: 'SIGN CHECK FAILED!' },
  wrong_amount: { error: -2, error_note: 'Incorrect parameter amount' },
  unknown_action: { error: -3, error_note: 'Action not found' },
  already_paid: { error: -4, error_note: 'Already paid' },
  unknown_invoice: { error: -5, error_note: 'User does not exist' },
  unknown_transaction: { error: -6, error_note: 'Transaction does not exist' },
  internal: { error: -7, error_note: 'Failed to update user' },
  invalid_request: { error: -8, error_note: 'Error in request from click' },
  cancelled: { error: -9, error_note: 'Transaction cancelled' },
};

/** An expected rejection of a Prepare or Complete call. */
export class ClickError extends Error {
  override readonly name = 'ClickError';

  constructor(readonly kind: Exclude<keyof typeof CLICK_RESULTS, 'success'>) {
    super(`Click call rejected: kind=${kind}`);
  }
}
