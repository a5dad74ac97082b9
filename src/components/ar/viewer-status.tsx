import { View } from '@tamagui/core';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useArSettings } from '@/hooks/use-ar-settings';
import { useColors } from '@/hooks/use-colors';
import { usePosition, usePositionTracking } from '@/hooks/use-position';
import { getWiderSettings } from '@/lib/ar-settings';
import type { CameraTilt } from '@/lib/camera-pose';
import { isInsideRegion } from '@/lib/region';

type StatusCardProps = {
  /** Without one, the card shows a spinner. */
  icon?: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

function StatusCard({ icon, title, message, action }: StatusCardProps): ReactElement {
  const { accent } = useColors();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 }}
    >
      <View
        aria-live="polite"
        minWidth={240}
        maxWidth="100%"
        alignItems="center"
        gap={6}
        padding={20}
        borderRadius={24}
        backgroundColor="$cardBackground"
      >
        <View
          width={52}
          height={52}
          marginBottom={4}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor="$accentBackground"
        >
          {icon ? <Icon icon={icon} size={26} color="accent" /> : <ActivityIndicator aria-hidden color={accent} />}
        </View>
        <Text role="heading" variant="subtitle" textAlign="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="$textSecondary" textAlign="center">
            {message}
          </Text>
        )}
        {action && <Button {...action} marginTop={8} minHeight="$touch" />}
      </View>
    </ScrollView>
  );
}

function EmptyRangeCard({ isOutsideRegion }: { isOutsideRegion: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mode, rangeKm, genre, updateSettings, setGenre } = useArSettings();
  const widerSettings = getWiderSettings({ mode, rangeKm });

  function getAction(): StatusCardProps['action'] {
    if (widerSettings) {
      return {
        label: t('ar.empty.widen', { rangeKm: widerSettings.rangeKm }),
        onPress: () => updateSettings(widerSettings),
      };
    }
    if (genre) return { label: t('ar.empty.clearGenre'), onPress: () => setGenre(null) };
    return { label: t('ar.empty.browse'), onPress: () => router.navigate('/search') };
  }

  return (
    <StatusCard
      icon={Radar}
      title={t(widerSettings ? 'ar.empty.title' : 'ar.empty.maxRangeTitle', { rangeKm })}
      message={isOutsideRegion ? t('common.location.outsideRegion') : undefined}
      action={getAction()}
    />
  );
}

type ViewerStatusProps = { hasTargets: boolean; tilt?: CameraTilt };

/** Explains why no target is shown; otherwise renders nothing. */
export function ViewerStatus({ hasTargets, tilt = 'level' }: ViewerStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePositionTracking();
  const position = usePosition();

  if (!position) {
    const state = status === 'timeout' ? 'timeout' : 'locating';
    return <StatusCard title={t(`ar.status.${state}.title`)} message={t(`ar.status.${state}.message`)} />;
  }
  if (!hasTargets) return <EmptyRangeCard isOutsideRegion={!isInsideRegion(position)} />;
  if (tilt === 'level') return null;
  return <StatusCard icon={Smartphone} title={t(`ar.status.${tilt}.title`)} message={t(`ar.status.${tilt}.message`)} />;
}
