import { examine } from './support/checks.js';
import { asCommand } from './support/commands.js';
import { chosenProject } from './support/project.js';

await asCommand(() => examine(chosenProject()));
