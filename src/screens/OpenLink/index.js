import { FormField } from '../../components/FormField';
import { PromptForm } from '../../components/PromptForm';
import { readGuestLink } from '../../domain/guestLink';
import { pastedLinkForm } from '../../domain/guestForms';
import { useGo } from '../../hooks/useGo';

export function OpenLink() {
  const go = useGo();
  return (
    <PromptForm
      title="Open your assessment"
      subtitle="No account needed"
      onBack={go.back}
      schema={pastedLinkForm}
      initialValues={{ link: '' }}
      submitLabel="Open"
      onSubmit={({ link }) => go.to('GuestEntry', readGuestLink(link))}
    >
      {({ submitForm }) => (
        <FormField
          name="link"
          label="Assessment link"
          kind="verbatim"
          inputMode="url"
          hint="Paste the link from your invitation. Opening it does not start the clock."
          onSubmitEditing={submitForm}
        />
      )}
    </PromptForm>
  );
}
