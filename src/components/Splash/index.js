import { Column } from '../Column';
import { Mark } from '../Mark';

export const Splash = () => (
  <Column grow center accessible role="progressbar" aria-label="Opening Foothold">
    <Mark size={96} />
  </Column>
);
