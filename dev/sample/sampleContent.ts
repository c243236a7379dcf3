import { PROGRAM_KINDS } from '../../domain/schedule/session';
import type { Context } from '../../server/src/context';
import {
  saveCenterInfo,
  saveContent,
  saveProgram,
} from '../../server/src/services/center/saveContent';
import { SAMPLE_AGE_LEVEL_TEXTS, SAMPLE_PHILOSOPHY, SAMPLE_PROGRAM_TEXTS } from './contentTexts';

const SAMPLE_CENTER_INFO = {
  name: 'Doira',
  phone: '+998 71 000 00 00',
  website: 'https://doira.example',
  coordinates: '41.3111, 69.2797',
  addressText: {
    en: '12 Amir Temur Avenue, Tashkent. Entrance from the courtyard.',
    ru: 'Ташкент, проспект Амира Темура, 12. Вход со двора.',
    uz: 'Toshkent, Amir Temur shoh koʻchasi, 12. Kirish hovli tomondan.',
  },
};

/** Needs the age levels to be synced. The preview at `appUrl` serves the video. */
export async function addSampleContent(context: Context, appUrl: string): Promise<void> {
  await Promise.all([
    saveCenterInfo(context, SAMPLE_CENTER_INFO),
    saveContent(context, { body: SAMPLE_PHILOSOPHY }),
    ...Object.entries(SAMPLE_AGE_LEVEL_TEXTS).map(([ageLevelId, body]) =>
      saveContent(context, { ageLevelId, body }),
    ),
    ...PROGRAM_KINDS.map(kind =>
      saveProgram(context, {
        kind,
        ...SAMPLE_PROGRAM_TEXTS[kind],
        videoUrls: [`${appUrl}/sample-video.mp4`],
        ageLevels: Object.keys(SAMPLE_AGE_LEVEL_TEXTS),
      }),
    ),
  ]);
}
