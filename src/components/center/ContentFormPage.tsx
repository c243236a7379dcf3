import type { PropsWithChildren } from 'react';
import type { Action } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { Callout, DiscardGuard, Fact, Page, SubmitButton } from '../ui';

interface Props {
  title: string;
  form: { submission: Action; hasUnsavedChanges: boolean; hasConflict: boolean };
}

export function ContentFormPage({ title, form, children }: PropsWithChildren<Props>) {
  const { t } = useLocalization();
  const footer = (
    <>
      {form.hasConflict && <Callout tone="warning" text={t('center.editConflict')} />}
      <SubmitButton label={t('common.save')} action={form.submission} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <Fact icon="translate" text={t('center.fallbackHint')} />
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Page>
  );
}
