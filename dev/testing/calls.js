import { AppError, refusalFrom } from '../../supabase/functions/_shared/rules/appError.js';
import { invokeOptions } from '../../supabase/functions/_shared/rules/transport.js';

/** The data of an SDK call. A refusal is thrown as the AppError that the app would see. */
export async function must(call) {
  const { data, error, status } = await call;
  if (!error) return data;
  if (!error.context?.json)
    throw refusalFrom(error) ?? new AppError(error.code, error.message, status ?? error.status ?? 0);
  const reply = await error.context.json();
  const { code, message } = reply.error ?? reply;
  throw new AppError(code, message, error.context.status);
}

export const invoke = (client, name, input, file) =>
  must(client.functions.invoke(name, invokeOptions(input, file)));
