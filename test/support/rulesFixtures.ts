import { DAY_MS, HOUR_MS } from '../../domain/time';
import { buildUser } from '../../server/src/services/auth/users';

/** The rules read the emulator's clock, so every instant is relative to the real time. */
export const NOW = Date.now();

/** By uid. `claim` is the role in the token; `user` holds overrides for the user document, if one exists. */
export const ACCOUNTS = {
  noRole: { user: {} },
  owner: { claim: 'parent', user: {} },
  coparent: { claim: 'parent', user: { familyId: 'owner', phone: '+998901110002' } },
  carer: { claim: 'parent', user: { familyId: 'owner', isCarer: true } },
  revokedAdult: { claim: 'parent', user: { familyId: 'owner' } },
  otherParent: { claim: 'parent', user: {} },
  deletedAccount: { claim: 'parent' },
  teacher: { claim: 'teacher', user: { role: 'teacher' } },
  otherTeacher: { claim: 'teacher', user: { role: 'teacher' } },
  staff: { claim: 'staff', user: { role: 'staff' } },
  demotedStaff: { claim: 'staff', user: { role: 'parent' } },
};

export const ACTORS = ['signedOut', ...Object.keys(ACCOUNTS)];

export function buildAccountUser(uid, fields = {}) {
  return { ...buildUser(uid, '+998901110001', NOW), ...ACCOUNTS[uid].user, ...fields };
}

// These belong to `owner` and to the class that `teacher` teaches.

export const CHILD = { parentId: 'owner', name: 'Madina', birthDate: '2021-03-10' };

export const UPCOMING_BOOKING = {
  parentId: 'owner',
  teacherId: 'teacher',
  title: 'Doira Rhythms',
  start: NOW + DAY_MS,
  status: 'booked',
};

export const VISIT = { ...UPCOMING_BOOKING, start: NOW - 2 * DAY_MS, status: 'attended' };

export const REVIEW = {
  parentId: 'owner',
  teacherId: 'teacher',
  teacherStars: 5,
  lessonStars: 4,
  createdAt: NOW - HOUR_MS,
};

export const MATERIAL = {
  sessionId: 'class1',
  authorId: 'teacher',
  title: 'Song sheet',
  url: 'https://songs.example/doira',
  createdAt: NOW - HOUR_MS,
  deletedAt: null,
  deletedBy: null,
};
