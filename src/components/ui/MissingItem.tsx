import type { ReactNode } from 'react';

import type { LoadState } from '@/types/loadState';

import { LoadBoundary } from './LoadBoundary';
import { ScreenHeader } from './ScreenHeader';
import { ScrollFrame } from './ScrollFrame';
import { StatusView } from './StatusView';

interface MissingItemProps {
  loadState: LoadState;
  title: string;
  message: string;
}

/** A detail screen whose item is not loaded yet, or no longer exists. */
export function MissingItem({ loadState, title, message }: MissingItemProps): ReactNode {
  return (
    <ScrollFrame>
      <ScreenHeader />
      <LoadBoundary loadState={loadState}>
        <StatusView icon="search" tone="secondary" title={title} message={message} />
      </LoadBoundary>
    </ScrollFrame>
  );
}
