import { Refusal } from '../../../domain/refusal';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

/** Returns a function that requests a sign-in code and resolves to the seconds until a resend is allowed. */
export function useRequestCode(): (phone: string) => Promise<number> {
  const { backend } = useServices();
  const { language } = useLocalization();

  return async phone => {
    try {
      return (await backend.callFunction('requestCode', { phone, language })).resendAfterSeconds;
    } catch (error) {
      // The earlier code still works, so the user can go on and enter it.
      if (error instanceof Refusal && error.reason === 'code_already_sent') {
        return error.retryAfterSeconds ?? 0;
      }
      throw error;
    }
  };
}
