import type { PropsWithChildren } from 'react';

import { Column, Divider, Text } from '../../../ui';

interface FormSectionProps {
  title: string;
}

export function FormSection({ title, children }: PropsWithChildren<FormSectionProps>) {
  return (
    <>
      <Divider />
      <Column isPadded gap="md">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {children}
      </Column>
    </>
  );
}
