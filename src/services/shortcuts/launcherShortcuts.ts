import type { Action } from 'expo-quick-actions';
import type { Entry, SendSet } from '@/src/workspace/entities';
import { getShortcutPath, type ShortcutTarget } from './shortcutLinks';

/** iOS and most Android launchers show four. */
const MAX_SHORTCUT_COUNT = 4;

function createAction(target: ShortcutTarget, fields: Omit<Action, 'id' | 'params'>): Action {
  const href = getShortcutPath(target);
  return { ...fields, id: href, params: { href } };
}

/** Lists the newest send sets, the most recently changed favourite entries, and Import. */
export function listLauncherShortcuts(sendSets: readonly SendSet[], entries: readonly Entry[]): Action[] {
  const favourites = entries
    .filter((entry) => entry.favourite)
    .sort(
      (first, second) =>
        Number(second.updatedAt > first.updatedAt) - Number(second.updatedAt < first.updatedAt),
    );
  const setActions = [...sendSets]
    .reverse()
    .slice(0, MAX_SHORTCUT_COUNT - (favourites.length > 0 ? 2 : 1))
    .map(({ id, name }) =>
      createAction(
        { type: 'sendSet', id },
        { title: name, subtitle: 'Review send set', icon: 'symbol:paperplane' },
      ),
    );
  const entryActions = favourites
    .slice(0, MAX_SHORTCUT_COUNT - 1 - setActions.length)
    .map(({ id, name }) =>
      createAction({ type: 'entry', id }, { title: name, subtitle: 'Open entry', icon: 'symbol:star' }),
    );
  const importAction = createAction(
    { type: 'import' },
    { title: 'Import a file', icon: 'symbol:square.and.arrow.down' },
  );
  return [...setActions, ...entryActions, importAction];
}
