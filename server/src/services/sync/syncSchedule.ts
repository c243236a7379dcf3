import { allKeyed } from 'es-toolkit';
import { getBookingWindowStart } from '../../../../domain/booking/booking';
import type { ClassSession } from '../../../../domain/schedule/session';
import { getCenterDay, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { CrmCatalog, CrmClass, CrmEmployee } from '../../gateways/crm/schemas';
import { extendSeries } from '../booking/extendSeries';
import { processWaitlists } from '../waitlist/processWaitlist';
import { toSessions, type EmployeeUids } from './crmRows';
import { applyMirror, type CenterPull } from './mirror';
import { createSessionMirror } from './mirrors';
import { syncCatalog } from './syncCatalog';
import { syncEmployees } from './syncEmployees';

export interface CrmSchedule {
  catalog: CrmCatalog;
  employees: CrmEmployee[];
  classes: CrmClass[];
}

export interface SyncedSchedule extends CrmSchedule {
  employeeUids: EmployeeUids;
  sessions: ClassSession[];
  changedSessionIds: string[];
}

export function fetchSchedule({ crm }: Context, now: Instant): Promise<CrmSchedule> {
  return allKeyed({
    catalog: crm.call('getCatalog', {}),
    employees: crm.listAll('listEmployees', {}),
    classes: crm.listAll('listClasses', { from: getCenterDay(getBookingWindowStart(now)) }),
  });
}

export async function applySchedule(
  context: Context,
  schedule: CrmSchedule,
  pull: CenterPull,
  now: Instant,
): Promise<SyncedSchedule> {
  const { catalog } = schedule;
  const employeeUids = await syncEmployees(context, schedule.employees);
  const sessions = toSessions(schedule.classes, catalog, employeeUids);
  await syncCatalog(context, catalog, pull);
  const comparedIds = await applyMirror(context, createSessionMirror(context, now), sessions, pull);

  return { ...schedule, employeeUids, changedSessionIds: [...comparedIds], sessions };
}

/** Books waiting children and running series into the classes that changed. */
export async function fillChangedClasses(
  context: Context,
  { sessions, changedSessionIds }: SyncedSchedule,
  { isAudit }: CenterPull,
): Promise<void> {
  const changedIds = new Set(changedSessionIds);
  await processWaitlists(context, isAudit ? undefined : changedSessionIds);
  await extendSeries(context, isAudit ? sessions : sessions.filter(({ id }) => changedIds.has(id)));
}
