import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondary" className="py-2">
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
