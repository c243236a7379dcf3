import type { StackAddress } from '../addresses';

/** Defined by the Vite configuration in dev/stack/preview.ts. */
declare const __STACK_ADDRESS__: StackAddress;

export const stackAddress = __STACK_ADDRESS__;
