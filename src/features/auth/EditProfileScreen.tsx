import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhoneFieldName} from '../../services/account/profileStore';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {useDiscardPrompt} from '../../shared/dialog/useDiscardPrompt';
import {useToast} from '../../shared/dialog/useToast';
import {ProfileFields} from './ProfileFields';
import {useProfileForm} from './useProfileForm';

interface EditProfileScreenProps {
  route: {params?: {focusField?: PhoneFieldName}};
}

export function EditProfileScreen({route}: EditProfileScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile} = useServices();
  const {showSuccess, trySave} = useToast();
  const form = useProfileForm();
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const submit = form.handleSubmit(fields => {
    if (trySave(() => profile.update(fields))) {
      markSaved();
      showSuccess(t('auth.profile.saved'));
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t('auth.profile.editTitle')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.save')} onPress={() => submit()} />}>
      <ProfileFields form={form} focusField={route.params?.focusField} />
    </Screen>
  );
}
