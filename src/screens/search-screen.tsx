import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DirectoryRow } from '@/components/search/directory-row';
import { CenteredMessage } from '@/components/ui/centered-message';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { TitleBar } from '@/components/ui/title-bar';
import { usePreload } from '@/hooks/use-preload';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { searchDirectory } from '@/lib/directory-search';
import { preloadDirectory } from '@/lib/preload';
import { useIsLargeText } from '@/providers/text-scale-provider';

const ESTIMATED_ROW_HEIGHT_PX = 60;

/** A result opens on the first tap, also with the keyboard up. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} keyboardShouldPersistTaps="handled" />;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const listRef = useRef<LegendListRef>(null);
  const [query, setQuery] = useState('');
  // The field shows each key at once; the list follows when there is time.
  const listQuery = useDeferredValue(query);
  const isQueryEmpty = listQuery.trim() === '';
  const items = isQueryEmpty ? [] : searchDirectory(listQuery);
  const count = items.filter(({ type }) => type !== 'heading').length;
  const emptyState = isQueryEmpty ? 'empty' : 'noMatch';
  usePreload(preloadDirectory);
  useAnnouncement(count > 0 ? t('search.resultCount', { count }) : null);

  function changeQuery(text: string): void {
    setQuery(text);
    // The best match is first, wherever the user had scrolled to.
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <View className="gap-3 px-5 py-2">
      <TitleBar title={t('search.title')} takesFocus={false} />
      <TextField
        autoFocus
        label={t('search.field')}
        placeholder={t('search.example')}
        icon="search"
        value={query}
        onChangeText={changeQuery}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        action={
          query !== '' && (
            <IconButton icon="close" label={t('search.clear')} onPress={() => changeQuery('')} />
          )
        }
      />
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      {!isLargeText && header}
      <LegendList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        renderItem={({ item }) => <DirectoryRow item={item} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        drawDistance={ESTIMATED_ROW_HEIGHT_PX * 2}
        recycleItems
        renderScrollComponent={renderScrollView}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: keyboardHeight }}
        ListHeaderComponent={isLargeText ? header : null}
        ListEmptyComponent={
          <View className="px-5">
            <CenteredMessage
              icon="search"
              tone={isQueryEmpty ? 'success' : 'neutral'}
              title={t(`search.${emptyState}.title`)}
              body={t(`search.${emptyState}.body`)}
            />
          </View>
        }
      />
    </View>
  );
}
