import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  MAX_LABEL_LENGTH,
  type LabelError,
  type LabelFields,
} from '../../domain/navigation/destination';
import {TextField} from '../../shared/components/TextField';

interface LabelFieldProps {
  control: Control<LabelFields>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function LabelField({control, autoFocus, onSubmit}: LabelFieldProps): ReactElement {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name: 'label'});
  const errorName = fieldState.error?.message as LabelError | undefined;
  return (
    <TextField
      ref={ref}
      label={t('navigate.label.title')}
      hint={t('navigate.label.hint', {maxLength: MAX_LABEL_LENGTH})}
      error={errorName && t(`navigate.label.${errorName}`, {maxLength: MAX_LABEL_LENGTH})}
      value={value}
      autoFocus={autoFocus}
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
