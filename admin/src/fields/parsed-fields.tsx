import { TextInput, type TextInputProps } from '@mantine/core';
import { CellError } from '@tonelle/engine/admin/csv/cell-text';
import { parsePrice } from '@tonelle/engine/admin/csv/price-cell';
import { parseTimecode } from '@tonelle/engine/admin/parse-timecode';
import { formatTimecode } from '@tonelle/engine/learn/format';
import { useState, type ReactNode } from 'react';
import type { FieldProps } from './field-props';

interface ParsedFieldProps
  extends FieldProps<number | null>, Pick<TextInputProps, 'placeholder' | 'inputMode' | 'w'> {
  /** Returns NaN for unreadable text, which the form's schema then refuses. */
  parse: (text: string) => number;
  format: (value: number) => string;
  unreadableMessage: string;
}

/** An optional number that is typed as text. */
function ParsedField({
  value = null,
  error,
  onChange,
  parse,
  format,
  unreadableMessage,
  ...inputProps
}: ParsedFieldProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const parseText = (text: string): number | null => (text.trim() === '' ? null : parse(text.trim()));
  const formattedText = value === null ? '' : format(value);
  const isUnreadable = Number.isNaN(value);

  return (
    <TextInput
      {...inputProps}
      value={isUnreadable || parseText(typedText) === value ? typedText : formattedText}
      error={isUnreadable && (error || !isFocused) ? unreadableMessage : error}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parseText(target.value));
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        if (!isUnreadable) setTypedText(formattedText);
      }}
    />
  );
}

/** Seconds, typed as minutes and seconds. */
export function TimecodeField(props: FieldProps<number | null>): ReactNode {
  return (
    <ParsedField
      {...props}
      w={130}
      placeholder="m:ss"
      parse={parseTimecode}
      format={formatTimecode}
      unreadableMessage="Use a time such as 1:30"
    />
  );
}

export function PriceField({
  currency,
  ...props
}: FieldProps<number | null> & { currency: string }): ReactNode {
  function parseAmount(text: string): number {
    try {
      const parsed = parsePrice(text, currency, null);
      return (parsed.currency ?? currency) === currency ? parsed.price : NaN;
    } catch (error) {
      if (error instanceof CellError) return NaN;
      throw error;
    }
  }
  return (
    <ParsedField
      {...props}
      placeholder="Optional"
      inputMode="decimal"
      parse={parseAmount}
      format={String}
      unreadableMessage="Use a plain amount such as 1250 or 12.50"
    />
  );
}
