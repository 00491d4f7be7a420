export const questionKindNames = {
  mcq: 'Multiple choice',
  coding: 'Coding',
  written: 'Written',
  spoken: 'Spoken',
};
