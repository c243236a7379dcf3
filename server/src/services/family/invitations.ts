import { HOME_CALLING_CODE } from '../../../../domain/auth/phone';
import { isFamilyOwner } from '../../../../domain/auth/user';
import type { FunctionInput } from '../../../../domain/contract';
import {
  getAdultStatus,
  INVITATION_LIFETIME_MS,
  MAX_FAMILY_ADULTS,
} from '../../../../domain/family/familyAdult';
import type { RateLimit } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { DAY_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import { readQuery } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { requirePhone } from '../auth/signInCodes';
import { findUserByPhone } from '../auth/users';
import { sendNoticeSms } from '../notice/familySms';
import { savePass } from '../pass/issuePass';
import { addRateLimitEvent } from '../rateLimit';
import { SMS_TEXTS } from '../smsTexts';
import { buildFamilyAdult, canJoinFamily, grantAccess, revokeAccess } from './familyAdults';

const INVITATION_LIMITS: readonly RateLimit[] = [{ maxCount: 10, windowMs: DAY_MS }];

export async function inviteAdult(
  context: Context,
  input: FunctionInput<'inviteAdult'>,
  caller: Caller,
) {
  const phone = requirePhone(input.phone);
  const owner = await readCallerUser(context, caller);
  if (!isFamilyOwner(owner)) throw new Refusal('forbidden');
  const invitation = buildFamilyAdult(
    owner,
    phone,
    input.access,
    context.getNow() + INVITATION_LIFETIME_MS,
  );

  await retryOnConflict(async () => {
    const { docs } = await context.db
      .collection('familyAdults')
      .where('parentId', '==', owner.id)
      .get();
    const existing = docs.find(({ id }) => id === invitation.id);
    if (phone === owner.phone || existing?.data().expiresAt === null) {
      throw new Refusal('already_in_family');
    }
    if (!existing && docs.length >= MAX_FAMILY_ADULTS) throw new Refusal('too_many_adults');

    const batch = context.db.batch();
    await addRateLimitEvent(context, batch, `invitation_${owner.id}`, INVITATION_LIMITS);
    setIfUnchanged(
      batch,
      {
        ref: context.db.collection('familyAdults').doc(invitation.id),
        updateTime: existing?.updateTime,
      },
      invitation,
    );
    await commitOrConflict(batch);
  });

  // An SMS abroad is costly, and the invitation shows in the app without one.
  if (phone.startsWith(HOME_CALLING_CODE)) {
    await sendNoticeSms(context, phone, SMS_TEXTS[owner.language].formatInvitation(owner.phone));
  }
  return { adultId: invitation.id };
}

export async function acceptInvitation(
  context: Context,
  { adultId }: FunctionInput<'acceptInvitation'>,
  caller: Caller,
) {
  const parentId = await retryOnConflict(async () => {
    const [snapshot, user] = await Promise.all([
      context.db.collection('familyAdults').doc(adultId).get(),
      readCallerUser(context, caller),
    ]);
    const invitation = snapshot.data();
    if (invitation?.phone !== user.phone) throw new Refusal('invitation_not_found');
    if (getAdultStatus(invitation, context.getNow()) === 'expired') {
      throw new Refusal('invitation_expired');
    }
    if (user.familyId !== invitation.parentId && !(await canJoinFamily(context, user))) {
      throw new Refusal('has_own_family');
    }

    const batch = context.db.batch();
    setIfUnchanged(batch, snapshot, { ...invitation, expiresAt: null });
    grantAccess(context, batch, user.id, invitation);
    await commitOrConflict(batch);
    return invitation.parentId;
  });

  // A carer learns of the children only through their passes.
  const children = await readQuery(
    context.db.collection('children').where('parentId', '==', parentId),
  );
  await Promise.all(
    children.filter(child => !child.isArchived).map(child => savePass(context, child)),
  );
}

export function removeAdult(
  context: Context,
  { adultId }: FunctionInput<'removeAdult'>,
  caller: Caller,
): Promise<void> {
  return retryOnConflict(async () => {
    const [snapshot, user] = await Promise.all([
      context.db.collection('familyAdults').doc(adultId).get(),
      readCallerUser(context, caller),
    ]);
    const adult = snapshot.data();
    if (!adult || (adult.parentId !== user.id && adult.phone !== user.phone)) {
      throw new Refusal('invitation_not_found');
    }

    const batch = context.db.batch();
    // The precondition catches an acceptance between the read of the user below and this commit.
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    const adultUser = await findUserByPhone(context, adult.phone);
    if (adultUser) revokeAccess(context, batch, adultUser, adult.parentId);
    await commitOrConflict(batch);
  });
}
