import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageList } from '@/components/shell/language-list';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { LanguageContext, useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { RADII } from '@/lib/theme';
import sunsetImage from '@assets/images/sunset-tall.webp';

/** The first launch's screen. Its text follows the selection, which starts at the device's language. */
export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [language, setLanguage] = useState(useLanguage());

  return (
    <LanguageContext value={language}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <YStack flexGrow={1} minHeight={220} alignItems="center" paddingTop={insets.top + 16}>
          <Image
            source={sunsetImage}
            accessibilityLabel=""
            contentPosition={{ top: '45%' }}
            style={StyleSheet.absoluteFill}
          />
          <Text
            variant="display"
            language="ja"
            color="$white"
            fontSize={34}
            lineHeight={44}
            letterSpacing={8}
            allowFontScaling={false}
          >
            くもじ
          </Text>
          <Text weight="semibold" language="en" color="$white" letterSpacing={6} allowFontScaling={false}>
            KUMOJI
          </Text>
        </YStack>
        <YStack
          gap={14}
          marginTop={-RADII.sheet}
          paddingTop={20}
          paddingHorizontal="$pageInset"
          paddingBottom={bottomInset + 4}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$pageBackground"
        >
          <Text role="heading" variant="heading" paddingHorizontal={4}>
            {t('common.chooseLanguage', { lng: language })}
          </Text>
          <LanguageList value={language} onChange={setLanguage} />
          <Button
            label={t('common.continue', { lng: language })}
            onPress={() => preferences.getState().setLanguage(language)}
          />
        </YStack>
      </ScrollView>
    </LanguageContext>
  );
}
