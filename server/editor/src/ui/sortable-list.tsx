import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import { SortableContext, sortableKeyboardCoordinates, useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { ActionIcon, Group } from '@mantine/core';
import { GripVertical, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getColor } from '../theme';

const DRAG_THRESHOLD_PX = 4;

type SortableListProps = {
  ids: string[];
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
};

/** Lets its `SortableRow` descendants be reordered by mouse, touch and keyboard. */
export function SortableList({ ids, onMove, children }: SortableListProps): ReactNode {
  const { t } = useTranslation();
  const sensors = useSensors(
    useSensor(PointerSensor, { activationConstraint: { distance: DRAG_THRESHOLD_PX } }),
    useSensor(KeyboardSensor, { coordinateGetter: sortableKeyboardCoordinates }),
  );
  const getIndex = (id: UniqueIdentifier): number => ids.indexOf(String(id));
  const announcements: Announcements = {
    onDragStart: () => t('sorting.started'),
    onDragOver: ({ over }) => (over ? t('sorting.moved', { position: getIndex(over.id) + 1 }) : undefined),
    onDragEnd: () => t('sorting.finished'),
    onDragCancel: () => t('sorting.cancelled'),
  };

  function handleDragEnd({ active, over }: DragEndEvent): void {
    if (over && over.id !== active.id) onMove(getIndex(active.id), getIndex(over.id));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements, screenReaderInstructions: { draggable: t('sorting.instructions') } }}
      onDragEnd={handleDragEnd}
    >
      <SortableContext items={ids}>{children}</SortableContext>
    </DndContext>
  );
}

type SortableRowProps = { id: string; name: string; onRemove: () => void; children: ReactNode };

/** A row between a drag handle and a remove button, both labelled with `name`. */
export function SortableRow({ id, name, onRemove, children }: SortableRowProps): ReactNode {
  const { t } = useTranslation();
  const { attributes, listeners, setNodeRef, transform, transition, isDragging } = useSortable({ id });

  return (
    <Group
      ref={setNodeRef}
      gap={8}
      wrap="nowrap"
      bg={getColor('card')}
      style={{ zIndex: isDragging ? 1 : 0, transform: CSS.Translate.toString(transform), transition }}
    >
      <ActionIcon
        {...attributes}
        {...listeners}
        aria-label={t('sorting.move', { name })}
        mx={-6}
        style={{ cursor: 'grab', touchAction: 'none' }}
      >
        <GripVertical size={16} />
      </ActionIcon>
      {children}
      <ActionIcon aria-label={t('common.removeItem', { name })} onClick={onRemove}>
        <X size={16} />
      </ActionIcon>
    </Group>
  );
}
