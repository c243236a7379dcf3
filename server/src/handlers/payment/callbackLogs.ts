import type { PaymentProvider } from '../../../../domain/payment/invoice';
import type { Context } from '../../context';
import { findMissingSettings, type Settings } from '../../settings';

export function logMissingSettings(
  { logger, settings }: Context,
  names: readonly (keyof Settings)[],
): void {
  logger.error('paymentCallback.missingSettings', {
    names: findMissingSettings(settings, names).join(', '),
  });
}

export function logCallbackFailure(
  { logger }: Context,
  provider: PaymentProvider,
  error: unknown,
): void {
  logger.error('paymentCallback.failed', {
    provider,
    error: error instanceof Error ? error.stack : String(error),
  });
}
