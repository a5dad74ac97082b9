import { cloneDeep, intersection, isEqual, isPlainObject, union } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

/** Fields that are only meaningful together, so that a merge takes all of them from one side. */
const LINKED_FIELDS = [
  ['lat', 'lng'],
  ['photos', 'photoCredits'],
  ['overlayUrl', 'orientation'],
];

type Versions<Value> = { base: Value; local: Value; remote: Value };
type Entity = { id: string };

/** Returns the dotted paths at which two objects differ. An array counts as one value. */
export function getChangedPaths(before: object, after: object): string[] {
  return Object.keys(after).flatMap((key) => {
    const valueBefore: unknown = get(before, key);
    const valueAfter: unknown = get(after, key);
    if (isPlainObject(valueBefore) && isPlainObject(valueAfter)) {
      return getChangedPaths(valueBefore, valueAfter).map((path) => `${key}.${path}`);
    }
    return isEqual(valueBefore, valueAfter) ? [] : [key];
  });
}

function addLinkedFields(paths: string[]): string[] {
  return union(paths, LINKED_FIELDS.filter((fields) => intersection(fields, paths).length > 0).flat());
}

/** Returns a copy of `target` with the values of `source` at `paths` and at the fields linked to them. */
export function copyPaths<Values extends object>(target: Values, source: Values, paths: string[]): Values {
  const result = cloneDeep(target);
  for (const path of addLinkedFields(paths)) set(result, path, get(source, path));
  return result;
}

function isEntityList(value: unknown): value is Entity[] {
  return Array.isArray(value) && value.every((item) => isPlainObject(item) && 'id' in item);
}

/** Merges lists by ID. Returns null when a value is not such a list, or when both sides changed the same entity. */
function mergeEntityLists({ base, local, remote }: Versions<unknown>): Entity[] | null {
  if (!isEntityList(base) || !isEntityList(local) || !isEntityList(remote)) return null;

  const merged: Entity[] = [];
  for (const id of new Set([...local, ...remote].map((entity) => entity.id))) {
    const [baseEntity, localEntity, remoteEntity] = [base, local, remote].map((list) =>
      list.find((entity) => entity.id === id),
    );
    const isLocalChanged = !isEqual(baseEntity, localEntity);
    if (isLocalChanged && !isEqual(baseEntity, remoteEntity) && !isEqual(localEntity, remoteEntity)) return null;

    const entity = isLocalChanged ? localEntity : remoteEntity;
    if (entity) merged.push(entity);
  }
  return merged;
}

/**
 * Applies the changes from `base` to `local` on top of `remote`. Where both sides changed a value differently, the
 * local one is kept and its path is listed in `conflictPaths`.
 */
export function mergeValues<Values extends object>({
  base,
  local,
  remote,
}: Versions<Values>): { values: Values; conflictPaths: string[] } {
  const values = copyPaths(remote, local, getChangedPaths(base, local));
  const conflictPaths: string[] = [];

  for (const path of intersection(getChangedPaths(base, remote), getChangedPaths(values, remote))) {
    const entities = mergeEntityLists({ base: get(base, path), local: get(local, path), remote: get(remote, path) });
    if (entities) set(values, path, entities);
    else conflictPaths.push(path);
  }
  return { values, conflictPaths };
}
