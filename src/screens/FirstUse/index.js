import { mdiAccountSearch, mdiBriefcase } from '@mdi/js';
import { AccountFields } from '../../components/AccountFields';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { FormField } from '../../components/FormField';
import { Labelled } from '../../components/Labelled';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { accountForm } from '../../domain/accountForm';
import { useOpenAccount } from '../../hooks/useAccount';
import { useCarriedReferral } from '../../hooks/useCarriedReferral';
import { useSignOut } from '../../hooks/useSignIn';

const ROLES = [
  {
    role: 'candidate',
    icon: mdiBriefcase,
    title: 'I am looking for work',
    subtitle: 'Find jobs and apply with a video',
  },
  {
    role: 'recruiter',
    icon: mdiAccountSearch,
    title: 'I am hiring',
    subtitle: 'Post jobs and run assessments',
  },
];

export function FirstUse() {
  const signingOut = useSignOut();
  const opening = useOpenAccount();
  const referral = useCarriedReferral();
  if (referral.stored === undefined) return null;
  return (
    <PromptForm
      title="What brings you here?"
      subtitle="An account has one role, for good"
      schema={accountForm}
      initialValues={{ role: '', name: '', employerName: '', referralCode: referral.stored ?? '' }}
      submitLabel="Continue"
      onSubmit={(details) => opening.mutateAsync(details).then(referral.discard)}
      below={<LinkButton label="Sign out" busy={signingOut.isPending} onPress={signingOut.mutate} />}
    >
      {({ values, errors, touched, setFieldValue }) => (
        <>
          <Labelled error={touched.role && errors.role}>
            <Column role="radiogroup" aria-label="Role">
              {ROLES.map(({ role, icon, ...words }) => (
                <Choice
                  key={role}
                  leading={<Disc icon={icon} />}
                  selected={values.role === role}
                  onPress={() => setFieldValue('role', role)}
                  {...words}
                />
              ))}
            </Column>
          </Labelled>
          <AccountFields role={values.role} />
          {values.role === 'recruiter' && (
            <FormField
              name="referralCode"
              label="Referral code, if you have one"
              kind="verbatim"
              autoCapitalize="characters"
            />
          )}
        </>
      )}
    </PromptForm>
  );
}
