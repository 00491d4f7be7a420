import { AppError } from '../../supabase/functions/_shared/rules/appError';

export * from '../../supabase/functions/_shared/rules/appError';

export const noConnection = () => new AppError('offline', 'No connection. Check it and try again.', 0);
