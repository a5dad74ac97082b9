import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { Page } from '../../shell/page';
import { QueryFallback } from '../../ui/query-boundary';
import { useItemQuery } from '../content-api';
import type { ContentDefinition, ContentItem } from '../content-definition';
import type { ContentValues } from '../content-values';
import { ContentForm } from './content-form';

type ItemPageProps<Values extends ContentValues> = { definition: ContentDefinition<Values> };

type ItemLoaderProps<Values extends ContentValues> = ItemPageProps<Values> & {
  children: (item: ContentItem<Values>) => ReactNode;
};

/** Loads the item that the route's `id` names, and shows a loading or error page until then. */
export function ItemLoader<Values extends ContentValues>({ definition, children }: ItemLoaderProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useItemQuery(definition, id);

  if (query.data) return children(query.data);
  return (
    <Page title={t(`collections.${definition.collection}.title`)}>
      <QueryFallback query={query} />
    </Page>
  );
}

export function NewItemPage<Values extends ContentValues>({ definition }: ItemPageProps<Values>): ReactNode {
  return <ContentForm definition={definition} initialValues={definition.emptyValues} initialItem={null} />;
}

export function EditItemPage<Values extends ContentValues>({ definition }: ItemPageProps<Values>): ReactNode {
  return (
    <ItemLoader definition={definition}>
      {(item) => (
        <ContentForm key={item.metadata.id} definition={definition} initialValues={item.values} initialItem={item} />
      )}
    </ItemLoader>
  );
}
