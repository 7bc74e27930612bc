import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isUnauthorizedError } from '@/api/ApiError';
import { showToast } from '@/components/Toast';

import { useAccount } from './useAccount';

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: useAccount().deleteAccount,
    onSuccess() {
      showToast(t('account.deleted'));
      navigation.navigate('Tabs', { screen: 'Home' });
    },
    onError(error) {
      const key = isUnauthorizedError(error) ? 'deleteNeedsSignIn' : 'deleteFailed';
      showToast(t(`account.${key}`), 'red');
    },
  });
}
