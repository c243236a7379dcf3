import type { Material } from '../../../domain/material/material';
import { KILOBYTE, MEGABYTE } from '../../../domain/material/validation';
import { formatHost } from '../../../domain/webUrl';
import type { Localization } from '../../hooks/useLocalization';

export function formatFileSize(size: number, { t, formatDecimal }: Localization): string {
  return size < MEGABYTE
    ? t('material.kilobytes', { size: Math.ceil(size / KILOBYTE) })
    : t('material.megabytes', { size: formatDecimal(size / MEGABYTE) });
}

/** Returns `PDF · 1.2 MB` for a file, and the host for a link. */
export function describeMaterial({ file, url }: Material, localization: Localization): string {
  if (!file) return formatHost(url);
  const extension = /\.(\w+)$/.exec(file.name)?.[1];
  const sizeText = formatFileSize(file.size, localization);
  return extension ? `${extension.toUpperCase()} · ${sizeText}` : sizeText;
}
