import { XStack } from '@tamagui/stacks';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { getFontStyle } from '@/components/ui/fonts';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/lib/theme';

const MAX_QUERY_LENGTH = 100;

const PILL_STYLE = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: '$touch',
  paddingLeft: 16,
  borderRadius: '$pill',
  backgroundColor: '$cardBackground',
} as const;

/** Home's pill, which opens the search screen. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable {...PILL_STYLE} aria-label={t('spot.search')} paddingRight={12} onPress={onPress}>
      <Icon icon={Search} size={18} color="accent" />
      <Text variant="paragraph" color="$textSecondary" flex={1} numberOfLines={1}>
        {t('spot.searchExamples')}
      </Text>
    </Pressable>
  );
}

type SearchFieldProps = { query: string; onChange: (query: string) => void; autoFocus: boolean; isFloating: boolean };

export function SearchField({ query, onChange, autoFocus, isFloating }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontStyle = getFontStyle(useLanguage(), 'regular');

  return (
    <XStack {...PILL_STYLE} boxShadow={isFloating ? SHADOWS.button : undefined}>
      <Icon icon={Search} size={18} color="accent" />
      <TextInput
        role="searchbox"
        aria-label={t('spot.search')}
        placeholder={t('spot.search')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: 16, color: colors.text },
          fontStyle,
        ]}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label={t('spot.clearSearch')}
          variant="plain"
          iconColor="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}
