import { mdiMicrophoneOff } from '@mdi/js';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { entrySchema } from '../../domain/guestForms';
import { useMicrophoneCheck } from '../../hooks/useMicrophoneCheck';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { space } from '../../styles/theme';
import { Briefing } from './Briefing';
import { DataUseLink } from './DataUseLink';
import { IdentityStep } from './IdentityStep';
import { MicrophoneTest } from './MicrophoneTest';

export function EntryForm({ link, onBack, onStart }) {
  const [opened, open] = useState(null);
  const [identity, setIdentity] = useState(null);
  const microphone = useMicrophoneCheck(Boolean(link.kinds.spoken));
  const scrollRef = useRef(null);
  const emailRef = useRef(null);
  const needsIdentity = link.isVerified && !identity;
  const schema = entrySchema(link);
  useUnloadWarning(opened === 'identity' || identity?.identity === 'consented');

  async function goOn(values, { setStatus }) {
    setStatus(null);
    if (needsIdentity) return open('identity');
    if (await microphone.findsNewProblem()) return scrollRef.current.scrollTo({ y: 0 });
    return onStart({ ...schema.cast(values), ...identity }).catch(setStatus);
  }

  const form = useFormik({
    initialValues: { name: link.name ?? '', email: '' },
    validationSchema: schema,
    onSubmit: goOn,
  });

  const close = () => open(null);

  function keepIdentity(result) {
    setIdentity(result);
    close();
  }

  function endMicrophoneTest() {
    microphone.lookAgain();
    close();
  }

  if (opened === 'identity') {
    return <IdentityStep employerName={link.employerName} onBack={close} onDone={keepIdentity} />;
  }

  const footer = (
    <>
      <ErrorNotice error={form.status} />
      <SubmitButton label={needsIdentity ? 'Next: face check' : `Start · ${link.timeLimitMin} min`} />
      <Row wrap center style={styles.smallPrint}>
        <Text variant="caption">No account needed.</Text>
        <DataUseLink link={link} />
      </Row>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen header={<TopBar onBack={onBack} />} footer={footer} scrollRef={scrollRef}>
        {microphone.problem && <Notice tinted icon={mdiMicrophoneOff} {...microphone.problem} />}
        <Briefing link={link} identity={identity?.identity} onOpen={open} />
        <FormField
          name="name"
          label="Your name"
          kind="name"
          enterKeyHint={link.isShared ? 'next' : 'done'}
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        {link.isShared && (
          <FormField ref={emailRef} name="email" label="E-mail" kind="email" enterKeyHint="done" />
        )}
      </Screen>
      {opened === 'microphone' && <MicrophoneTest onClose={endMicrophoneTest} />}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  smallPrint: { gap: 0, marginVertical: -space.gap },
});
