import { useState } from 'react';
import { LinkButton } from '../../components/LinkButton';
import { DataUseSheet } from './DataUseSheet';

/** Owns the sheet's state, so that opening it does not re-render the entry form. */
export function DataUseLink({ link }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkButton label="How your data is used" onPress={() => setOpen(true)} />
      {isOpen && <DataUseSheet link={link} onClose={() => setOpen(false)} />}
    </>
  );
}
