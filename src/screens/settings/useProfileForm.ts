import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile/selectors';
import {
  createProfileSchema,
  type ProfileDetails,
  type ProfileFormValues,
} from './profileSchema';

export type ProfileForm = UseFormReturn<
  ProfileFormValues,
  unknown,
  ProfileDetails
>;

export function useProfileForm(): ProfileForm {
  const profile = useAppSelector(selectProfile);
  const localDate = useAppSelector(selectLocalDate);
  const schema = useMemo(() => createProfileSchema(localDate), [localDate]);

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: profile?.name ?? '',
      dateOfBirth: profile?.dateOfBirth ?? null,
      occupation: profile?.occupation ?? '',
      interests: profile?.interests ?? [],
      interestText: '',
    },
  });
}
