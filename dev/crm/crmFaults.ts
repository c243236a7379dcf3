export const CRM_FAULTS = [
  'none',
  'slow',
  'down',
  'throttle',
  'failPageTwo',
  'malformed',
  'dropWriteResponse',
] as const;

export type CrmFault = (typeof CRM_FAULTS)[number];
