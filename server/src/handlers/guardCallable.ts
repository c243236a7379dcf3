import type { Request } from 'firebase-functions/https';

const MAX_INPUT_DEPTH = 8;

function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_INPUT_DEPTH || '@type' in value) return false;
  return Object.values(value).every(member => isDecodable(member, depth + 1));
}

/**
 * The SDK decodes a callable's input before any handler runs, and answers INTERNAL to deep nesting
 * or an unknown `@type`. Such input is replaced with a value that every input schema refuses.
 */
export function guardCallable<Callable extends (request: Request, response: never) => unknown>(
  callable: Callable,
): Callable {
  // A proxy keeps the properties by which deployment discovers the function.
  return new Proxy(callable, {
    apply(target, _this, [request, response]: [Request, never]) {
      if (!isDecodable(request.body)) request.body = { data: 'undecodable' };
      return target(request, response);
    },
  });
}
