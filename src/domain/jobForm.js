import { array, object } from 'yup';
import { JOB_LIMITS, TITLE_LENGTH_MESSAGE } from './jobLimits';
import { salaryFields } from './salary';
import { pastedText, textUpTo } from './textFields';

const { minTitleChars, maxTitleChars, maxDescriptionChars, maxLocationChars } = JOB_LIMITS;

const jobTitleField = pastedText.test('length', TITLE_LENGTH_MESSAGE, (title = '') => {
  const { length } = [...title.replace(/\s+/g, ' ')];
  return length >= minTitleChars && length <= maxTitleChars;
});

export const jobSchema = object({
  title: jobTitleField,
  location: textUpTo(maxLocationChars),
  skills: array().when('status', {
    is: 'draft',
    otherwise: (skills) => skills.min(1, 'Add at least 1 skill to publish.'),
  }),
  ...salaryFields,
  currency: salaryFields.currency.required('Enter the currency.'),
  description: textUpTo(maxDescriptionChars),
});

export const BLANK_JOB = {
  title: '',
  location: '',
  remote: false,
  skills: [],
  salaryMin: '',
  salaryMax: '',
  salaryPeriod: 'year',
  currency: 'USD',
  educationLevel: 'none',
  description: '',
  status: 'draft',
  source: 'manual',
  keyPoints: '',
};

/** The form's fields, under the names that a recruiter knows them by. */
export const PARTS = {
  title: ['title'],
  location: ['location'],
  'remote setting': ['remote'],
  skills: ['skills'],
  salary: ['salaryMin', 'salaryMax', 'salaryPeriod', 'currency'],
  education: ['educationLevel'],
  description: ['description'],
};

export const partsWhere = (isSo) => Object.keys(PARTS).filter((part) => PARTS[part].some(isSo));

export const wrongParts = (errors) => partsWhere((field) => errors[field]);
