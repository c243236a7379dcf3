import type { ProgramKind } from '../../domain/schedule/session';
import type { CrmCatalog } from '../../server/src/gateways/crm/schemas';

export const SAMPLE_CATALOG: CrmCatalog = {
  rooms: [
    { id: 'room-1', name: 'Quyosh' },
    { id: 'room-2', name: 'Navo' },
    { id: 'room-3', name: 'Kamalak' },
  ],
  ageLevels: [
    { id: 'age-0-1', label: '0–1', minMonths: 0, maxMonths: 11 },
    { id: 'age-1-2', label: '1–2', minMonths: 12, maxMonths: 23 },
    { id: 'age-2-3', label: '2–3', minMonths: 24, maxMonths: 35 },
    { id: 'age-3-4', label: '3–4', minMonths: 36, maxMonths: 47 },
    { id: 'age-4-6', label: '4–6', minMonths: 48, maxMonths: 71 },
    { id: 'age-6-8', label: '6–8', minMonths: 72, maxMonths: 95 },
  ],
  packages: [
    { id: 'package-1', title: 'Single class', classes: 1, validDays: 14, price: 180_000 },
    { id: 'package-8', title: 'Regular 8', classes: 8, validDays: 60, price: 1_200_000 },
    { id: 'package-24', title: 'Season 24', classes: 24, validDays: 120, price: 3_120_000 },
  ],
};

export const SAMPLE_CLASS_TYPES: Record<ProgramKind, { title: string; description: string }[]> = {
  play: [
    {
      title: 'Little Explorers',
      description:
        'Tunnels, soft slopes and a big parachute. Children climb, crawl and take turns while a teacher keeps close.',
    },
    {
      title: 'Block City',
      description:
        'We build towers and bridges together, knock them down, and find out what makes them stand.',
    },
    {
      title: 'Sensory Play',
      description: 'Sand, water and grains to pour and sift. Bring a change of clothes.',
    },
  ],
  music: [
    {
      title: 'Doira Rhythms',
      description:
        'Every child gets a small frame drum. We clap, echo and play the rhythms of Uzbek folk songs.',
    },
    {
      title: 'Sing and Move',
      description:
        'Action songs in Uzbek, Russian and English, with scarves, bells and plenty of dancing.',
    },
    {
      title: 'Tiny Orchestra',
      description:
        'Shakers, chimes and xylophones. Children learn to start, stop and listen as one band.',
    },
  ],
  art: [
    {
      title: 'Colour Lab',
      description: 'Fingers, sponges and brushes. We mix washable paints and take a picture home.',
    },
    {
      title: 'Clay Studio',
      description:
        'Rolling, pinching and stamping soft clay into bowls, pomegranates and small dragons.',
    },
    {
      title: 'Paper Tales',
      description: 'We hear a short story, then cut, tear and glue its heroes from coloured paper.',
    },
  ],
};
