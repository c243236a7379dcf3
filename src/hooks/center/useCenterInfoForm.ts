import { useWatch } from 'react-hook-form';
import { formatPhone, parsePhone } from '../../../domain/auth/phone';
import type { CenterInfo } from '../../../domain/center/centerInfo';
import { formatCoordinates, parseCoordinates } from '../../../domain/center/coordinates';
import { EMPTY_TEXT } from '../../../domain/center/localizedText';
import { MAX_NAME_LENGTH, normalizeName, validateName } from '../../../domain/family/validation';
import { isWebUrl, normalizeWebUrl } from '../../../domain/webUrl';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useContentForm } from './useContentForm';

/** `info` is null until staff have saved the form once. */
export function useCenterInfoForm(info: CenterInfo | null) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const form = useContentForm(
    {
      name: info?.name ?? '',
      phone: info ? formatPhone(info.phone) : '',
      website: info?.website ?? '',
      coordinates: info ? formatCoordinates(info) : '',
      addressText: info?.addressText ?? EMPTY_TEXT,
    },
    values =>
      backend.callFunction('saveCenterInfo', {
        ...values,
        name: normalizeName(values.name),
        website: normalizeWebUrl(values.website),
      }),
  );
  const coordinatesText = useWatch({ control: form.control, name: 'coordinates' });

  const validators = {
    name: (text: string) =>
      validateName(text) && t('center.errors.name', { maxLength: MAX_NAME_LENGTH }),
    phone: (text: string) => (parsePhone(text) ? undefined : t('refusal.invalid_phone')),
    website: (text: string) =>
      text.trim() === '' || isWebUrl(normalizeWebUrl(text))
        ? undefined
        : t('center.errors.website'),
    coordinates: (text: string) =>
      parseCoordinates(text) ? undefined : t('center.errors.coordinates'),
  };
  return { ...form, validators, position: parseCoordinates(coordinatesText) };
}
