import { z } from 'zod';
import { idSchema, languageSchema } from '../contractSchemas';
import { MAX_NAME_LENGTH } from '../family/validation';
import { PROGRAM_KINDS } from '../schedule/session';
import { isWebUrl } from '../webUrl';
import { MAX_ADDRESS_LENGTH } from './centerInfo';
import {
  MAX_AGE_LEVEL_COUNT,
  MAX_BODY_LENGTH,
  MAX_HEADLINE_LENGTH,
  MAX_VIDEO_COUNT,
} from './content';
import { hasAnyLanguage } from './localizedText';

const webUrlSchema = z.string().refine(isWebUrl);
const typedTextSchema = z.string().max(100);

function createLocalizedTextSchema(maxLength: number) {
  return z.record(languageSchema, z.string().trim().max(maxLength));
}

export const centerContract = {
  saveProgram: {
    access: ['staff'],
    input: z.object({
      kind: z.enum(PROGRAM_KINDS),
      title: createLocalizedTextSchema(MAX_HEADLINE_LENGTH),
      body: createLocalizedTextSchema(MAX_BODY_LENGTH),
      videoUrls: z.array(webUrlSchema).max(MAX_VIDEO_COUNT),
      ageLevels: z.array(idSchema).max(MAX_AGE_LEVEL_COUNT),
    }),
    output: z.void(),
  },
  saveContent: {
    access: ['staff'],
    input: z.object({
      /** Omitted for the philosophy. */
      ageLevelId: idSchema.nullish(),
      body: createLocalizedTextSchema(MAX_BODY_LENGTH),
    }),
    output: z.void(),
  },
  saveCenterInfo: {
    access: ['staff'],
    input: z.object({
      name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
      phone: typedTextSchema,
      website: webUrlSchema.or(z.literal('')),
      coordinates: typedTextSchema,
      addressText: createLocalizedTextSchema(MAX_ADDRESS_LENGTH).refine(hasAnyLanguage),
    }),
    output: z.void(),
  },
} as const;
