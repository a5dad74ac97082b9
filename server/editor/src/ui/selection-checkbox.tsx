import { Checkbox, type CheckboxProps } from '@mantine/core';
import { difference, intersection, union } from 'es-toolkit';
import type { ReactNode } from 'react';

export type SelectionProps = { selectedIds: string[]; onSelect: (ids: string[]) => void };

type SelectionCheckboxProps = Omit<CheckboxProps, 'onSelect'> & SelectionProps & { ids: string[] };

/** Adds `ids` to a selection or removes them. It serves one row as well as "select all". */
export function SelectionCheckbox({ ids, selectedIds, onSelect, ...checkboxProps }: SelectionCheckboxProps): ReactNode {
  const selectedCount = intersection(ids, selectedIds).length;
  const isChecked = selectedCount > 0 && selectedCount === ids.length;

  return (
    <Checkbox
      checked={isChecked}
      indeterminate={selectedCount > 0 && !isChecked}
      onChange={() => onSelect(isChecked ? difference(selectedIds, ids) : union(selectedIds, ids))}
      {...checkboxProps}
    />
  );
}
