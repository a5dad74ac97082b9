import { Textarea, type TextareaProps } from '@mantine/core';
import type { KeyboardEvent, ReactNode } from 'react';

type WrappingInputProps = Omit<TextareaProps, 'onChange'> & { onChange: (value: string) => void };

/** An input method confirms its text with Enter, so that key is blocked only outside a composition. */
function preventLineBreak(event: KeyboardEvent): void {
  if (event.key === 'Enter' && !event.nativeEvent.isComposing) event.preventDefault();
}

/** An input for one line of text, which wraps instead of scrolling sideways. */
export function WrappingInput({ onChange, ...props }: WrappingInputProps): ReactNode {
  return (
    <Textarea
      autosize
      minRows={1}
      onKeyDown={preventLineBreak}
      onChange={(event) => onChange(event.currentTarget.value.replaceAll('\n', ' '))}
      {...props}
    />
  );
}
