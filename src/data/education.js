export const EDUCATION_LABELS = {
  none: 'No formal education',
  secondary: 'Secondary school',
  diploma: 'Diploma',
  bachelor: "Bachelor's degree",
  master: "Master's degree",
  doctorate: 'Doctorate',
};

export const EDUCATION_OPTIONS = Object.entries(EDUCATION_LABELS).map(([value, label]) => ({ value, label }));

/** The same levels, as a job asks for them. */
export const EDUCATION_ASKED = { ...EDUCATION_LABELS, none: 'None required' };
