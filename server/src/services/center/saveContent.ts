import { parsePhone } from '../../../../domain/auth/phone';
import { CENTER_INFO_ID } from '../../../../domain/center/centerInfo';
import { getContentId } from '../../../../domain/center/content';
import { parseCoordinates } from '../../../../domain/center/coordinates';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';

export async function saveProgram({ db }: Context, program: FunctionInput<'saveProgram'>) {
  const id = program.kind;
  await db
    .collection('programs')
    .doc(id)
    .set({ id, ...program });
}

export async function saveContent(
  { db }: Context,
  { ageLevelId, body }: FunctionInput<'saveContent'>,
) {
  if (ageLevelId) {
    const level = await readDocument(db.collection('ageLevels').doc(ageLevelId));
    if (!level) throw new Refusal('age_level_not_found');
  }
  const id = getContentId(ageLevelId);
  await db.collection('content').doc(id).set({ id, body });
}

export async function saveCenterInfo({ db }: Context, input: FunctionInput<'saveCenterInfo'>) {
  const phone = parsePhone(input.phone);
  if (!phone) throw new Refusal('invalid_phone');
  const coordinates = parseCoordinates(input.coordinates);
  if (!coordinates) throw new Refusal('invalid_input');

  const { name, website, addressText } = input;
  const id = CENTER_INFO_ID;
  await db
    .collection('centerInfo')
    .doc(id)
    .set({ id, name, phone, website, addressText, ...coordinates });
}
