import type { PropsWithChildren } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Text role="heading" preset="section">
        {title}
      </Text>
      {children}
    </Column>
  );
}
