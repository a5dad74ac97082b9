import licenseNotices from '@assets/licenses.generated.json';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsLayout } from '@/components/settings/settings-layout';
import { Cell, CellGroup } from '@/components/ui/cell';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const PACKAGES = licenseNotices
  .flatMap(({ packageNames, ...notice }) => packageNames.map((name) => ({ name, ...notice })))
  .sort((first, second) => (first.name < second.name ? -1 : 1));

function PackageCell({ name, license, text }: (typeof PACKAGES)[number]): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Cell title={name} description={license} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={name} isScrollable onClose={() => setIsSheetOpen(false)}>
        <Text language="en" color="$textSecondary" paddingHorizontal={4}>
          {text}
        </Text>
      </Sheet>
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsLayout title={t('settings.about.licenses')}>
      <CellGroup>
        {PACKAGES.map((notice) => (
          <PackageCell key={notice.name} {...notice} />
        ))}
      </CellGroup>
    </SettingsLayout>
  );
}
