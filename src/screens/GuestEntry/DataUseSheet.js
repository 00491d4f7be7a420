import {
  mdiAccountCheck,
  mdiCardAccountDetails,
  mdiDeleteOutline,
  mdiEyeOutline,
  mdiMicrophone,
  mdiTextBoxSearchOutline,
} from '@mdi/js';
import { Icon } from '../../components/Icon';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const pointsFor = ({ employerName, kinds: { mcq, coding, written, spoken }, isVerified }) => [
  {
    icon: mdiEyeOutline,
    title: 'Who sees it',
    subtitle: `Your name, e-mail and answers go to the recruiter at ${employerName}. They are encrypted on the way.`,
  },
  {
    icon: mdiTextBoxSearchOutline,
    title: 'What is analysed, and by what',
    subtitle: sentences(
      mcq && 'Your choices are marked against an answer key.',
      coding && 'Code may be run against test cases.',
      (coding || written || spoken) &&
        "Open answers get a suggested score from Foothold's built-in rules, or from an AI model if this service's operator has set one up.",
    ),
  },
  spoken && {
    icon: mdiMicrophone,
    title: 'Your voice',
    subtitle:
      'A speech model may turn your recording into text. Only the words are scored, never your voice, accent or pace.',
  },
  isVerified && {
    icon: mdiCardAccountDetails,
    title: 'Your photos',
    subtitle:
      'If you agree, a face model compares your ID photo with your selfie. No face template is kept, and both photos are deleted within 30 days.',
  },
  {
    icon: mdiAccountCheck,
    title: 'A person decides',
    subtitle: 'No score accepts or rejects anyone. The recruiter can change any suggested score.',
  },
  {
    icon: mdiDeleteOutline,
    title: 'You can have it deleted',
    subtitle: 'Once you have submitted, open this link on this device and choose “Delete my data”.',
  },
];

export function DataUseSheet({ link, onClose }) {
  return (
    <Sheet title="How your data is used" onClose={onClose}>
      <ListBlock>
        {pointsFor(link)
          .filter(Boolean)
          .map(({ icon, ...row }) => (
            <ListRow key={row.title} leading={<Icon path={icon} tone="gold" />} {...row} />
          ))}
      </ListBlock>
    </Sheet>
  );
}
