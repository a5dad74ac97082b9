import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LanguageList } from '@/components/shell/language-list';
import { Cell } from '@/components/ui/cell';
import { RadioList } from '@/components/ui/radio-list';
import { Sheet } from '@/components/ui/sheet';
import type { AppearanceSetting } from '@/device/appearance';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { LANGUAGE_NAMES } from '@/lib/taxonomy';
import type { Language } from '@/services/api-types';
import { APPEARANCE_SETTINGS } from '@/store/preferences-store';

export function LanguageCell(): ReactElement {
  const { t } = useTranslation();
  const { setLanguage } = useStores().preferences.getState();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(nextLanguage: Language): void {
    setLanguage(nextLanguage);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Cell
        icon={Languages}
        title={t('settings.language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('settings.language.title')} onClose={() => setIsSheetOpen(false)}>
        <LanguageList value={language} onChange={selectLanguage} />
      </Sheet>
    </>
  );
}

export function AppearanceCell(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useStore(useStores().preferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.appearance.title');
  const options = APPEARANCE_SETTINGS.map((value) => ({ value, label: t(`settings.appearance.${value}`) }));

  function selectAppearance(nextAppearance: AppearanceSetting): void {
    setAppearance(nextAppearance);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Cell
        icon={Moon}
        title={title}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RadioList label={title} options={options} value={appearance} onChange={selectAppearance} />
      </Sheet>
    </>
  );
}
