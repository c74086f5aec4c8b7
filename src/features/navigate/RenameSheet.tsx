import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {labelFormSchema} from '../../domain/navigation/destination';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {LabelField} from './LabelField';

interface RenameSheetProps {
  initialText: string;
  onChangeText: (text: string) => void;
  /** Gets a valid label, or null for Cancel. */
  onClose: (label: string | null) => void;
}

export function RenameSheet({initialText, onChangeText, onClose}: RenameSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: {label: initialText},
  });
  const submit = (): Promise<void> => form.handleSubmit(({label}) => onClose(label))();
  return (
    <>
      <AppText role="heading" variant="title">
        {t('navigate.edit.rename')}
      </AppText>
      <LabelField control={form.control} autoFocus onChangeText={onChangeText} onSubmit={submit} />
      <Button label={t('common.save')} onPress={submit} />
      <Button label={t('common.cancel')} variant="link" onPress={() => onClose(null)} />
    </>
  );
}
