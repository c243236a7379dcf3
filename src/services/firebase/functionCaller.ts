import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type { FunctionInput, FunctionName, FunctionOutput } from '../../../domain/contract';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';
import { NoAnswerError } from '../noAnswerError';

const CALL_TIMEOUT_MS = 30_000;

export function createFunctionCaller(functions: Functions) {
  /** Rejects with `Refusal` or `NoAnswerError`. */
  return async function callFunction<Name extends FunctionName>(
    name: Name,
    input: FunctionInput<Name>,
  ): Promise<FunctionOutput<Name>> {
    const callable = httpsCallable<FunctionInput<Name>, FunctionOutput<Name>>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    try {
      return (await callable(input)).data;
    } catch (error) {
      if (!(error instanceof FunctionsError)) throw error;
      const details = error.details as RefusalDetails | undefined;
      throw details?.reason
        ? new Refusal(details.reason, details.retryAfterSeconds)
        : new NoAnswerError(`Function ${name} failed: code=${error.code}`);
    }
  };
}
