import type {ComponentProps, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/account/profile';
import {PHONE_FIELD_NAMES, type PhoneFieldName} from '../../services/account/profileStore';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {TextField} from '../../shared/components/TextField';
import type {ProfileForm, ProfileFormText} from './useProfileForm';

/** The messages of `profileFormSchema`. */
type ErrorName = 'required' | 'tooLong' | 'invalidPhoneNumber';

interface ProfileFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  form: ProfileForm;
  name: keyof ProfileFormText;
}

function ProfileField({form, name, ...inputProps}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control: form.control, name});
  const errorName = fieldState.error?.message as ErrorName | undefined;
  return (
    <TextField
      ref={ref}
      label={t(`auth.profile.${name}`)}
      hint={t(`auth.profile.${name}Hint`)}
      error={
        errorName && t(`auth.profile.error.${errorName}`, {maxLength: MAX_DISPLAY_NAME_LENGTH})
      }
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      returnKeyType="done"
      {...inputProps}
    />
  );
}

interface ProfileFieldsProps {
  form: ProfileForm;
  focusField?: PhoneFieldName;
}

export function ProfileFields({form, focusField}: ProfileFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <ProfileField form={form} name="displayName" autoComplete="name" />
      </Card>
      <Card title={t('auth.profile.phonesTitle')}>
        <AppText variant="caption" tone="neutral">
          {t('auth.profile.phonesIntro')}
        </AppText>
        {PHONE_FIELD_NAMES.map(name => (
          <ProfileField
            key={name}
            form={form}
            name={name}
            autoFocus={name === focusField}
            // Autofill would offer the user's own number.
            autoComplete="off"
            keyboardType="phone-pad"
          />
        ))}
      </Card>
    </>
  );
}
