import { NumberInput } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { estimateDurationMin } from '@tonelle/engine/learn/duration';
import { useState, type ReactNode } from 'react';
import type { FormProps } from './form-layout';

/** Follows the steps' durations, or an article's word count, unless the editor has set another length. */
export function LessonLengthField({ form }: FormProps<'lessons'>): ReactNode {
  const { kind, durationMin } = form.values;
  const estimateMin = estimateDurationMin(form.values);
  const [isManual, setIsManual] = useState(estimateMin > 0 && estimateMin !== durationMin);

  useDidUpdate(() => {
    if (!isManual && estimateMin > 0) form.setFieldValue('durationMin', estimateMin);
  }, [estimateMin]);

  return (
    <NumberInput
      label="Length in minutes"
      description={kind === 'epic' && 'Aim for 10 to 15.'}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      allowDecimal={false}
      allowNegative={false}
      hideControls
      onInput={() => setIsManual(true)}
      {...form.getInputProps('durationMin')}
    />
  );
}
