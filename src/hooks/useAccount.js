import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { openAccount, readAccount } from '../services/account';

const queryKey = ['account'];

export function useAccountQuery(options) {
  const { userId } = useSession();
  return useQuery({ queryKey, queryFn: () => readAccount(userId), enabled: Boolean(userId), ...options });
}

/** The signed-in person's users row. Screens past first use always have one. */
export const useAccount = () => useAccountQuery({ refetchOnMount: false }).data;

export function useOpenAccount() {
  const client = useQueryClient();
  return async (details) => client.setQueryData(queryKey, await openAccount(details));
}
