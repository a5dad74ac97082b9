import { Alert, Box, Button, QRCode } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Printer, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalizedText } from '../api/api-types';
import { configurationQuery } from '../api/queries';
import appIcon from '../assets/app-icon.svg';
import { ItemLoader } from '../content/form/item-pages';
import { useDisplayName } from '../i18n/use-display-name';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { hasText } from '../lib/localized-text';
import { LANGUAGES } from '../lib/taxonomy';
import { Page } from '../shell/page';
import { QueryBoundary } from '../ui/query-boundary';
import classes from './sign.module.css';
import { spotDefinition } from './spot-definition';

/** A printable A4 sign whose QR code opens the spot's public page. */
export function SignPage(): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const configuration = useQuery(configurationQuery);

  return (
    <ItemLoader definition={spotDefinition}>
      {({ metadata: { id }, values: { name, published } }) => (
        <Page
          title={t('sign.title')}
          parent={{ label: getDisplayName(name), to: `/spots/${id}` }}
          actions={
            <Button leftSection={<Printer size={16} />} onClick={() => window.print()}>
              {t('sign.print')}
            </Button>
          }
        >
          {!published && (
            <Alert className={classes.notice} color="yellow" icon={<TriangleAlert />} mb="md">
              {t('sign.unpublished')}
            </Alert>
          )}
          <QueryBoundary query={configuration} skeletonCount={1} skeletonHeight={760}>
            {({ publicUrl }) => <Sign name={name} url={`${publicUrl}/share/spots/${id}`} />}
          </QueryBoundary>
        </Page>
      )}
    </ItemLoader>
  );
}

function Sign({ name, url }: { name: LocalizedText; url: string }): ReactNode {
  const translatedLanguages = LANGUAGES.filter((language) => hasText(name, language) && name[language] !== name.ja);

  return (
    <div className={classes.sheet}>
      <div className={classes.content}>
        <div>
          <Box lang="ja" className={classes.name} style={{ '--character-count': name.ja.length }}>
            {name.ja}
          </Box>
          <div className={classes.translations}>
            {translatedLanguages.map((language) => (
              <span key={language} lang={language}>
                {name[language]}
              </span>
            ))}
          </div>
        </div>
        <QRCode aria-label={url} value={url} size="56cqw" errorCorrectionLevel="Q" />
        <div>
          {LANGUAGES.map((language) => (
            <div key={language} lang={language}>
              {VISITOR_LABELS[language].scanPrompt}
            </div>
          ))}
        </div>
        <div className={classes.brand}>
          <img src={appIcon} alt="" />
          くもじ Kumoji
        </div>
      </div>
    </div>
  );
}
