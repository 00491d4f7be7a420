import { accounting } from './accounting.js';
import { backend } from './backend.js';
import { care } from './care.js';
import { customerService } from './customerService.js';
import { dataAnalysis } from './dataAnalysis.js';
import { design } from './design.js';
import { electrical } from './electrical.js';
import { foodService } from './foodService.js';
import { frontend } from './frontend.js';
import { infrastructure } from './infrastructure.js';
import { itSupport } from './itSupport.js';
import { javascript } from './javascript.js';
import { marketing } from './marketing.js';
import { nursing } from './nursing.js';
import { officeWork } from './officeWork.js';
import { people } from './people.js';
import { programming } from './programming.js';
import { projects } from './projects.js';
import { python } from './python.js';
import { react } from './react.js';
import { sales } from './sales.js';
import { siteSafety } from './siteSafety.js';
import { spreadsheets } from './spreadsheets.js';
import { sql } from './sql.js';
import { teaching } from './teaching.js';
import { teamwork } from './teamwork.js';
import { warehouse } from './warehouse.js';

/**
 * Each area suits the job titles that `titles` matches and the roles that ask for one of its `skills`.
 * One with a `field` also stands for that field's other skills, so set it only where the questions suit every
 * trade in the field. Raise the version in writeQuestions.js after an edit.
 */
export const AREAS = [
  accounting,
  backend,
  care,
  customerService,
  dataAnalysis,
  design,
  electrical,
  foodService,
  frontend,
  infrastructure,
  itSupport,
  javascript,
  marketing,
  nursing,
  officeWork,
  people,
  programming,
  projects,
  python,
  react,
  sales,
  siteSafety,
  spreadsheets,
  sql,
  teaching,
  teamwork,
  warehouse,
];

export const GENERAL_AREA = teamwork;
