import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Column, SectionLabel, SPACING, TextSlot } from '../../../ui';

interface SectionProps {
  title: string;
  /** Explains how to read the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Column gap="md" style={styles.content}>
        {children}
        <TextSlot variant="caption">{note}</TextSlot>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
