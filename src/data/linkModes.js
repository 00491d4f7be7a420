import { mdiAccountArrowRight, mdiLinkVariant, mdiShieldCheck } from '@mdi/js';

export const LINK_MODES = {
  open: { label: 'Open link', detail: 'Anyone with the link, no account', icon: mdiLinkVariant },
  invite: { label: 'Per-candidate invite', detail: 'One link each, one attempt', icon: mdiAccountArrowRight },
  verified: {
    label: 'Verified link',
    detail: 'Shared link with a selfie and ID check',
    icon: mdiShieldCheck,
  },
};
