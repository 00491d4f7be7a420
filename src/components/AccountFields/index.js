import { FormField } from '../FormField';

export function AccountFields({ role }) {
  return (
    <>
      <FormField name="name" label="Your name" kind="name" />
      {role === 'recruiter' && (
        <FormField
          name="employerName"
          label="Employer"
          autoCapitalize="words"
          hint="Shown on your jobs and invitations"
        />
      )}
    </>
  );
}
