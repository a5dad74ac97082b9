import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { Theme } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useColors, useThemeScheme } from '@/hooks/use-colors';
import { RADII } from '@/lib/theme';

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** For lists: the sheet takes a share of the screen and scrolls. Otherwise it fits its content. */
  isScrollable?: boolean;
  /** Called once the sheet has slid in, which is the time to focus a field. */
  onOpened?: () => void;
  /** Called when the user asks to close the sheet, or has dismissed it. */
  onClose: () => void;
}>;

/** A sheet is presented outside its screen's views, so it restates that screen's theme. */
function SheetTheme({ children }: PropsWithChildren): ReactElement {
  return <Theme name={useThemeScheme()}>{children}</Theme>;
}

/** A native bottom sheet. Its content is mounted from the time it opens until it has slid away. */
export function Sheet({ isOpen, title, isScrollable, onOpened, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const sheetRef = useRef<TrueSheet>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) void sheetRef.current?.present();
    else void sheetRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (isOpen) onClose();
    setIsMounted(false);
  }

  if (!isMounted) return null;

  const header = (
    <XStack alignItems="center" paddingTop={16} paddingBottom={4} paddingLeft={16} paddingRight={6}>
      <Text role="heading" variant="title" flex={1}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} variant="plain" iconColor="textSecondary" onPress={onClose} />
    </XStack>
  );
  const content = (
    <YStack gap="$cardGap" paddingHorizontal="$pageInset" paddingBottom={16}>
      {children}
    </YStack>
  );

  return (
    <TrueSheet
      ref={sheetRef}
      detents={isScrollable ? [0.6, 1] : ['auto']}
      scrollableRef={isScrollable ? scrollRef : undefined}
      header={<SheetTheme>{header}</SheetTheme>}
      cornerRadius={RADII.sheet}
      backgroundColor={colors.pageBackground}
      grabberOptions={{ width: 42, height: 5, color: colors.accent, adaptive: false }}
      onDidPresent={onOpened}
      onDidDismiss={handleDismiss}
    >
      <SheetTheme>{isScrollable ? <ScrollView ref={scrollRef}>{content}</ScrollView> : content}</SheetTheme>
    </TrueSheet>
  );
}
