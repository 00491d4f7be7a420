/** The one error type of the app and its functions: a code for programs, a sentence for people. */
export class AppError extends Error {
  constructor(code, message, status = 400) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
  }

  /** Whether the same call may succeed later. Status 0 means that no reply came. */
  get isRetryable() {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const serverFault = (status = 500) =>
  new AppError('server_fault', 'Something went wrong on our side. Try again in a moment.', status);

/** The refusal that SQL raised with private.refuse, or null for any other database error. */
export function refusalFrom({ code, hint, message }) {
  const status = /^PT(\d{3})$/.exec(code)?.[1];
  return status ? new AppError(hint, message, Number(status)) : null;
}
