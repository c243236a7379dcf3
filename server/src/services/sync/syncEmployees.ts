import { chunk, flatMapAsync, isEqual, pick, uniq } from 'es-toolkit';
import type { User } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import { MAX_IN_FILTER_VALUES } from '../../database/database';
import { readQuery } from '../../database/reads';
import type { CrmEmployee } from '../../gateways/crm/schemas';
import { applyEmployment, createUser, findUserByPhone, getEmployment } from '../auth/users';
import type { EmployeeUids } from './crmRows';

function readEmployeeUsers(context: Context): Promise<User[]> {
  return readQuery(context.db.collection('users').where('staffCrmId', '!=', null));
}

export async function readEmployeeUids(
  { db }: Context,
  crmIds: readonly string[],
): Promise<EmployeeUids> {
  const users = await flatMapAsync(chunk(uniq(crmIds), MAX_IN_FILTER_VALUES), ids =>
    readQuery(db.collection('users').where('staffCrmId', 'in', ids)),
  );
  return new Map(users.flatMap(({ id, staffCrmId }) => (staffCrmId ? [[staffCrmId, id]] : [])));
}

/** Gives each employee a user with the right role, and takes the role from everyone else. */
export async function syncEmployees(
  context: Context,
  employees: readonly CrmEmployee[],
): Promise<EmployeeUids> {
  const employeeUsers = await readEmployeeUsers(context);
  // A number that passed from a former employee to a current one belongs to the current one.
  const activeLast = employees.toSorted((a, b) => Number(a.isActive) - Number(b.isActive));
  const employeesByPhone = new Map(activeLast.map(employee => [employee.phone, employee]));

  for (const user of employeeUsers) {
    if (!employeesByPhone.has(user.phone)) await applyEmployment(context, user, null);
  }

  const uids = new Map<string, string>();
  for (const [phone, employee] of employeesByPhone) {
    if (phone === null) continue;
    const user =
      employeeUsers.find(candidate => candidate.phone === phone) ??
      (await findUserByPhone(context, phone)) ??
      (await createUser(context, phone));
    if (!isEqual(pick(user, ['role', 'staffCrmId']), getEmployment(employee))) {
      await applyEmployment(context, user, employee);
    }
    uids.set(employee.id, user.id);
  }
  return uids;
}
