import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { createSpeakerIndex, listSpeakerItems, type SpeakerListItem } from '@/helpers/speakers/speakerIndex';
import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { SpeakerRow } from './SpeakerRow';
import { ListFrame } from '../ui/ListFrame';
import { RowGroupItem } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SectionTitle } from '../ui/Section';
import { StatusView } from '../ui/StatusView';

export function SpeakersScreen(): ReactNode {
  const { data: speakers, loadState } = useContent('speakers');
  const [query, setQuery] = useState('');
  const speakerIndex = useMemo(() => createSpeakerIndex(speakers), [speakers]);
  const items = listSpeakerItems(speakerIndex, query);

  return (
    <>
      <ScreenHeader title={t('speakers.title')} />
      <ListFrame
        items={items}
        loadState={loadState}
        keyExtractor={(item) => (item.type === 'letter' ? item.letter : item.speaker.id)}
        getItemType={({ type }) => type}
        stickyHeaderIndices={items.flatMap(({ type }, index) => (type === 'letter' ? [index] : []))}
        header={<SearchField placeholder={t('speakers.search')} value={query} onChange={setQuery} />}
        renderItem={renderListItem}
        emptyView={
          speakers.length === 0 ? (
            <StatusView
              icon="speaker"
              title={t('speakers.emptyTitle')}
              message={t('speakers.emptyMessage')}
            />
          ) : (
            <StatusView
              icon="search"
              title={t('speakers.noResultsTitle')}
              message={t('speakers.noResultsMessage')}
              action={{ label: t('speakers.showAll'), onPress: () => setQuery('') }}
            />
          )
        }
      />
    </>
  );
}

function renderListItem({ item, target }: ListRenderItemInfo<SpeakerListItem>): ReactElement {
  if (item.type === 'speaker')
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <SpeakerRow speaker={item.speaker} />
      </RowGroupItem>
    );
  // FlashList draws the sticky copy of a heading outside the list's padding.
  const isStickyCopy = target === 'StickyHeader';
  return (
    <View aria-hidden={isStickyCopy} className={isStickyCopy ? 'bg-background px-7' : 'px-3'}>
      <SectionTitle title={item.letter} />
    </View>
  );
}
