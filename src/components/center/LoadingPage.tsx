import { LoadingState, Page } from '../ui';

export function LoadingPage({ title }: { title: string }) {
  return (
    <Page title={title}>
      <LoadingState rowCount={2} rowHeight={220} />
    </Page>
  );
}
