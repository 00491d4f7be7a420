/** The name of the function that a coding question's test cases call. */
export const FUNCTION_NAME = /^[A-Za-z_$][\w$]{0,63}$/;

/** A test case's `args`, a JSON array, as the text between a call's parentheses. */
export const formatArguments = (args) => args.trim().slice(1, -1);
