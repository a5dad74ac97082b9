import { cloneDeep, intersection, isEqual, isPlainObject, sortBy, union, uniq } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

/** Fields that are only meaningful together, so that a merge takes all of them from one side. */
const LINKED_FIELDS = [
  ['lat', 'lng'],
  ['photos', 'photoCredits'],
  ['overlayUrl', 'orientation'],
];

type Versions<Value> = { base: Value; local: Value; remote: Value };
type Entity = { id: string };

export type MergeResult<Values> = {
  /** The paths that both sides changed differently. */
  conflictPaths: string[];
  /** The changes of both sides, with the local one at each conflict. */
  values: Values;
  /** The changes of both sides, with the remote one at each conflict. */
  remotePreferredValues: Values;
};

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

/** Merges lists by ID, and prefers a locally changed entity. Returns null when a value is not such a list. */
function mergeEntityLists({ base, local, remote }: Versions<unknown>): Entity[] | null {
  if (!isEntityList(base) || !isEntityList(local) || !isEntityList(remote)) return null;

  return uniq([...local, ...remote].map((entity) => entity.id)).flatMap((id) => {
    const [baseEntity, localEntity, remoteEntity] = [base, local, remote].map((list) =>
      list.find((entity) => entity.id === id),
    );
    return (isEqual(baseEntity, localEntity) ? remoteEntity : localEntity) ?? [];
  });
}

/** Applies the changes from `base` to `local` on top of `remote`. */
function applyLocalChanges<Values extends object>({ base, local, remote }: Versions<Values>): Values {
  const changedPaths = getChangedPaths(base, local);
  const values = copyPaths(remote, local, changedPaths);
  for (const path of changedPaths) {
    const entities = mergeEntityLists({ base: get(base, path), local: get(local, path), remote: get(remote, path) });
    if (entities) set(values, path, entities);
  }
  return values;
}

/** Like `isEqual`, but ignores the order of entities. */
function isEquivalent(first: unknown, second: unknown): boolean {
  if (isEntityList(first) && isEntityList(second)) return isEqual(sortBy(first, ['id']), sortBy(second, ['id']));
  return isEqual(first, second);
}

/** Combines the changes from `base` to `local` with those from `base` to `remote`. */
export function mergeValues<Values extends object>({ base, local, remote }: Versions<Values>): MergeResult<Values> {
  const values = applyLocalChanges({ base, local, remote });
  const remotePreferredValues = applyLocalChanges({ base, local: remote, remote: local });
  const conflictPaths = getChangedPaths(base, remote).filter(
    (path) => !isEquivalent(get(values, path), get(remotePreferredValues, path)),
  );
  return { values, remotePreferredValues, conflictPaths };
}
