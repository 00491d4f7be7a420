/** The name of the function that a coding question's test cases call. */
export const FUNCTION_NAME = /^[A-Za-z_$][\w$]{0,63}$/;
