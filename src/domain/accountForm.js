import { object, string } from 'yup';
import { nameField } from './personFields';

export const accountForm = object({
  role: string().required('Choose one to go on.'),
  name: nameField(),
  employerName: string().when('role', {
    is: 'recruiter',
    then: () => nameField('Enter the employer that you hire for.'),
  }),
});
