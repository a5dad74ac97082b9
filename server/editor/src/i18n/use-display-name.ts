import type { LocalizedText } from '../api/api-types';
import { getLocalizedText } from '../lib/localized-text';
import { useEditorLanguage } from './use-editor-language';

/** Returns a function that gives a name in the editor's language, or an ellipsis while the name is loading. */
export function useDisplayName(): (name: LocalizedText | undefined) => string {
  const language = useEditorLanguage();
  return (name) => (name ? getLocalizedText(name, language) : '…');
}
