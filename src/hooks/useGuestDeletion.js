import { cancelGuestDeletion, requestGuestDeletion } from '../services/guestDeletion';
import { useTask } from './useTask';

export const useRequestGuestDeletion = (onSuccess) => useTask(() => requestGuestDeletion().then(onSuccess));

export const useCancelGuestDeletion = () => useTask(cancelGuestDeletion);
