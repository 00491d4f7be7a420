import { FormChips } from '../../components/FormChips';
import { FormSkills } from '../../components/FormSkills';
import { SalaryFields } from '../../components/SalaryFields';
import { EDUCATION_LABELS, EDUCATION_OPTIONS } from '../../data/education';
import { formatSalary } from '../../domain/salary';
import { dotted } from '../../utils/dotted';
import { summariseList } from '../../utils/words';
import { LocationFields } from './LocationFields';

const LEVELS = [{ value: null, label: 'Any' }, ...EDUCATION_OPTIONS];

/** Each chip of the search: the filters that it `holds`, what it says when they are set, and their fields. */
export const FILTER_PARTS = {
  location: {
    title: 'Location',
    holds: ['location', 'remote'],
    summarise: ({ location, remote }) => dotted(location, remote && 'Remote'),
    fields: <LocationFields />,
  },
  salary: {
    title: 'Salary',
    holds: ['salaryMin', 'salaryMax', 'currency'],
    summarise: (search) => formatSalary(search) ?? search.currency,
    fields: (
      <SalaryFields
        allowsAnyCurrency
        label="Salary a year"
        hint="Hourly and monthly pay count as a full year."
      />
    ),
  },
  skills: {
    title: 'Skills',
    holds: ['skills'],
    summarise: ({ skills }) => summariseList(skills),
    fields: <FormSkills label="Skills asked for" hint="Shows jobs that ask for all of these." />,
  },
  education: {
    title: 'Education',
    holds: ['educationLevel'],
    summarise: ({ educationLevel }) => EDUCATION_LABELS[educationLevel],
    fields: (
      <FormChips
        name="educationLevel"
        label="Your education"
        options={LEVELS}
        hint="Shows jobs that ask for at most this level."
      />
    ),
  },
};
