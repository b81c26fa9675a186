import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatJobRole } from '@/helpers/registration/jobRoleText';
import { formatFullName } from '@/helpers/text/names';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { t } from '@/i18n';
import type { Registration } from '@/types/api';

import { AppText } from '../ui/AppText';
import { IconLabel } from '../ui/IconLabel';
import { RowGroup } from '../ui/RowGroup';

/** The values that an exhibitor receives when the user becomes its lead. */
export function SharedDetails({ registration }: { registration: Registration }): ReactNode {
  const user = useCurrentUser();
  const details = [
    { label: t('connections.fields.name'), value: formatFullName(registration) },
    { label: t('connections.fields.jobRole'), value: formatJobRole(registration) },
    { label: t('connections.fields.company'), value: registration.company },
    { label: t('connections.fields.email'), value: user?.email },
  ];
  return (
    <>
      <RowGroup>
        {details.map(({ label, value }) => (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-border px-3 py-2.5"
          >
            <AppText variant="detail" color="secondary">
              {label}
            </AppText>
            <AppText variant="label" className="shrink">
              {value}
            </AppText>
          </View>
        ))}
      </RowGroup>
      <IconLabel icon="privacy" label={t('leads.request.privacy')} />
    </>
  );
}
