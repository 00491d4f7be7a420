import { useSession } from '../context/SessionContext';
import { accountPrefix } from '../lib/deviceStore';
import { useStoredValue } from './useStoredValue';

/** This account's unfinished form, as `{ stored, keep, discard }`. */
export const useFormDraft = (name) => useStoredValue(`${accountPrefix(useSession().userId)}form/${name}`);
