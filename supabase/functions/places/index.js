import { serveActions } from '../_shared/serveActions.js';
import { number, object } from '../_shared/yup.js';
import { cityAt } from './cityAt.js';

const degrees = (most) => number().required().min(-most).max(most);

serveActions({
  cityAt: {
    caller: 'candidate',
    input: object({ latitude: degrees(90), longitude: degrees(180) }),
    run: ({ input }) => ({ city: cityAt(input) }),
  },
});
