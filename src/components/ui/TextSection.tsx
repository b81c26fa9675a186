import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Section } from './Section';

/** Renders nothing when `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  );
}
