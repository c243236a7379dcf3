import { randomUUID } from 'node:crypto';
import type { User } from '../../../../domain/auth/user';
import { pickAppearance, type Child } from '../../../../domain/family/child';
import type { CrmInput } from '../../gateways/crm/operations';
import type { CrmChild, CrmFamily } from '../../gateways/crm/schemas';

export interface Family {
  owner: User;
  children: Child[];
}

export type FamilyEdits = Pick<CrmInput<'saveFamily'>, 'name' | 'email' | 'children'>;

export function getImportedChildId(crmChildId: string): string {
  return `crm-${crmChildId}`;
}

/** Three-way merge: a local value that differs from `base` is an unsent edit, and wins. */
function mergeValue<T>(local: T, base: T, remote: T): T {
  return local === base ? remote : local;
}

/** Ignores case and the many ways to type the Uzbek apostrophe. */
function getNameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/['`‘’ʻʼ]/g, "'")
    .replace(/ё/g, 'е');
}

/** Pairs CRM children with local ones: by CRM id, then by our reference, then by name and birth date. */
function matchChildren(
  children: readonly Child[],
  crmChildren: readonly CrmChild[],
): Map<string, CrmChild> {
  const criteria: ((child: Child, crmChild: CrmChild) => boolean)[] = [
    (child, crmChild) => child.crmId === crmChild.id,
    (child, crmChild) => child.id === crmChild.reference,
    (child, crmChild) =>
      child.birthDate === crmChild.birthDate &&
      getNameKey(child.name) === getNameKey(crmChild.name),
  ];
  const matches = new Map<string, CrmChild>();
  const unmatched = new Set(crmChildren);
  for (const isMatch of criteria) {
    for (const child of children) {
      const isCandidate =
        !matches.has(child.id) && (child.crmId !== undefined || !child.isArchived);
      const match = isCandidate && [...unmatched].find(crmChild => isMatch(child, crmChild));
      if (!match) continue;
      matches.set(child.id, match);
      unmatched.delete(match);
    }
  }
  return matches;
}

function mergeChildren(
  { owner, children }: Family,
  base: CrmFamily | undefined,
  remote: CrmFamily,
  takenChildIds: readonly string[],
): Child[] {
  const matches = matchChildren(children, remote.children);
  const merged = children.map(child => {
    const remoteChild = matches.get(child.id);
    if (!remoteChild) return child;
    const baseChild = base?.children.find(({ id }) => id === remoteChild.id) ?? remoteChild;
    return {
      ...child,
      crmId: remoteChild.id,
      name: mergeValue(child.name, baseChild.name, remoteChild.name),
      birthDate: mergeValue(child.birthDate, baseChild.birthDate, remoteChild.birthDate),
    };
  });

  for (const { id, name, birthDate } of remote.children) {
    if (merged.some(child => child.crmId === id)) continue;
    const appearance = pickAppearance(merged);
    merged.push({
      id: takenChildIds.includes(getImportedChildId(id)) ? randomUUID() : getImportedChildId(id),
      parentId: owner.id,
      crmId: id,
      name,
      birthDate,
      ...appearance,
    });
  }
  return merged;
}

/**
 * Merges the CRM's `remote` family into `local`. `base` is the CRM's previous version, if any.
 * An imported child gets none of `takenChildIds`.
 */
export function mergeFamily(
  local: Family,
  base: CrmFamily | undefined,
  remote: CrmFamily,
  takenChildIds: readonly string[] = [],
): Family {
  const { owner } = local;
  return {
    owner: {
      ...owner,
      crmId: remote.id,
      name: mergeValue(owner.name, base?.name ?? '', remote.name),
      email: mergeValue(owner.email, base?.email ?? null, remote.email),
    },
    children: mergeChildren(local, base, remote, takenChildIds),
  };
}

export function toCrmChild({ id, crmId, name, birthDate }: Child): FamilyEdits['children'][number] {
  return { id: crmId ?? null, reference: id, name, birthDate };
}

/** Returns what the CRM's `remote` family lacks, or undefined if it is up to date. */
export function findUnsentEdits(
  { owner, children }: Family,
  remote: CrmFamily,
): FamilyEdits | undefined {
  const editedChildren = children.filter(child => {
    if (child.isArchived) return false;
    if (!child.crmId) return true;
    const remoteChild = remote.children.find(({ id }) => id === child.crmId);
    return (
      remoteChild && (remoteChild.name !== child.name || remoteChild.birthDate !== child.birthDate)
    );
  });
  const edits = {
    name: owner.name === remote.name ? undefined : owner.name,
    email: owner.email === remote.email ? undefined : owner.email,
    children: editedChildren.map(toCrmChild),
  };
  return edits.name === undefined && edits.email === undefined && editedChildren.length === 0
    ? undefined
    : edits;
}
