import { useMutation } from '@tanstack/react-query';
import { inviteReferral, readReferrals } from '../services/referrals';
import { useRead } from './useRead';

export const useReferrals = () => useRead({ queryKey: ['referrals'], queryFn: readReferrals });

export const useInviteReferral = () => useMutation({ mutationFn: inviteReferral });
