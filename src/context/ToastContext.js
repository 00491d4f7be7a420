import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** A function that shows a short confirmation, such as "Link copied". */
export const useToast = () => use(ToastContext);
