import { FormField } from '../../components/FormField';
import { JobPicker } from '../../components/JobPicker';
import { withRole } from '../../domain/assessmentDraft';

export function RoleStep({ form: { values, setValues, submitForm }, jobs }) {
  const setRole = (role) => setValues(withRole(values, role));
  const hasJobs = Boolean(values.jobId) || jobs.data?.length !== 0;
  return (
    <>
      {hasJobs && (
        <JobPicker
          query={jobs}
          value={values.jobId}
          noneLabel="A new role"
          onChange={(job) => setRole(job ?? { title: values.jobId ? '' : values.roleTitle })}
        />
      )}
      {!values.jobId && (
        <FormField
          name="roleTitle"
          label="Role"
          placeholder="Such as Support Lead"
          hint="A new role is saved as a draft job that only you can see."
          autoCapitalize="words"
          onChangeText={(title) => setRole({ title })}
          onSubmitEditing={submitForm}
        />
      )}
      <FormField
        name="title"
        label="Title"
        hint="People see this when they open the link."
        onSubmitEditing={submitForm}
      />
    </>
  );
}
