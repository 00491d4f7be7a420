import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepBar } from '../../../components/StepBar';
import { TopBar } from '../../../components/TopBar';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { space } from '../../../styles/theme';
import { ConsentPage } from './ConsentPage';
import { PhotoPage } from './PhotoPage';

const PAGES = ['consent', 'id', 'selfie'];

/** Consent and two photos. It sends nothing: `onDone` gets `{ identity, photos: [{ kind, uri }] }`. */
export function IdentityStep({ employerName, onBack, onDone }) {
  const [place, setPlace] = useState(0);
  const [hasAgreed, setHasAgreed] = useState(false);
  const [idPhoto, setIdPhoto] = useState(null);
  const page = PAGES[place];
  const skipCheck = (identity) => onDone({ identity, photos: [] });
  const goBack = () => (place > 0 ? setPlace(place - 1) : onBack());
  useHardwareBack(goBack);

  function keepPhoto(photo) {
    if (photo.kind === 'selfie') return onDone({ identity: 'consented', photos: [idPhoto, photo] });
    setIdPhoto(photo);
    setPlace(place + 1);
  }

  const header = (
    <View style={styles.header}>
      <TopBar title="Face check" onBack={goBack} />
      <StepBar step={place + 1} of={PAGES.length} />
    </View>
  );
  return page === 'consent' ? (
    <ConsentPage
      header={header}
      employerName={employerName}
      hasAgreed={hasAgreed}
      onAgreeChange={setHasAgreed}
      onContinue={() => setPlace(place + 1)}
      onDecline={() => skipCheck('declined')}
    />
  ) : (
    <PhotoPage key={page} kind={page} header={header} onTaken={keepPhoto} onSkip={skipCheck} />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.gap },
});
