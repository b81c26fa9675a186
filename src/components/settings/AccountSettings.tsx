import type { ReactNode } from 'react';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { t } from '@/i18n';

import { SignOutRow } from './SignOutRow';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function AccountSettings(): ReactNode {
  const user = useCurrentUser();
  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <ListRow title={t('settings.signedIn')} subtitle={user?.email} leading={<IconTile icon="person" />} />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Section>
  );
}
