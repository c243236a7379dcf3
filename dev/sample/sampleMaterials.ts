import type { ProgramKind } from '../../domain/schedule/session';
import { addDays, getCenterDay } from '../../domain/time';
import type { Context } from '../../server/src/context';
import { readQuery } from '../../server/src/database/reads';
import { saveFileContent } from '../../server/src/services/material/fileStore';

const DAYS_EACH_WAY = 7;

interface ProgramSample {
  programId: ProgramKind;
  handout: { title: string; lines: string[] };
  link: { title: string; url: string };
}

const PROGRAM_SAMPLES: ProgramSample[] = [
  {
    programId: 'play',
    handout: {
      title: 'An obstacle course at home',
      lines: [
        'Lay three cushions in a row and step from one to the next.',
        'Crawl under a chair without touching its legs.',
        'Carry a walnut on a spoon back to the start.',
      ],
    },
    link: { title: 'How to play hopscotch', url: 'https://en.wikipedia.org/wiki/Hopscotch' },
  },
  {
    programId: 'music',
    handout: {
      title: 'Rhythms to clap at home',
      lines: [
        'Pat your knees for "bum" and clap your hands for "bak".',
        'Slowly: bum, bak, bum, bak.',
        'Then let your child echo you: bum, bum, bak.',
      ],
    },
    link: { title: 'Meet the doira', url: 'https://en.wikipedia.org/wiki/Dayereh' },
  },
  {
    programId: 'art',
    handout: {
      title: 'Salt dough recipe',
      lines: [
        'Mix two cups of flour with one cup of salt.',
        'Add a cup of water, a little at a time, and knead.',
        'Shape it, dry it for two days and paint it. It is not for eating.',
      ],
    },
    link: { title: 'Mixing colours', url: 'https://en.wikipedia.org/wiki/Color_mixing' },
  },
];

/** Gives every class within a week of today a handout and a link. */
export async function addSampleMaterials(context: Context): Promise<void> {
  const materials = context.db.collection('materials');
  const today = getCenterDay(context.getNow());
  const sessions = await readQuery(
    context.db
      .collection('sessions')
      .where('day', '>=', addDays(today, -DAYS_EACH_WAY))
      .where('day', '<=', addDays(today, DAYS_EACH_WAY)),
  );

  for (const { programId, handout, link } of PROGRAM_SAMPLES) {
    const content = Buffer.from(handout.lines.join('\n'));
    const fileKey = await saveFileContent(context, content);
    const file = { ...fileKey, name: `${handout.title}.txt` };
    const batch = context.db.batch();

    for (const session of sessions) {
      if (session.programId !== programId || !session.teacherId) continue;
      for (const fields of [link, { title: handout.title, url: '', file }]) {
        const reference = materials.doc();
        batch.set(reference, {
          ...fields,
          id: reference.id,
          sessionId: session.id,
          authorId: session.teacherId,
          createdAt: context.getNow(),
          deletedAt: null,
          deletedBy: null,
        });
      }
    }
    await batch.commit();
  }
}
