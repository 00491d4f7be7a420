import { describeEngines } from '../_shared/ai/settings.js';
import { serveActions } from '../_shared/serveActions.js';
import { object } from '../_shared/yup.js';

serveActions({ engines: { caller: 'worker', input: object(), run: describeEngines } });
