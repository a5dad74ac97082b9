import { Badge, Group, Text } from '@mantine/core';
import { Award, Heart, MapPinPlus, Navigation, Share, ThumbsUp } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Language, LocalizedText } from '../api/api-types';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { getLocalizedText } from '../lib/localized-text';
import { getThumbnailUrl } from '../lib/media';
import classes from './phone.module.css';

type PhoneCoverProps = { photoUrl: string | null | undefined; placeholder: ReactNode; caption?: string };

export function PhoneCover({ photoUrl, placeholder, caption }: PhoneCoverProps): ReactNode {
  return (
    <div className={classes.cover}>
      {photoUrl ? <img src={getThumbnailUrl(photoUrl)} alt="" /> : placeholder}
      {caption && <span className={classes.coverCaption}>{caption}</span>}
    </div>
  );
}

type PhoneSheetProps = {
  name: LocalizedText;
  reading?: string;
  isLocalPick?: boolean;
  language: Language;
  children?: ReactNode;
};

/** An item's name and details. Other languages show the Japanese name below, and Japanese shows `reading`. */
export function PhoneSheet({ name, reading, isLocalPick, language, children }: PhoneSheetProps): ReactNode {
  const labels = VISITOR_LABELS[language];
  const title = getLocalizedText(name, language);

  return (
    <div className={classes.sheet}>
      <Group justify="space-between" align="flex-start" wrap="nowrap" gap={6}>
        <div>
          <Text fz={18} fw={700} lh={1.25} c={title ? undefined : 'dimmed'}>
            {title || labels.untitled}
          </Text>
          <Text fz={11} c="pink">
            {title === name.ja ? reading : name.ja}
          </Text>
        </div>
        {isLocalPick && (
          <Badge fz={9} h={17} px={5} mt={3} flex="none" leftSection={<Award size={10} />}>
            {labels.localPick}
          </Badge>
        )}
      </Group>
      {children}
    </div>
  );
}

/** A line of text after an icon. Renders nothing without text. */
export function PhoneDetail({ icon, text }: { icon: ReactNode; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Group gap={6} wrap="nowrap" c="dimmed">
      {icon}
      {text}
    </Group>
  );
}

/** Renders nothing without content. */
export function PhoneSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (!children) return null;
  return (
    <div className={classes.section}>
      <Text fz={13} fw={700} mb={2}>
        {title}
      </Text>
      {children}
    </div>
  );
}

/** A picture of the app's row of action buttons. */
export function PhoneActions(): ReactNode {
  return (
    <div className={classes.actions}>
      <Heart />
      <MapPinPlus />
      <ThumbsUp />
      <Navigation />
      <Share />
    </div>
  );
}

/** A picture of the app's section tabs, with the first one selected. */
export function PhoneTabs({ titles }: { titles: string[] }): ReactNode {
  return (
    <div className={classes.tabs} aria-hidden>
      {titles.map((title) => (
        <span key={title}>{title}</span>
      ))}
    </div>
  );
}
