import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {labelFormSchema} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Screen} from '../../shared/components/Screen';
import {useDiscardPrompt} from '../../shared/dialog/useDiscardPrompt';
import {useToast} from '../../shared/dialog/useToast';
import {LabelField} from './LabelField';
import {PositionPreview} from './PositionPreview';

type RenameDestinationScreenProps = StaticScreenProps<{destinationId: string}>;

export function RenameDestinationScreen({route}: RenameDestinationScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {destinations} = useServices();
  const {trySave} = useToast();
  const {destinationId} = route.params;
  const destination = destinations.store
    .getState()
    .destinations.find(({id}) => id === destinationId);
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: {label: destination?.label ?? ''},
  });
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const submit = form.handleSubmit(({label}) => {
    if (trySave(() => destinations.rename(destinationId, label))) {
      markSaved();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t('navigate.edit.rename')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.save')} onPress={() => submit()} />}>
      <Card>
        <LabelField control={form.control} autoFocus onSubmit={() => submit()} />
      </Card>
      {destination && <PositionPreview position={destination} />}
    </Screen>
  );
}
