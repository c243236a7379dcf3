import { allKeyed } from 'es-toolkit';
import { CATALOG_ID } from '../../../../domain/schedule/session';
import type { Context } from '../../context';
import { readQuery } from '../../database/reads';
import type { CrmCatalog } from '../../gateways/crm/schemas';
import { applyMirror, type CenterPull } from './mirror';
import { createCopyMirror } from './mirrors';

async function publishCatalog({ db }: Context): Promise<void> {
  const lists = await allKeyed({
    rooms: readQuery(db.collection('rooms').orderBy('sortIndex')),
    ageLevels: readQuery(db.collection('ageLevels').orderBy('minMonths')),
  });
  await db
    .collection('catalog')
    .doc(CATALOG_ID)
    .set({ id: CATALOG_ID, ...lists });
}

export async function syncCatalog(
  context: Context,
  { ageLevels, packages, ...catalog }: CrmCatalog,
  pull: CenterPull,
): Promise<void> {
  const { db } = context;
  const rooms = catalog.rooms.map((room, sortIndex) => ({ ...room, sortIndex }));
  const comparedIds = [
    ...(await applyMirror(context, createCopyMirror(db.collection('rooms')), rooms, pull)),
    ...(await applyMirror(context, createCopyMirror(db.collection('ageLevels')), ageLevels, pull)),
  ];
  if (comparedIds.length > 0 || pull.isAudit) await publishCatalog(context);
  await applyMirror(context, createCopyMirror(db.collection('packages')), packages, pull);
}
