import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useUploads } from '../context/UploadsContext';
import { DAYS_TO_CANCEL_DELETION } from '../domain/deletion';
import {
  cancelDeletion,
  openAccount,
  readAccount,
  renameAccount,
  requestDeletion,
} from '../services/account';
import { endSignIn } from '../services/session';

const queryKey = ['account'];

export function useAccountQuery(options) {
  const { userId } = useSession();
  return useQuery({ queryKey, queryFn: () => readAccount(userId), enabled: Boolean(userId), ...options });
}

/** The signed-in person's users row. Screens past first use always have one. */
export const useAccount = () => useAccountQuery({ refetchOnMount: false }).data;

function useAccountChange(mutationFn) {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (account) => client.setQueryData(queryKey, account) });
}

export const useOpenAccount = () => useAccountChange(openAccount);

export const useCancelDeletion = () => useAccountChange(cancelDeletion);

export function useRenameAccount() {
  const { userId } = useSession();
  return useAccountChange((details) => renameAccount(userId, details));
}

export function useRequestDeletion() {
  const { discardAll } = useUploads();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      await requestDeletion();
      await discardAll();
      await endSignIn('global');
      showToast(`Deletion requested. Sign in within ${DAYS_TO_CANCEL_DELETION} days to cancel.`);
    },
  });
}
