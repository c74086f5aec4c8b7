import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {profileFormSchema} from '../../domain/account/profile';
import {useServices} from '../../services/ServicesContext';

export type ProfileFormText = z.input<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<
  ProfileFormText,
  unknown,
  z.output<typeof profileFormSchema>
>;

/** A form that starts with the stored profile. */
export function useProfileForm(): ProfileForm {
  const {displayName, insurerPhone, agentPhone, roadServicePhone} =
    useServices().profile.getState();
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName,
      insurerPhone: insurerPhone ?? '',
      agentPhone: agentPhone ?? '',
      roadServicePhone: roadServicePhone ?? '',
    },
  });
}
