import { View } from '@tamagui/core';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { Sheet } from '@/components/ui/sheet';
import { TextField, type TextInputHandle } from '@/components/ui/text-field';
import { useRequest } from '@/hooks/use-request';
import { countCharacters } from '@/lib/text-input';
import { PAGE_INSET } from '@/lib/theme';
import { getErrorMessage } from '@/services/error-message';

type TextInputSheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  label: string;
  initialValue: string;
  maxLength: number;
  /** Values to choose with one tap. A sheet that has them opens without the keyboard. */
  suggestions?: string[];
  /** Receives the trimmed text. A rejection is shown beside the input. Null disables saving. */
  onSave: ((value: string) => void | Promise<void>) | null;
  onClose: () => void;
}>;

/** Edits one required line of text. Closing the sheet without saving keeps the draft for the next time it opens. */
export function TextInputSheet(props: TextInputSheetProps): ReactElement {
  const { isOpen, title, label, initialValue, maxLength, suggestions, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const inputRef = useRef<TextInputHandle>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isPending, runRequest } = useRequest((error) => setErrorMessage(getErrorMessage(error, t)));
  const value = draft ?? initialValue;
  const characterCount = countCharacters(value.trim());

  function changeValue(text: string): void {
    setDraft(text);
    setErrorMessage(null);
  }

  // The input's own maxLength would cut off Japanese, Chinese and Korean text while it is being composed.
  function saveValue(): void {
    if (!onSave) return;
    if (characterCount === 0 || characterCount > maxLength) {
      setErrorMessage(t('settings.invalidLength', { maxLength }));
      return;
    }
    runRequest(async () => {
      await onSave(value.trim());
      setDraft(null);
      onClose();
    });
  }

  return (
    <FontScaleLimit>
      <Sheet
        isOpen={isOpen}
        title={title}
        onOpened={suggestions ? undefined : () => inputRef.current?.focus()}
        onClose={onClose}
      >
        {children}
        <TextField
          ref={inputRef}
          label={label}
          hint={`${characterCount} / ${maxLength}`}
          value={value}
          errorMessage={errorMessage}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeValue}
          onSubmitEditing={saveValue}
        />
        {suggestions && (
          <View marginHorizontal={-PAGE_INSET}>
            <HorizontalScroll role="radiogroup" gap="$cardGap">
              {suggestions.map((suggestion) => (
                <Chip
                  key={suggestion}
                  role="radio"
                  label={suggestion}
                  isSelected={suggestion === value}
                  onPress={() => changeValue(suggestion)}
                />
              ))}
            </HorizontalScroll>
          </View>
        )}
        <Button label={t('common.save')} marginTop={4} disabled={!onSave} isLoading={isPending} onPress={saveValue} />
      </Sheet>
    </FontScaleLimit>
  );
}
